import type { CatalogueVersion, MatchesQuery, VehicleType } from '@tabelou/contract';
import { narrowFuels, type Catalogue } from './build-catalogue';
import { rankVersions } from './matching/rank-versions';

/** Another model or type is considered only when it scores nearly as well as the best. */
const OTHER_MODEL_SCORE_MARGIN = 8;
const OTHER_TYPE_SCORE_MARGIN = 2;

interface RecognizedVehicle {
  /** Null when the text fits several types, as "Iveco Daily" does. */
  type: VehicleType | null;
  brand: string;
  model: string;
}

/** Ranks versions for free text, best first. Text that names no known model gives none. */
export function matchVersions(
  catalogue: Catalogue,
  query: MatchesQuery,
  limit: number,
): CatalogueVersion[] {
  const rankedVersions = rankVersions(catalogue, query);
  const [best] = rankedVersions;
  if (!best) return [];
  return rankedVersions
    .filter(
      ({ version, score }) =>
        version.model === best.version.model || score > best.score - OTHER_MODEL_SCORE_MARGIN,
    )
    .slice(0, limit)
    .map(({ version }) => narrowFuels(catalogue, version, query.modelYear));
}

export function recognizeVehicle(catalogue: Catalogue, text: string): RecognizedVehicle | null {
  const [best, ...others] = rankVersions(catalogue, { q: text });
  if (!best) return null;
  const { type, brand, model } = best.version;
  const isTypeAmbiguous = others.some(
    ({ version, score }) => version.type !== type && score > best.score - OTHER_TYPE_SCORE_MARGIN,
  );
  return { type: isTypeAmbiguous ? null : type, brand, model };
}
