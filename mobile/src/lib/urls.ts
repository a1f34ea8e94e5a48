export function isHttpsUrl(url: string): boolean {
  return /^https:\/\//i.test(url);
}

export function hasSameOrigin(url: string, otherUrl: string): boolean {
  return new URL(url).origin === new URL(otherUrl).origin;
}
