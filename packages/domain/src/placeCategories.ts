export const placeCategories = [
  'restaurant',
  'coffee',
  'attraction',
  'beach',
  'shopping',
  'entertainment',
  'local_favorite',
] as const;
export type PlaceCategory = (typeof placeCategories)[number];

export const placeCategoryLabels: Record<PlaceCategory, string> = {
  restaurant: 'Restaurants',
  coffee: 'Coffee shops',
  attraction: 'Attractions',
  beach: 'Beaches',
  shopping: 'Shopping',
  entertainment: 'Entertainment',
  local_favorite: 'Local favorites',
};
