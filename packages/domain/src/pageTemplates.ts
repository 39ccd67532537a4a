import type { PageType, TemplateType } from './pageTypes';

export const templateTitles: Record<TemplateType, string> = {
  arrival: 'I just arrived',
  welcome: 'Welcome',
  wifi: 'WiFi',
  checkin_checkout: 'Check-in and check-out',
  rules: 'House rules',
  amenities: 'Amenities',
  transport: 'Getting around',
  things_to_do: 'Things to do',
  places_to_see: 'Places to see',
  checkout_list: 'Before you leave',
  thank_you: 'Thank you',
};

/** The pages that guests' devices save unless the host says otherwise. */
export const offlineByDefault: readonly PageType[] = ['arrival', 'wifi', 'checkin_checkout', 'rules'];

/** What to write in a page that is still empty. */
export const pagePrompts: Record<PageType, string> = {
  arrival: 'How to get in, where to park and who to call.',
  welcome: 'Say hello, and tell guests what you love about the place.',
  wifi: 'The network and password, and what to try if it drops.',
  checkin_checkout: 'The times, and how to ask for an early or late one.',
  rules: 'Quiet hours, pets, smoking, visitors and the trash.',
  amenities: 'What guests can use, where it is and how it works.',
  transport: 'The way from the airport or station, taxis and bikes.',
  things_to_do: 'Your favorite walks, swims and rainy-day plans.',
  places_to_see: 'The sights worth the trip, and the best time to go.',
  checkout_list: 'The few tasks that guests tick off as they leave.',
  thank_you: 'Say goodbye, and how to leave a review or book again.',
  custom: 'Anything else that guests ask about.',
};
