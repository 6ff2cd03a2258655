// In development the page comes from the bundler. Otherwise the server itself serves it.
const port = process.env.EXPO_PUBLIC_API_PORT;

export const serverUrl =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') ??
  (port ? `http://${location.hostname}:${port}` : location.origin);
