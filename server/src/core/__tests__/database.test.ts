import { createRecordingLogger } from '@tabelou/dev/testing/recording-logger';
import { createTestDatabase } from '@tabelou/dev/testing/test-database';
import { AxiosError } from 'axios';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { isConnectionError } from '../connection-errors';
import { connectDatabase } from '../database';
import { createLogger } from '../logger';

const testDatabase = await createTestDatabase();
const database = await connectDatabase({ url: testDatabase.url }, createLogger('silent'));
await database.execute(sql`create table samples (plate text unique, cost int check (cost > 0))`);
afterAll(async () => {
  await database.$client.end();
  await testDatabase.drop();
});

const getFailure = (query) => database.execute(query).catch((error) => error);

describe('transactions', () => {
  it('roll back when the operation throws', async () => {
    const result = database.transaction(async (transaction) => {
      await transaction.execute(sql`insert into samples values ('ROLLBACK', 1)`);
      throw new Error('refused');
    });
    await expect(result).rejects.toThrow('refused');
    expect((await database.execute(sql`select from samples`)).rowCount).toBe(0);
  });

  it('release a connection that breaks before BEGIN', async () => {
    const pool = database.$client;
    pool.once('acquire', (client) => client.connection.stream.destroy());
    const error = await database.transaction(async () => {}).catch((error) => error);
    expect(isConnectionError(error)).toBe(true);
    expect(pool.totalCount).toBe(pool.idleCount);
  });

  it('fail with a connection error, and the pool recovers, when PostgreSQL ends the session', async () => {
    const error = await database
      .transaction((transaction) =>
        transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
      )
      .catch((error) => error);
    expect(isConnectionError(error)).toBe(true);
    expect(isConnectionError(await getFailure(sql`select 1 / 0`))).toBe(false);
  });
});

describe('the log', () => {
  const plate = 'ABC1D23';

  it.each([
    [
      'a unique violation',
      () => getFailure(sql`insert into samples values (${plate}, 1), (${plate}, 1)`),
      'samples_plate_key',
    ],
    [
      'a check violation',
      () => getFailure(sql`insert into samples values (${plate}, 0)`),
      'samples_cost_check',
    ],
    ['an invalid parameter', () => getFailure(sql`select ${plate}::uuid`), '22P02'],
    [
      'an axios error',
      () => new AxiosError('reset', 'ECONNRESET', { headers: { plate } }),
      'ECONNRESET',
    ],
    [
      'a JSON error',
      () =>
        Promise.resolve(plate)
          .then(JSON.parse)
          .catch((error) => error),
      'SyntaxError',
    ],
  ])('identifies %s without its values', async (_name, createError, expectedText) => {
    const { logger, readLog } = createRecordingLogger();
    const error = await createError();
    logger.error({ err: error }, 'Failed');
    logger.error({ err: error }, error.message);
    logger.child({}).error({ err: error });
    logger.error(error);
    expect(readLog()).toContain(expectedText);
    expect(readLog()).not.toContain(plate);
  });

  it('redacts private fields', () => {
    const { logger, readLog } = createRecordingLogger();
    logger.info(
      { token: 'secret', vehicle: { id: 'v1', plate, purchaseCostCentavos: 5 } },
      'Saved',
    );
    expect(JSON.parse(readLog())).toMatchObject({
      token: '[Redacted]',
      vehicle: { id: 'v1', plate: '[Redacted]', purchaseCostCentavos: '[Redacted]' },
    });
  });
});
