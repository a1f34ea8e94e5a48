import { connectDatabase } from '@tabelou/server/core/database';
import { createLogger } from '@tabelou/server/core/logger';
import { migrateDatabase } from '@tabelou/server/core/migrations';
import type { ServiceContext } from '@tabelou/server/services/context';
import { createTestDatabase } from './test-database';

export interface TestContext {
  context: ServiceContext;
  databaseUrl: string;
  close(): Promise<void>;
}

/** Stands for an adapter that a test must pass in itself; any use of it throws. */
function createMissingAdapter<Adapter extends object>(name: keyof ServiceContext): Adapter {
  return new Proxy({} as Adapter, {
    get: (_target, methodName) => (): never => {
      throw new Error(`${name}.${String(methodName)} was called, but the test passed no ${name}.`);
    },
  });
}

/** A service context on a new, migrated database. */
export async function createTestContext(
  overrides: Partial<ServiceContext> = {},
): Promise<TestContext> {
  const testDatabase = await createTestDatabase();
  const logger = createLogger(process.env.LOG_LEVEL ?? 'error');
  const database = await connectDatabase({ url: testDatabase.url }, logger);
  await migrateDatabase(database);
  return {
    databaseUrl: testDatabase.url,
    context: {
      database,
      logger,
      publicUrl: 'https://localhost',
      supportUrl: null,
      getNow: () => new Date(),
      fipeTableProvider: createMissingAdapter('fipeTableProvider'),
      fipeValueProvider: createMissingAdapter('fipeValueProvider'),
      idTokenVerifier: createMissingAdapter('idTokenVerifier'),
      photoStorage: createMissingAdapter('photoStorage'),
      pageFetcher: createMissingAdapter('pageFetcher'),
      receiptVerifier: null,
      pushSender: null,
      ...overrides,
    },
    async close() {
      await database.$client.end();
      await testDatabase.drop();
    },
  };
}
