import type { Picture } from './contract/media';
import { pageOutline, type ShownGuidebook, type ShownPage } from './guidebook';

/** Sync answers carry a fresh URL signature in this header, so that a 304 renews a saved copy's addresses. */
export const SIGNATURE_HEADER = 'x-url-signature';

export const guidebookFolder = (code: string) => `guidebooks/${code}`;

const unsigned = (picture: Picture): Picture => ({ ...picture, url: '' });

const storablePage = (page: ShownPage): ShownPage =>
  page.offline
    ? { ...page, bodyHtml: '', images: page.images.map(unsigned), videos: page.videos.map(unsigned) }
    : pageOutline(page);

/** What a device may keep: of a page not marked offline, only its title. */
export function storable({ property, pages, ...rest }: ShownGuidebook): ShownGuidebook {
  const cover = property.cover && unsigned(property.cover);
  return { ...rest, property: { ...property, cover }, pages: pages.map(storablePage) };
}

/** The ids of the images that a device keeps, the most urgent first. */
export function imagesToSave({ property, pages }: ShownGuidebook): string[] {
  const urgentFirst = [...pages].sort((a, b) => Number(b.type === 'arrival') - Number(a.type === 'arrival'));
  const images = urgentFirst.flatMap((page) => (page.offline ? page.images : []));
  return [...(property.cover ? [property.cover] : []), ...images].map(({ id }) => id);
}
