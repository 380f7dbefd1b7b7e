export const DEVELOPMENT_API_PORT = 8000;

interface BuildEnvironment {
  configuredUrl: string | undefined;
  isDevelopment: boolean;
  /** The `host:port` of the Metro server that served the bundle. */
  metroAddress: string | undefined;
}

/** Returns the API's address, or null if the build has none. A release build accepts only HTTPS. */
export function resolveBaseUrl({ configuredUrl, isDevelopment, metroAddress }: BuildEnvironment): string | null {
  if (configuredUrl) {
    return isDevelopment || configuredUrl.startsWith('https://') ? configuredUrl.replace(/\/$/, '') : null;
  }
  if (!isDevelopment || !metroAddress) return null;
  const { hostname } = new URL(`http://${metroAddress}`);
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}
