export function resolveApiUrl(configuredUrl: string | undefined): string {
  if (!configuredUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
  return configuredUrl.replace(/\/$/, '');
}

/** The server also serves the web app. */
export function getWebAppUrl(apiUrl: string): string {
  return apiUrl;
}
