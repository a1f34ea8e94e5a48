import { formatFipexTable } from '@tabelou/dev/fipe-provider/formats';
import { buildTestTable } from '@tabelou/dev/testing/fipe-tables';
import { describe, expect, it } from 'vitest';
import { createHttpsClient } from '../../../core/https-client';
import { FipeProviderError } from '../../../services/fipe/providers';
import { createFipexTableProvider } from '../fipex-table-provider';
import { createParallelumValueProvider } from '../parallelum-value-provider';
import { startResponseServer } from './response-server';

const { httpsClient, origin, handleRequest, setResponse } = await startResponseServer();

describe('the Parallelum adapter', () => {
  const KEY = { fipeCode: '001494-0', modelYear: 2020 };
  const options = { httpsClient, baseUrl: `${origin}/api/v2/`, token: 'secret-token' };
  const provider = createParallelumValueProvider(options);

  it('sends the token in its header and keeps an echo of it out of the error', async () => {
    setResponse(401, '{"error": "secret-token is invalid"}');
    const error = await provider.fetchFuels(KEY).catch((reason) => reason);
    const [request] = handleRequest.mock.lastCall;
    expect(request.url).toBe('/api/v2/cars/001494-0/years');
    expect(request.headers['x-subscription-token']).toBe('secret-token');
    expect(JSON.stringify([error, error.stack, error.cause])).not.toContain('secret-token');
  });

  it('sends nothing to a server with an untrusted certificate', async () => {
    const adapter = createParallelumValueProvider({ ...options, httpsClient: createHttpsClient() });
    await expect(adapter.fetchFuels(KEY)).rejects.toThrow(FipeProviderError);
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('has half the daily quota without a token', () => {
    const anonymousProvider = createParallelumValueProvider({ ...options, token: null });
    expect(anonymousProvider.getDailyRequestLimit()).toBe(500);
    expect(provider.getDailyRequestLimit()).toBe(1000);
  });

  it('sends no request for a first digit that FIPE does not use', async () => {
    expect(await provider.fetchFuels({ ...KEY, fipeCode: '900000-3' })).toEqual([]);
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('refuses a year with an unknown fuel instead of returning only the known one', async () => {
    setResponse(200, '[{"code": "2020-1"}, {"code": "2020-11"}, {"code": "2021-5"}]');
    await expect(provider.fetchFuels(KEY)).rejects.toThrow('2020-11 has an unknown fuel');
    expect(await provider.fetchFuels({ ...KEY, modelYear: 2021 })).toEqual(['flex']);
  });

  it.each([
    [{ codeFipe: '005024-5' }, 'another code, year or fuel'],
    [{ modelYear: 2021 }, 'another code, year or fuel'],
    [{ fuel: 'Diesel' }, 'another code, year or fuel'],
    [{ price: 'R$ 0,00' }, 'invalid price'],
    [{ price: 'R$ -5,00' }, 'invalid price'],
    [{ price: 'Consulte' }, 'invalid price'],
    [{ referenceMonth: '' }, 'invalid referenceMonth'],
  ])('refuses an answer with %j', async (changes, message) => {
    const vehicle = { codeFipe: KEY.fipeCode, modelYear: 2020, fuel: 'Flex' };
    const body = { ...vehicle, price: 'R$ 1.000,00', referenceMonth: 'março de 2025', ...changes };
    setResponse(200, JSON.stringify(body));
    await expect(provider.fetchValue(KEY, 'flex')).rejects.toThrow(message);
  });

  it.each([
    [429, { 'retry-after': '18000' }, 18_000],
    [429, { 'retry-after': 'Sun, 15 Jun 2025 18:00:00 GMT' }, new Date('2025-06-15T18:00:00Z')],
    [429, { 'retry-after': 'soon' }, 600],
    [429, { 'retry-after': '-1' }, 600],
    [429, {}, 600],
    [503, { 'retry-after': '30' }, 30],
  ])('reads the pause of HTTP %d with %j', async (status, headers, retryAfter) => {
    setResponse(status, '', headers);
    await expect(provider.fetchFuels(KEY)).rejects.toMatchObject({
      details: { isTransient: false, retryAfter },
    });
  });
});

describe('the fipeX adapter', () => {
  const provider = createFipexTableProvider({ httpsClient, urlTemplate: `${origin}/{YYYY}/{MM}` });
  const table = buildTestTable('2025-03', [{ versionName: 'ARGO "S" 1.0' }, { modelYear: null }]);

  it("reads the month's file", async () => {
    setResponse(200, formatFipexTable(table));
    expect(await provider.fetchTable('2025-03')).toEqual(table);
    expect(handleRequest.mock.lastCall[0].url).toBe('/2025/03');
  });

  it.each([
    ['short of its Content-Length', (body) => `Content-Length: 9999\r\n\r\n${body}`],
    [
      'before its last chunk',
      (body) =>
        `Transfer-Encoding: chunked\r\n\r\n${Buffer.byteLength(body).toString(16)}\r\n${body}\r\n`,
    ],
    ['with no stated length', (body) => `Connection: close\r\n\r\n${body}`],
  ])('refuses a file that ends at a line boundary %s', async (_name, formatResponse) => {
    handleRequest.mockImplementation(({ socket }) =>
      socket.end(`HTTP/1.1 200 OK\r\n${formatResponse(formatFipexTable(table))}`),
    );
    await expect(provider.fetchTable('2025-03')).rejects.toThrow(FipeProviderError);
  });
});
