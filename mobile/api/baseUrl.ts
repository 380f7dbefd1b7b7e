export const DEVELOPMENT_API_PORT = 8000;

interface BuildEnvironment {
  configuredUrl: string | undefined;
  isDevelopment: boolean;
  /** Where the JavaScript was loaded from: Metro, or a file inside the app. */
  bundleUrl: string | null;
}

/** Returns the API's address, or null if the build has none. A release build accepts only HTTPS. */
export function resolveBaseUrl({ configuredUrl, isDevelopment, bundleUrl }: BuildEnvironment): string | null {
  if (configuredUrl) {
    return isDevelopment || configuredUrl.startsWith('https://') ? configuredUrl.replace(/\/$/, '') : null;
  }
  if (!isDevelopment || !bundleUrl?.startsWith('http')) return null;
  return `http://${new URL(bundleUrl).hostname}:${DEVELOPMENT_API_PORT}`;
}
