import { useEffect } from 'react';
import { getMatchesQuery, type BulkRow } from '@/lib/bulk/bulk-rows';
import { fetchBatchMatches } from '@/services/api/catalogue.api';
import { updateBulkRows } from '@/stores/bulk-entry-store';

const DEBOUNCE_MS = 300;

async function loadSuggestions(rows: BulkRow[]): Promise<void> {
  const queries = rows.flatMap(
    (row) => (row.suggestion === undefined && getMatchesQuery(row)) || [],
  );
  if (queries.length === 0) return;
  const { results } = await fetchBatchMatches(queries);
  // Keyed by query, because a row can be edited or removed while the request is under way.
  const suggestions = new Map(
    queries.map((query, index) => [JSON.stringify(query), results[index]?.[0] ?? null]),
  );
  updateBulkRows((currentRows) =>
    currentRows.map((row) =>
      row.suggestion === undefined
        ? { ...row, suggestion: suggestions.get(JSON.stringify(getMatchesQuery(row))) }
        : row,
    ),
  );
}

/** Looks up a FIPE version for each new or edited row. A failed lookup is repeated at the next edit. */
export function useBulkSuggestions(rows: BulkRow[]): void {
  useEffect(() => {
    const timer = setTimeout(() => loadSuggestions(rows).catch(() => undefined), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [rows]);
}
