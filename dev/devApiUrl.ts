export const DEFAULT_API_PORT = '8000';

/** The dev API runs on the same host as Metro. */
export function getDevApiUrl(metroHost: string): string {
  return `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
