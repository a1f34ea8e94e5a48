import { expect } from 'vitest';

export function requestSearch(app, query) {
  const entries = Object.entries(query).filter(([, value]) => value !== undefined);
  return app.inject(`/vehicles?${new URLSearchParams(entries)}`);
}

/** Follows the cursors to the last page. */
export async function searchAllPages(app, query = {}) {
  const items = [];
  let cursor;
  do {
    const response = await requestSearch(app, { ...query, cursor });
    expect(response.statusCode, response.body).toBe(200);
    const page = response.json();
    if (page.nextCursor) expect(page.items).toHaveLength(20);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export async function searchIds(app, query) {
  return (await searchAllPages(app, query)).map((item) => item.id);
}
