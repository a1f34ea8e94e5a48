import { randomUUID } from 'node:crypto';
import { createApiClient, signInUser } from '@tabelou/dev/testing/api-client';
import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { createSellingApp, publishAd } from '@tabelou/dev/testing/selling-app';
import { addDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { deleteUnusedTitlesJob } from '../../jobs/delete-unused-titles';
import { generateAlertsJob } from '../../jobs/generate-alerts';
import { users } from '../../models/users';

const testApp = await createSellingApp();
const { context, guest } = testApp;
afterAll(() => testApp.close());
afterEach(() => vi.restoreAllMocks());

async function findTablesContaining(text: string) {
  const pool = context.database.$client;
  const { rows } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname in ('public', 'graphile_worker') order by 1`,
  );
  const tableNames = [];
  for (const { name } of rows) {
    const query = `select from ${name} as t where strpos(lower(t::text), lower($1)) > 0`;
    if ((await pool.query(query, [text])).rowCount) tableNames.push(name);
  }
  return tableNames;
}

async function listPushTokenOwners(pushToken: string) {
  const rows = await context.database.select().from(users).where(eq(users.pushToken, pushToken));
  return rows.map((row) => row.id);
}

describe('sessions', () => {
  it('creates an account at the first sign-in and finds it at the next', async () => {
    const first = (await guest.post('/auth/google', { idToken: 'dev:bia' })).json();
    const second = (await guest.post('/auth/google', { idToken: 'dev:bia' })).json();
    expect(first.user).toMatchObject({ isOnboarded: false, plan: 'free', role: 'buyer' });
    expect(second.user).toEqual(first.user);
    expect(second.token).not.toBe(first.token);
  });

  it('creates one account from concurrent first sign-ins', async () => {
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => guest.post('/auth/google', { idToken: 'dev:caio' })),
    );
    expect(new Set(responses.map((response) => response.json().user.id)).size).toBe(1);
  });

  it('stores no session token', async () => {
    const { token } = await signInUser(testApp);
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(await findTablesContaining(token)).toEqual([]);
  });

  it('expires a session after 90 days', async () => {
    const client = await signInUser(testApp);
    const getNow = vi.spyOn(context, 'getNow').mockReturnValue(addDays(new Date(), 89));
    expect((await client.get('/me')).statusCode).toBe(200);
    getNow.mockReturnValue(addDays(new Date(), 91));
    expect((await client.get('/me')).json().code).toBe('unauthenticated');
  });

  it('revokes only the session that signs out, and clears the push token', async () => {
    const phone = await signInUser(testApp, { name: 'dani' });
    const tablet = await signInUser(testApp, { name: 'dani' });
    await phone.put('/me/push-token', { pushToken: 'device-1' });
    expect(await listPushTokenOwners('device-1')).toEqual([phone.user.id]);
    expect((await phone.post('/auth/sign-out')).statusCode).toBe(204);
    expect((await phone.get('/me')).statusCode).toBe(401);
    expect((await tablet.get('/me')).statusCode).toBe(200);
    expect(await listPushTokenOwners('device-1')).toEqual([]);
  });

  it('gives a push token to the last account that sends it, also under concurrency', async () => {
    const clients = await Promise.all(Array.from({ length: 4 }, () => signInUser(testApp)));
    await Promise.all(clients.map((client) => client.put('/me/push-token', { pushToken: 'd2' })));
    expect(await listPushTokenOwners('d2')).toHaveLength(1);
    expect((await clients[0].put('/me/push-token', { pushToken: 'd2' })).statusCode).toBe(204);
    expect(await listPushTokenOwners('d2')).toEqual([clients[0].user.id]);
    await clients[0].put('/me/push-token', { pushToken: null });
    expect(await listPushTokenOwners('d2')).toEqual([]);
  });
});

describe('PATCH /me', () => {
  it('completes onboarding and normalizes typed values', async () => {
    const { token } = (await guest.post('/auth/google', { idToken: 'dev:edu' })).json();
    const response = await createApiClient(testApp, token).patch('/me', {
      displayName: ' Edu ',
      cityId: 4106902,
      contactPhone: '(41) 99876-5432',
      storeWebsite: 'loja.example',
    });
    expect(response.json()).toMatchObject({
      displayName: 'Edu',
      city: 'Curitiba',
      state: 'PR',
      contactPhone: '+5541998765432',
      storeWebsite: 'https://loja.example/',
      isOnboarded: true,
    });
  });

  it.each([
    [{ cityId: 1234567 }, { cityId: 'invalid' }],
    [{ displayName: ' ' }, { displayName: 'required' }],
    [{ contactPhone: '1234' }, { contactPhone: 'invalid' }],
    [{ storeWebsite: 'javascript:void(0)' }, { storeWebsite: 'invalid' }],
  ])('refuses %j and keeps the profile', async (changes, fields) => {
    const client = await signInUser(testApp);
    const response = await client.patch('/me', { storeName: 'Nova', ...changes });
    expect(response.json()).toMatchObject({ code: 'validation_failed', fields });
    expect((await client.get('/me')).json()).toEqual(client.user);
  });

  it('does not let a user set their own plan or id', async () => {
    const client = await signInUser(testApp);
    const fields = { plan: 'annual', planExpiresAt: '2099-01-01T00:00:00Z', id: randomUUID() };
    expect((await client.patch('/me', fields)).json()).toEqual(client.user);
    expect((await client.patch('/me', { ...fields, role: 'seller' })).json()).toEqual(client.user);
  });
});

describe('DELETE /me', () => {
  it("leaves no row or file of the user, and all of another user's", async () => {
    const profile = { storeName: 'Garagem Xavante', contactPhone: '+5511987650001' };
    const dealer = await signInUser(testApp, { name: 'fabi', profile });
    const other = await signInUser(testApp);
    await dealer.post('/plan/receipt', { receipt: `fake-receipt:annual:${Date.now()}:purchase-7` });
    const fields = { plate: 'XYZ9K87', version: 'Unicodono', acquiredAt: '2020-01-01' };
    const ad = await publishAd(dealer, fields);
    await importTestTable(context, '2026-10', [{}]);
    const otherAd = await publishAd(other, { fipeCode: '001494-0' });
    await other.put(`/favorites/${ad.id}`);
    await dealer.put(`/favorites/${otherAd.id}`);
    await dealer.put('/me/push-token', { pushToken: 'device-3' });
    await dealer.put('/alert-settings', { idleDays: 30, opportunityPct: 10, pushEnabled: true });
    await dealer.post('/imports', { url: 'https://xavante.example/estoque' });
    await dealer.post('/vehicles/bulk', {
      action: 'change_price',
      vehicleIds: [ad.id],
      change: { mode: 'percent', value: -5 },
      requestId: randomUUID(),
    });
    await generateAlertsJob.run(context, {});
    const { rows: dependentTables } = await context.database.$client.query(
      `select 'public.' || conrelid::regclass as name from pg_constraint where confrelid = 'users'::regclass`,
    );
    expect(await findTablesContaining(dealer.user.id)).toEqual(
      expect.arrayContaining(dependentTables.map((table) => table.name)),
    );

    expect((await dealer.delete('/me')).statusCode).toBe(204);
    const { rows: queuedJobs } = await context.database.$client.query(
      'select task_identifier from graphile_worker.jobs',
    );
    expect(queuedJobs).toContainEqual({ task_identifier: deleteUnusedTitlesJob.name });
    await deleteUnusedTitlesJob.run(context, {});

    const { storageKey } = ad.photos[0];
    const traces = [dealer.user.id, 'dev:fabi', 'xavante', profile.contactPhone, 'device-3'];
    for (const trace of [...traces, 'purchase-7', fields.plate, fields.version, storageKey]) {
      expect(await findTablesContaining(trace), trace).toEqual([]);
    }
    expect(await testApp.listPhotoFiles(storageKey)).toEqual([]);
    expect(await testApp.listPhotoFiles(otherAd.photos[0].storageKey)).toHaveLength(2);
    expect((await dealer.get('/me')).statusCode).toBe(401);
    expect((await other.get('/favorites')).json().items).toMatchObject([{ status: 'removed' }]);

    const { token, user } = (await guest.post('/auth/google', { idToken: 'dev:fabi' })).json();
    expect(user).toMatchObject({ isOnboarded: false, plan: 'free' });
    expect((await createApiClient(testApp, token).get('/me/vehicles')).json().items).toEqual([]);
  });
});
