/** What the in-process caches were built from. Every search reads it with its page. */
export interface Revisions {
  catalogue: string | null;
  lastTitleId: number;
  referenceValues: string | null;
}

export const REVISIONS_SQL = `json_build_object(
  'catalogue', (select revision from catalogue_revision),
  'lastTitleId', (select coalesce(max(id), 0) from ad_titles),
  'referenceValues', (select string_agg(id::text, '') from reference_revisions))`;
