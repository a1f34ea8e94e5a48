import type { SearchSort } from '@tabelou/contract';
import { toSnakeCase } from 'drizzle-orm/casing';
import { adSearch } from '../../models/ad-search';
import { AD_SUMMARY_COLUMNS, type AdSummaryRow } from '../vehicles/ad-summaries';
import { PAGE_SIZE, type AccessPath } from './access-path';
import type { Criteria } from './criteria';
import { REVISIONS_SQL, type Revisions } from './revisions';
import { SORT_ORDERS } from './sort-orders';

export interface SearchResult {
  /** `sortKey` has the ad's value of each sort column. */
  rows: (AdSummaryRow & { sortKey: unknown[] })[];
  revisions: Revisions;
}

export interface Statement {
  /** Built only from constants, so that equal combinations of filters share a prepared plan. */
  text: string;
  values: unknown[];
}

type Bind = (value: unknown) => string;

const COMPARISONS = Object.entries({
  fuel: 'fuel =',
  yearMin: 'model_year >=',
  yearMax: 'model_year <=',
  priceMinCentavos: 'asking_price_centavos >=',
  priceMaxCentavos: 'asking_price_centavos <=',
  kmMax: 'km <=',
  differencePercentMax: 'difference_percent <=',
}) as [keyof Criteria, string][];

const SUMMARY_COLUMNS = Object.entries(AD_SUMMARY_COLUMNS)
  .map(([field, column]) => `vehicles.${toSnakeCase(column.name)} as "${field}"`)
  .join();

const NO_MATCH_STATEMENT = {
  text: `select '[]'::json as rows, ${REVISIONS_SQL} as revisions`,
  values: [],
};

function buildOrderBy(sort: SearchSort): string {
  const { columns, direction } = SORT_ORDERS[sort];
  return `order by ${columns.map((column) => `${column} ${direction}`).join()}`;
}

function listFilterConditions(criteria: Criteria, path: AccessPath, bind: Bind): string[] {
  const conditions = COMPARISONS.filter(([name]) => criteria[name] !== undefined).map(
    ([name, comparison]) => `${comparison} ${bind(criteria[name])}`,
  );
  if (criteria.type && path.keyField !== 'type') {
    // An equality would let the planner swap the path's index for the one that starts with `type`.
    const type = bind(criteria.type);
    conditions.push(`type between ${type} and ${type}`);
  }
  if (criteria.titleBitmap) {
    // A title that is newer than the bitmap reads its last bit, which is never set.
    const bitIndex = `least(title_id, ${bind(criteria.titleBitmap.length * 8 - 1)})`;
    conditions.push(`get_bit(${bind(criteria.titleBitmap)}::bytea, ${bitIndex}) = 1`);
  }
  if (criteria.cityIds && path.keyField !== 'cityId') {
    const cityIds = [...criteria.cityIds];
    conditions.push(
      `city_id between ${bind(Math.min(...cityIds))} and ${bind(Math.max(...cityIds))}`,
      `(city_id in (select unnest(${bind(`{${cityIds.join()}}`)}::integer[]))) is true`,
    );
  }
  return conditions;
}

/** Builds the statement that reads one page, plus one row, after the sort key `cursorKey`. */
export function buildSearchStatement(
  criteria: Criteria,
  sort: SearchSort,
  cursorKey: unknown[] | undefined,
  path: AccessPath,
): Statement {
  if (criteria.modelIds?.size === 0 || criteria.cityIds?.size === 0) return NO_MATCH_STATEMENT;
  const values: unknown[] = [];
  const bind: Bind = (value) => `$${values.push(value)}`;
  const sortColumns = SORT_ORDERS[sort].columns.join();
  const limit = `limit ${PAGE_SIZE + 1}`;

  const conditions = listFilterConditions(criteria, path, bind);
  if (cursorKey) {
    const operator = SORT_ORDERS[sort].direction === 'asc' ? '>' : '<';
    conditions.push(`(${sortColumns}) ${operator} (${cursorKey.map(bind).join()})`);
  }
  let keySource = '';
  if (path.keyField) {
    const keyType = adSearch[path.keyField].getSQLType();
    keySource = `unnest(${bind(path.keys)}::${keyType}[]) as keys (key), lateral`;
    conditions.push(`${toSnakeCase(path.keyField)} = keys.key`);
  }
  const text = `
    select coalesce(json_agg(page), '[]') as rows, ${REVISIONS_SQL} as revisions from (
      select ${SUMMARY_COLUMNS}, json_build_array(${sortColumns}) as "sortKey" from (
        select ads.* from ${keySource} (
          select ${sortColumns} from ad_search as ads
          where ${conditions.join(' and ') || 'true'}
          ${buildOrderBy(path.indexOrder)} ${path.indexOrder === sort ? limit : ''}
        ) as ads
        ${buildOrderBy(sort)} ${limit}
      ) as ads
      join vehicles on vehicles.id = ads.vehicle_id
      ${buildOrderBy(sort)}
    ) as page`;
  return { text, values };
}
