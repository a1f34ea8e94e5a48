import type { AddressInfo } from 'node:net';
import type { FipeTable } from '@tabelou/server/services/fipe-table-file/fipe-table';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Certificate } from '../tls/certificates';
import { addControlRoutes, type ControlData } from './control-routes';
import { addProviderRoutes, API_PATH, TABLE_PATH_TEMPLATE } from './provider-routes';

interface FipeProviderOptions {
  /** 0 takes a free port. */
  port: number;
  certificate: Certificate;
  tables: FipeTable[];
}

export interface LocalFipeProvider extends ControlData {
  controlUrl: string;
  tableUrlTemplate: string;
  apiUrl: string;
  close(): Promise<void>;
}

/** Serves `tables` on loopback HTTPS as fipeX's monthly files and as Parallelum's API. */
export async function startFipeProvider(options: FipeProviderOptions): Promise<LocalFipeProvider> {
  const { cert, key } = options.certificate;
  const app: FastifyInstance = Fastify({ https: { cert, key }, forceCloseConnections: true });
  const data: ControlData = {
    tables: options.tables,
    faults: { table: 'none', api: 'none' },
    requestPaths: [],
    context: null,
  };
  addProviderRoutes(app, data);
  addControlRoutes(app, data);
  await app.listen({ host: '127.0.0.1', port: options.port });
  const origin = `https://localhost:${(app.server.address() as AddressInfo).port}`;
  return Object.assign(data, {
    controlUrl: `${origin}/`,
    tableUrlTemplate: origin + TABLE_PATH_TEMPLATE,
    apiUrl: origin + API_PATH,
    close: () => app.close(),
  });
}
