/** The pages that every new property starts with, in their first order. */
export const templateTypes = [
  'arrival',
  'welcome',
  'wifi',
  'checkin_checkout',
  'rules',
  'amenities',
  'transport',
  'things_to_do',
  'places_to_see',
  'checkout_list',
  'thank_you',
] as const;
export type TemplateType = (typeof templateTypes)[number];

export const pageTypes = [...templateTypes, 'custom'] as const;
export type PageType = (typeof pageTypes)[number];

/** Ionicons names. */
export const pageIcons = {
  arrival: 'key-outline',
  welcome: 'home-outline',
  wifi: 'wifi-outline',
  checkin_checkout: 'time-outline',
  rules: 'reader-outline',
  amenities: 'cafe-outline',
  transport: 'car-outline',
  things_to_do: 'bicycle-outline',
  places_to_see: 'camera-outline',
  checkout_list: 'checkbox-outline',
  thank_you: 'heart-outline',
  custom: 'document-text-outline',
} as const satisfies Record<PageType, string>;
