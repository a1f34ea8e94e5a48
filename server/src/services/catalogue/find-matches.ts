import { setImmediate } from 'node:timers/promises';
import type { CatalogueVersion, MatchesQuery } from '@tabelou/contract';
import type { ServiceContext } from '../context';
import { getCatalogue } from './catalogue';
import { matchVersions } from './match-versions';

const MAX_MATCH_COUNT = 20;
const MAX_BATCH_MATCH_COUNT = 5;

export async function findMatches(
  context: ServiceContext,
  query: MatchesQuery,
): Promise<CatalogueVersion[]> {
  return matchVersions(await getCatalogue(context), query, MAX_MATCH_COUNT);
}

export async function findBatchMatches(
  context: ServiceContext,
  queries: MatchesQuery[],
): Promise<CatalogueVersion[][]> {
  const catalogue = await getCatalogue(context);
  const results: CatalogueVersion[][] = [];
  for (const query of queries) {
    results.push(matchVersions(catalogue, query, MAX_BATCH_MATCH_COUNT));
    // Matching is synchronous; other requests are served between queries.
    await setImmediate();
  }
  return results;
}
