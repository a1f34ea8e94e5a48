import { createApp } from '@tabelou/server/app';
import type { ServiceContext } from '@tabelou/server/services/context';
import type { FastifyInstance } from 'fastify';
import { createTestContext, type TestContext } from './test-context';

export interface TestApp extends TestContext {
  app: FastifyInstance;
}

/** The whole API on a new database, for `app.inject`. It neither listens nor runs jobs. */
export async function createTestApp(overrides: Partial<ServiceContext> = {}): Promise<TestApp> {
  const testContext = await createTestContext(overrides);
  const app = await createApp({ context: testContext.context });
  return {
    ...testContext,
    app,
    async close() {
      await app.close();
      await testContext.close();
    },
  };
}
