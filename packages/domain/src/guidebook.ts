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

/** Checkout tasks are saved with every guidebook, so their page always opens. */
export const isOnlineOnly = ({ offline, type }: Pick<GuidePage, 'offline' | 'type'>) =>
  !offline && type !== 'checkout_list';

export const needsConnection = ({ partial, type }: ShownPage) => partial === true && type !== 'checkout_list';

/** Lays the app's own drawing of a guest's first screen over its shell, and answers with the whole page. */
export interface FirstPageRenderer {
  home(shell: string, code: string, guidebook: ShownGuidebook): string;
  refusal(shell: string, message: string): string;
}

/** The cookie of a browser whose stay at this guidebook has checked out. It names no one. */
export const checkedOutCookie = (code: string) => `out-${code}=1`;
