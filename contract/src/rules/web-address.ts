/**
 * Returns the HTTPS form of a typed web address, or null when it has another scheme, credentials
 * or no host name. An address without a scheme or with `http://` is upgraded.
 */
export function normalizeWebAddress(text: string): string | null {
  const address = text.trim().replace(/^(https?:)?\/\//i, '');
  if (!/^([^\s/?#@:]+\.[^\s/?#@:]+|localhost)(:\d+)?([/?#]|$)/i.test(address)) return null;
  try {
    return new URL(`https://${address}`).href;
  } catch {
    return null;
  }
}
