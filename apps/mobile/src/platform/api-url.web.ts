/** The server also serves the web app, so the API defaults to the page's origin. */
export function resolveApiUrl(configuredUrl: string | undefined): string {
  return configuredUrl?.replace(/\/$/, '') || location.origin;
}

export function getWebAppUrl(): string {
  return location.origin;
}
