/** The server serves the web app and the API from one origin. */
export function getServerUrl(): string {
  return window.location.origin;
}
