import { MAX_BULK_ROW_COUNT, MAX_DESCRIPTION_LENGTH } from '@tabelou/contract';
import { signInUser } from '@tabelou/dev/testing/api-client';
import { createRecordingLogger } from '@tabelou/dev/testing/recording-logger';
import { createSellingApp, publishAd } from '@tabelou/dev/testing/selling-app';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createApp } from '../app';

const HSTS = { 'strict-transport-security': 'max-age=63072000; includeSubDomains' };
const { logger, readLog } = createRecordingLogger();
const testApp = await createSellingApp({ logger });
const { app, context } = testApp;
afterAll(testApp.close);

const vehicle = {
  type: 'car',
  brand: 'Fiat',
  model: 'Argo',
  version: 'Drive',
  modelYear: 2020,
  km: 1,
};

async function createConfiguredApp(http) {
  const configuredApp = await createApp({ context, http });
  onTestFinished(() => configuredApp.close());
  return configuredApp;
}

describe('security headers', () => {
  const createPost = (payload, contentType = 'application/json') => ({
    method: 'POST',
    url: '/auth/google',
    headers: { 'content-type': contentType },
    payload,
  });

  it.each([
    [200, undefined, '/vehicles'],
    [400, 'validation_failed', '/vehicles/%zz'],
    [400, 'validation_failed', `/vehicles/${'a'.repeat(200)}`],
    [400, 'validation_failed', createPost('{')],
    [401, 'unauthenticated', '/me'],
    [404, 'not_found', '/unknown'],
    [413, 'payload_too_large', createPost(' '.repeat(4 * 1024 * 1024 + 1))],
    [415, 'unsupported_media_type', createPost('<a/>', 'text/xml')],
  ])('accompany %d %s (%#)', async (status, code, request) => {
    const response = await app.inject(request);
    expect([response.statusCode, response.json().code]).toEqual([status, code]);
    expect(response.headers).toMatchObject({
      ...HSTS,
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  it('accompany a photo, which sets its own caching', async () => {
    const [{ url }] = (await publishAd(await signInUser(testApp))).photos;
    expect(url).toMatch(/^https:/);
    expect((await app.inject(url)).headers).toMatchObject({
      ...HSTS,
      'content-type': 'image/jpeg',
      'cache-control': expect.stringContaining('max-age'),
    });
  });
});

it('allows only the configured origins, and none by default', async () => {
  const corsApp = await createConfiguredApp({ corsOrigins: ['https://allowed.test'] });
  async function getAllowedOrigin(targetApp, origin) {
    const headers = { origin, 'access-control-request-method': 'PATCH' };
    const response = await targetApp.inject({ method: 'OPTIONS', url: '/me', headers });
    expect(response.headers).toMatchObject(HSTS);
    return response.headers['access-control-allow-origin'];
  }
  expect(await getAllowedOrigin(corsApp, 'https://allowed.test')).toBe('https://allowed.test');
  expect(await getAllowedOrigin(corsApp, 'https://other.test')).toBeUndefined();
  expect(await getAllowedOrigin(app, 'https://allowed.test')).toBeUndefined();
});

describe('limits', () => {
  async function listStatuses(http, requests) {
    const limitedApp = await createConfiguredApp({ rateLimitPerMinute: 1, ...http });
    const statuses = [];
    for (const request of requests) statuses.push((await limitedApp.inject(request)).statusCode);
    return statuses;
  }

  it('count refused requests and spare the health checks', async () => {
    const requests = ['/me', '/me', '/unknown', '/health/ready'];
    expect(await listStatuses({}, requests)).toEqual([401, 429, 429, 200]);
  });

  it.each([
    ['no proxy is trusted', [], [401, 429, 429]],
    ['another proxy is trusted', ['192.0.2.1'], [401, 429, 429]],
    ['the sender is trusted, for the address that it appended', ['127.0.0.0/8'], [401, 401, 429]],
  ])('apply to the right client when %s', async (_name, trustedProxies, expectedStatuses) => {
    const requests = ['198.51.100.1', '198.51.100.2', '198.51.100.3, 198.51.100.1'].map(
      (addresses) => ({
        url: '/me',
        headers: { 'x-forwarded-for': addresses },
      }),
    );
    expect(await listStatuses({ trustedProxies }, requests)).toEqual(expectedStatuses);
  });

  it('admit a body as large as the largest bulk request', async () => {
    const row = { ...vehicle, description: '—'.repeat(MAX_DESCRIPTION_LENGTH) };
    const payload = { idToken: 'dev:size', rows: Array(MAX_BULK_ROW_COUNT).fill(row) };
    expect(
      (await app.inject({ method: 'POST', url: '/auth/google', payload })).statusCode,
    ).not.toBe(413);
  });
});

it('logs no token, plate, cost, phone or coordinate, even when a query fails', async () => {
  const contactPhone = '11987650123';
  const privateFields = { plate: 'QRS7T89', purchaseCost: 87654321, extraCosts: 76543219 };
  const seller = await signInUser(testApp, { name: 'secret-id-token', profile: { contactPhone } });
  await seller.get(`/vehicles?q=${privateFields.plate}`);
  await seller.get(`/${contactPhone}`);
  await seller.get('/cities/nearest?lat=-23.5612&lng=-46.6559');
  await context.database.execute(
    sql`alter table vehicles add constraint injected_fault check (plate is null)`,
  );
  const response = await seller.post('/vehicles', { ...vehicle, ...privateFields });

  expect(response.json().code).toBe('internal_error');
  expect(readLog()).toContain('injected_fault');
  expect(readLog()).toContain('"route":"/cities/nearest","statusCode":200');
  for (const secret of [
    seller.token,
    'secret-id-token',
    contactPhone,
    '23.5612',
    ...Object.values(privateFields),
  ]) {
    expect(readLog() + response.body).not.toContain(String(secret));
  }
});
