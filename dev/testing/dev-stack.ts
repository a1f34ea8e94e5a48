import { randomInt } from 'node:crypto';
import getPort from 'get-port';
import { startPreviewServer } from '../preview/preview-server';
import { PORT_OFFSETS, type DevSettings } from '../server/dev-settings';
import { startDevServer, type DevServer } from '../server/start-dev-server';
import { createTestDatabase } from './test-database';

export interface DevStack extends DevServer {
  appUrl: string;
}

/** Finds an API port whose following ports are free too, below the ephemeral range. */
export async function findFreePortBlock(): Promise<number> {
  const port = randomInt(20_000, 30_000);
  for (const offset of [0, ...Object.values(PORT_OFFSETS)]) {
    if ((await getPort({ host: 'localhost', port: port + offset })) !== port + offset)
      return findFreePortBlock();
  }
  return port;
}

/** Starts the dev server on a new database, and serves the exported preview beside it. */
export async function startDevStack(
  exportDirectory: string,
  settings: Pick<DevSettings, 'stateDirectory' | 'seed' | 'fipeSource'>,
): Promise<DevStack> {
  const database = await createTestDatabase();
  const port = await findFreePortBlock();
  const server = await startDevServer({
    ...settings,
    host: 'localhost',
    port,
    databaseUrl: database.url,
  });
  const preview = await startPreviewServer(port, server.certificate, { exportDirectory });
  return {
    ...server,
    appUrl: preview.url,
    async close() {
      await preview.close();
      await server.close();
      await database.drop();
    },
  };
}
