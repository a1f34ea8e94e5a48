import { Agent } from 'node:https';
import { createFipexTableProvider } from '@tabelou/server/adapters/fipe/fipex-table-provider';
import { createParallelumValueProvider } from '@tabelou/server/adapters/fipe/parallelum-value-provider';
import { createHttpsClient } from '@tabelou/server/core/https-client';
import { findPriceComparisons } from '@tabelou/server/services/fipe/price-comparisons';
import axios from 'axios';
import { afterAll, expect, it } from 'vitest';
import { buildTestTable } from '../../testing/fipe-tables';
import { insertUser, insertVehicles } from '../../testing/insert-rows';
import { createTestContext } from '../../testing/test-context';
import { createCertificateAuthority, issueCertificate } from '../../tls/certificates';
import { startFipeProvider } from '../server';

const authority = await createCertificateAuthority();
const provider = await startFipeProvider({
  port: 0,
  certificate: await issueCertificate(authority, { hosts: ['localhost'] }),
  tables: ['2025-04', '2025-05', '2025-06'].map((month) => buildTestTable(month, [{}])),
});
const httpsClient = createHttpsClient({ ca: authority.cert });
const { context, close } = await createTestContext({
  getNow: () => new Date('2025-06-15T15:00:00Z'),
  fipeTableProvider: createFipexTableProvider({
    httpsClient,
    urlTemplate: provider.tableUrlTemplate,
  }),
  fipeValueProvider: createParallelumValueProvider({ httpsClient, baseUrl: provider.apiUrl }),
});
provider.context = context;
afterAll(() => Promise.all([provider.close(), close()]));

function postForm(body, headers = {}) {
  const httpsAgent = new Agent({ ca: authority.cert });
  return axios.post(provider.controlUrl, body, {
    headers,
    httpsAgent,
    proxy: false,
    validateStatus: null,
  });
}

it('takes an ad through every fallback', async () => {
  const owner = await insertUser(context);
  const ads = await insertVehicles(context, owner.id, [{ fipeCode: '001494-0' }]);
  const currentValue = { referenceMonth: '2025-06', isOutdated: false };
  const storedValue = { referenceMonth: '2025-04', isOutdated: true };
  for (const [command, expected] of [
    ['action=sync', currentValue],
    ['action=expire', storedValue],
    ['table=html_404&action=sync', storedValue],
    ['api=status_429&action=refresh', storedValue],
    ['api=none&action=refresh', storedValue],
    ['action=clear_limits', storedValue],
    ['action=refresh', currentValue],
    ['action=empty', null],
    ['table=none&action=sync', currentValue],
  ]) {
    expect((await postForm(command)).status, command).toBe(200);
    const comparisons = await findPriceComparisons(context, context.database, ads);
    expect(comparisons, command).toMatchObject([expected]);
  }
});

it('shows the selected fault to a browser', async () => {
  const response = await postForm('api=hang', { accept: 'text/html' });
  expect(response.data).toContain('<option selected>hang</option>');
});

it('lists the valid faults when one is misspelled', async () => {
  const response = await postForm('api=500');
  expect([response.status, response.data.error]).toEqual([
    400,
    expect.stringContaining('status_500'),
  ]);
});

it("refuses another site's form", async () => {
  expect((await postForm('action=empty', { 'sec-fetch-site': 'cross-site' })).status).toBe(403);
});

it('refuses connections on request', async () => {
  const response = await postForm('action=refuse_connections');
  expect(response.data.status.tableProvider.lastFailureMessage).toContain('ECONNREFUSED');
});
