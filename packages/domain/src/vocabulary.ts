export const themeFonts = ['serif', 'sans', 'rounded'] as const;
export type ThemeFont = (typeof themeFonts)[number];

export const layouts = ['list', 'grid', 'cards'] as const;
export type Layout = (typeof layouts)[number];

export const turnoverStatuses = ['needs_cleaning', 'in_progress', 'ready'] as const;
export type TurnoverStatus = (typeof turnoverStatuses)[number];

export const turnoverStatusLabels: Record<TurnoverStatus, string> = {
  needs_cleaning: 'Needs Cleaning',
  in_progress: 'In Progress',
  ready: 'Ready for Guests',
};

/** `property` holds the cover and `checklist` the reference photos; both use the property's id. */
export const mediaOwnerTypes = [
  'page',
  'turnover',
  'issue',
  'checkout',
  'message',
  'property',
  'place',
  'checklist',
] as const;
export type MediaOwnerType = (typeof mediaOwnerTypes)[number];

/** Widths at which the server resizes an image on request. */
export const imageWidths = [320, 800, 1280] as const;
export type ImageWidth = (typeof imageWidths)[number];
