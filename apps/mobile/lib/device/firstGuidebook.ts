import type { ShownGuidebook } from '@guestbook/domain/guidebook';

/** The guidebook that came in the web page's own HTML. It can be taken once; a phone has none. */
export const takeFirstGuidebook = (_code: string): ShownGuidebook | undefined => undefined;
