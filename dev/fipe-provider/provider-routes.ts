import type { FipeTable, FipeTableRow } from '@tabelou/server/services/fipe-table-file/fipe-table';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { FAULT_RESPONDERS, type Answer, type ProviderFaults } from './faults';
import { buildPriceBody, buildYearBody, formatFipexTable } from './formats';

export const TABLE_PATH_TEMPLATE = '/fipex/{YYYY}/{MM}/fipex-prices.csv';
export const API_PATH = '/api/v2';

/** Mutable, so that the control page and tests change a running provider. */
export interface ProviderData {
  tables: FipeTable[];
  faults: ProviderFaults;
  /** The path of every request received, oldest first. */
  requestPaths: string[];
}

interface VehicleParams {
  type: string;
  fipeCode: string;
  yearCode?: string;
}

/** Like the real API, this one answers from the newest month only. */
function findVehicleRows(tables: FipeTable[], params: VehicleParams): FipeTable | undefined {
  const [table] = tables.toSorted((first, second) =>
    second.referenceMonth.localeCompare(first.referenceMonth),
  );
  const rows = table?.rows.filter(
    (row) =>
      row.fipeCode === params.fipeCode &&
      `${row.type}s` === params.type &&
      (!params.yearCode || buildYearBody(row).code === params.yearCode),
  );
  return table && rows?.length ? { ...table, rows } : undefined;
}

export function addProviderRoutes(app: FastifyInstance, data: ProviderData): void {
  function sendAnswer(reply: FastifyReply, name: keyof ProviderFaults, answer: Answer): void {
    FAULT_RESPONDERS[data.faults[name]](reply.hijack().raw, answer);
  }

  // The real address also redirects to a CDN.
  app.get<{ Params: { year: string; month: string } }>(
    TABLE_PATH_TEMPLATE.replace('{YYYY}', ':year').replace('{MM}', ':month'),
    ({ url, params }, reply) => {
      data.requestPaths.push(url);
      reply.redirect(`/cdn/${encodeURIComponent(`${params.year}-${params.month}`)}`);
    },
  );

  app.get<{ Params: { month: string } }>('/cdn/:month', ({ params }, reply) => {
    sendAnswer(reply, 'table', {
      table: data.tables.find((table) => table.referenceMonth === params.month),
      contentType: 'text/plain; charset=utf-8',
      formatBody: formatFipexTable,
    });
  });

  app.get<{ Params: VehicleParams }>(
    `${API_PATH}/:type/:fipeCode/years/:yearCode?`,
    ({ url, params }, reply) => {
      data.requestPaths.push(url);
      sendAnswer(reply, 'api', {
        table: findVehicleRows(data.tables, params),
        contentType: 'application/json',
        formatBody: ({ rows, referenceMonth }) =>
          JSON.stringify(
            params.yearCode
              ? buildPriceBody(rows[0] as FipeTableRow, referenceMonth)
              : rows.map(buildYearBody),
          ),
      });
    },
  );
}
