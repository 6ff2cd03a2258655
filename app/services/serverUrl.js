import Constants from 'expo-constants';

// In development the server runs on the computer that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? '127.0.0.1';
const port = process.env.EXPO_PUBLIC_API_PORT ?? 4000;

export const serverUrl =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') ?? `http://${developmentHost}:${port}`;
