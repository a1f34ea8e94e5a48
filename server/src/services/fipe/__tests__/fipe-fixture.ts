import { startFipeProvider } from '@tabelou/dev/fipe-provider/server';
import { buildTestTable } from '@tabelou/dev/testing/fipe-tables';
import { insertUser, insertVehicles } from '@tabelou/dev/testing/insert-rows';
import { createTestApp } from '@tabelou/dev/testing/test-app';
import { createCertificateAuthority, issueCertificate } from '@tabelou/dev/tls/certificates';
import { TimeoutPolicy } from 'cockatiel';
import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { afterAll, afterEach, beforeEach, expect, vi } from 'vitest';
import { createFipexTableProvider } from '../../../adapters/fipe/fipex-table-provider';
import { createParallelumValueProvider } from '../../../adapters/fipe/parallelum-value-provider';
import { createHttpsClient } from '../../../core/https-client';
import { fipeLookups } from '../../../models/fipe-providers';
import { referenceValues } from '../../../models/reference-values';

export const TOKEN = 'secret-subscription-token';
export const ARGO = { fipeCode: '001494-0', modelYear: 2020 };
export const GOL = { fipeCode: '005024-5', modelYear: 2020 };
const ERROR_LOG_LEVEL = 50;

/**
 * The API with the production adapters and a local provider. Each test starts on 15 June 2025 with
 * no stored value, and fails if it logs an error or the token.
 */
export async function createFipeFixture() {
  const authority = await createCertificateAuthority();
  const certificate = await issueCertificate(authority, { hosts: ['localhost'] });
  const httpsClient = createHttpsClient({ ca: authority.cert });
  const logLines = [];
  const logger = pino({ level: 'warn' }, { write: (line) => logLines.push(line) });
  let now = new Date();
  const { app, context, databaseUrl, close } = await createTestApp({ logger, getNow: () => now });
  const { database } = context;

  const fixture = {
    app,
    context,
    databaseUrl,
    provider: null,
    setNow(time) {
      now = new Date(time);
    },
    advanceSeconds(seconds) {
      now = new Date(now.getTime() + seconds * 1000);
    },
    /** A context that shares only the database, like another instance or a restarted one. */
    createInstance(timeoutMs = 30_000) {
      const { tableUrlTemplate: urlTemplate, apiUrl: baseUrl } = fixture.provider;
      const options = { httpsClient, timeoutMs };
      return {
        ...context,
        fipeTableProvider: createFipexTableProvider({ ...options, urlTemplate }),
        fipeValueProvider: createParallelumValueProvider({ ...options, baseUrl, token: TOKEN }),
      };
    },
    restartInstance(timeoutMs?) {
      Object.assign(context, fixture.createInstance(timeoutMs));
    },
    publishTable(referenceMonth, rows) {
      fixture.provider.tables.push(buildTestTable(referenceMonth, rows));
    },
    async insertAds(fieldSets) {
      return insertVehicles(context, (await insertUser(context)).id, fieldSets);
    },
    /** Makes `GET /reference` wait for its refresh, which a loaded machine can delay past 2 s. */
    disableRefreshTimeout() {
      vi.spyOn(TimeoutPolicy.prototype, 'execute').mockImplementation(async (operation) =>
        operation({ signal: new AbortController().signal }),
      );
    },
    requestReference: (query) => app.inject({ url: '/reference', query }),
    readStoredRows: () =>
      database
        .select()
        .from(referenceValues)
        .orderBy(sql`fipe_code, model_year, reference_month, fuel`),
    waitForLookups: () =>
      expect
        .poll(() => database.$count(fipeLookups, sql`outcome = 'pending'`), { timeout: 30_000 })
        .toBe(0),
  };

  beforeEach(async () => {
    fixture.setNow('2025-06-15T15:00:00Z');
    await database.execute(sql`
      delete from users; delete from reference_values; delete from fipe_tables;
      delete from fipe_lookups; delete from fipe_api_requests; delete from fipe_provider_states;
      delete from repricing_requests`);
    fixture.provider = await startFipeProvider({ port: 0, certificate, tables: [] });
    fixture.restartInstance();
  });
  afterEach(async () => {
    vi.restoreAllMocks();
    await fixture.provider.close();
    const lines = logLines.splice(0);
    expect(lines.filter((line) => JSON.parse(line).level >= ERROR_LOG_LEVEL)).toEqual([]);
    expect(lines.join()).not.toContain(TOKEN);
  });
  afterAll(close);
  return fixture;
}
