/** The server that this build of the phone app talks to. */
export const serverUrl = () => (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080').replace(/\/+$/, '');
