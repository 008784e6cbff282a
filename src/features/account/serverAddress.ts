const ADDRESS_PATTERN = /^(https?:\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;

/** Returns a typed address as a base URL, on HTTPS unless it says otherwise, or null if invalid. */
export function parseServerAddress(text: string): string | null {
  const match = ADDRESS_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, scheme = 'https://', host, port = '', path = ''] = match;
  return `${scheme}${host}`.toLowerCase() + port + path.replace(/\/+$/, '');
}

export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
