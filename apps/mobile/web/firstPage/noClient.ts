// Stands in for react-dom/client, which react-native-web imports and a drawing never runs.
export const createRoot = undefined;
export const hydrateRoot = undefined;
