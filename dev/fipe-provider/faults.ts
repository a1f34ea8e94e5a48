import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { buildFipeCode } from '@tabelou/contract';
import type { FipeTable, FipeTableRow } from '@tabelou/server/services/fipe-table-file/fipe-table';
import { shiftMonth } from '@tabelou/server/services/fipe/months';

/** What a healthy provider would answer: the matching rows, and how it writes them. */
export interface Answer {
  table: FipeTable | undefined;
  contentType: string;
  formatBody(table: FipeTable): string;
}

type Responder = (response: ServerResponse, answer: Answer) => void;

const HTML_HEADERS = { 'content-type': 'text/html' };
const HTML_PAGE = '<!doctype html><html><body><h1>Serviço indisponível</h1></body></html>';
const LFS_POINTER = `version https://git-lfs.github.com/spec/v1\noid sha256:${'0'.repeat(64)}\nsize 5300000\n`;
const OVERSIZED_PADDING_BYTES = 32 * 1024 * 1024;

function createStaticResponder(
  status: number,
  body: string,
  headers: OutgoingHttpHeaders = {},
): Responder {
  return (response) => response.writeHead(status, headers).end(body);
}

function createErrorResponder(status: number, error: string, headers = {}): Responder {
  const jsonHeaders = { 'content-type': 'application/json', ...headers };
  return createStaticResponder(status, JSON.stringify({ error }), jsonHeaders);
}

const sendNotFound = createErrorResponder(404, 'não encontrado');

/** Answers 404 where there are no rows; otherwise `writeBody` sends the body after a 200 header. */
function createBodyResponder(
  writeBody: (response: ServerResponse, body: Buffer) => void,
): Responder {
  return (response, answer) => {
    if (!answer.table) return sendNotFound(response, answer);
    const body = Buffer.from(answer.formatBody(answer.table));
    response.writeHead(200, { 'content-type': answer.contentType, 'content-length': body.length });
    writeBody(response, body);
  };
}

const sendAnswer = createBodyResponder((response, body) => response.end(body));

function createTableResponder(getChanges: (table: FipeTable) => Partial<FipeTable>): Responder {
  return (response, { table, ...answer }) =>
    sendAnswer(response, { ...answer, table: table && { ...table, ...getChanges(table) } });
}

function createRowResponder(changes: Partial<FipeTableRow>): Responder {
  return createTableResponder(({ rows }) => ({
    rows: rows.map((row) => ({ ...row, ...changes })),
  }));
}

/** Every fault applies to both providers. */
export const FAULT_RESPONDERS = {
  none: sendAnswer,
  hang: () => undefined,
  slow_body: createBodyResponder((response, body) => {
    let offset = 0;
    const timer = setInterval(() => response.write(body.subarray(offset, ++offset)), 200);
    response.on('close', () => clearInterval(timer));
  }),
  reset: (response) => response.destroy(),
  status_400: createStaticResponder(400, ''),
  status_401: createErrorResponder(401, 'token inválido'),
  status_402: createErrorResponder(402, 'assinatura necessária'),
  json_404: sendNotFound,
  html_404: createStaticResponder(404, HTML_PAGE, HTML_HEADERS),
  status_429: createErrorResponder(429, 'limite excedido', { 'retry-after': '7200' }),
  status_500: createErrorResponder(500, 'erro interno'),
  status_524: createStaticResponder(524, HTML_PAGE, HTML_HEADERS),
  html_200: createStaticResponder(200, HTML_PAGE, HTML_HEADERS),
  malformed_json: createStaticResponder(200, '{"price": "R$ 1', {
    'content-type': 'application/json',
  }),
  lfs_pointer: createStaticResponder(200, LFS_POINTER),
  other_vehicle: createRowResponder({ fipeCode: buildFipeCode('099999') }),
  older_month: createTableResponder((table) => ({
    referenceMonth: shiftMonth(table.referenceMonth, -2),
  })),
  zero_price: createRowResponder({ valueCentavos: 0 }),
  cut_off: createBodyResponder((response, body) =>
    response.write(body.subarray(0, body.length / 2), () => response.destroy()),
  ),
  oversized: (response, answer) =>
    sendAnswer(response, {
      ...answer,
      formatBody: (table) => answer.formatBody(table) + '\n'.repeat(OVERSIZED_PADDING_BYTES),
    }),
} satisfies Record<string, Responder>;

export type Fault = keyof typeof FAULT_RESPONDERS;
export const FAULTS = Object.keys(FAULT_RESPONDERS) as Fault[];

export interface ProviderFaults {
  table: Fault;
  api: Fault;
}
