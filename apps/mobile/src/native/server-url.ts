/** Validates the build's `ALCOVE_SERVER_URL`. The session token must never travel in clear text. */
export function parseServerUrl(value: string | undefined): string {
  const serverUrl = (value ?? '').trim().replace(/\/+$/, '');
  if (!/^https:\/\/[^\s/?#]+$/i.test(serverUrl)) {
    throw new Error(
      `ALCOVE_SERVER_URL must have the form https://host[:port], received "${value ?? ''}"`,
    );
  }
  return serverUrl;
}
