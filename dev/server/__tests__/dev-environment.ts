import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { createTestDatabase } from '../../testing/test-database';
import { readDevSettings, startDevServer } from '../start-dev-server';

/** Stays under the ephemeral range, where other tests' sockets could take a port later. */
async function findFreePortRange() {
  for (let port = 20_000 + (process.pid % 1000) * 8; ; port += 4) {
    const ports = [port, port + 2, port + 3];
    const freePorts = await Promise.all(ports.map((candidate) => getPort({ port: candidate })));
    if (freePorts.join() === ports.join()) return port;
  }
}

/** The dev server's settings for a database, a state directory and ports of its own. */
export async function createDevEnvironment() {
  const database = await createTestDatabase();
  const env = {
    DATABASE_URL: database.url,
    DEV_STATE_DIRECTORY: await mkdtemp(path.join(os.tmpdir(), 'tabelou-test-')),
    PORT: String(await findFreePortRange()),
    LOG_LEVEL: 'error',
  };
  let server;
  return {
    env,
    async restartServer(overrides = {}) {
      await server?.close();
      server = await startDevServer(readDevSettings({ ...env, ...overrides }), {
        ...env,
        ...overrides,
      });
      return server;
    },
    async close() {
      await server?.close();
      await database.drop();
      await rm(env.DEV_STATE_DIRECTORY, { recursive: true });
    },
  };
}
