import {
  getBusinessDate,
  reportPeriodSchema,
  type ReportPeriod,
  type ReportQuery,
} from '@tabelou/contract';
import { createSchemaError } from '../../core/errors';

/** An empty `query` gives the current month up to today. */
export function resolveReportPeriod(query: ReportQuery, now: Date): ReportPeriod {
  const { to = getBusinessDate(now), from = `${to.slice(0, 7)}-01` } = query;
  const result = reportPeriodSchema.safeParse({ from, to });
  if (!result.success) throw createSchemaError(result.error, 'querystring');
  return result.data;
}
