import type { Guidebook, GuidePage } from './contract/guest';

/** `partial` means that only the page's title is at hand. */
export type ShownPage = GuidePage & { partial?: true };
export type ShownGuidebook = Omit<Guidebook, 'pages'> & { pages: ShownPage[] };

export const pageOutline = (page: GuidePage): ShownPage => ({
  ...page,
  partial: true,
  excerpt: '',
  bodyHtml: '',
  blocks: [],
  images: [],
  videos: [],
});

/** The app's drawing of a guest's first screen, which the server puts into its first HTML response. */
export interface FirstPageRenderer {
  home(guidebook: ShownGuidebook): { html: string; css: string };
  refusal(message: string): { html: string; css: string };
}

/** The cookie of a browser whose stay at this guidebook has checked out. It names no one. */
export const checkedOutCookie = (code: string) => `out-${code}=1`;
