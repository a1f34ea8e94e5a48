/** What every reader needs to know besides the markup. */
export interface PageContext {
  pageUrl: string;
  /** The base of relative links, which `<base>` can change. */
  baseUrl: string;
  maxModelYear: number;
}
