import { randomUUID } from 'node:crypto';
import { signInUser, type UserClient } from '@tabelou/dev/testing/api-client';
import { insertVehicles } from '@tabelou/dev/testing/insert-rows';
import { createSellingApp } from '@tabelou/dev/testing/selling-app';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { users } from '../../models/users';
import { expirePlansJob } from '../../jobs/expire-plans';
import { getPlanOptions, grantPlan, redeemReceipt } from '../../services/plans/subscriptions';

let now: Date;
let seller: UserClient;
const testApp = await createSellingApp({ getNow: () => now });
const { context } = testApp;
beforeEach(async () => {
  now = new Date('2026-06-10T15:00:00Z');
  await context.database.delete(users);
  seller = await signInUser(testApp);
});
afterAll(() => testApp.close());

function createReceipt(plan: string, purchaseTime = now) {
  return { receipt: `fake-receipt:${plan}:${purchaseTime.getTime()}:${randomUUID()}` };
}

describe('POST /plan/receipt', () => {
  it('sets the plan from the receipt, and a replay extends nothing', async () => {
    const request = createReceipt('monthly');
    const expected = { plan: 'monthly', planExpiresAt: '2026-07-10T15:00:00.000Z' };
    expect((await seller.post('/plan/receipt', request)).json()).toMatchObject(expected);
    now = new Date('2026-07-01');
    expect((await seller.post('/plan/receipt', request)).json()).toMatchObject(expected);
    now = new Date('2026-07-11');
    expect((await seller.post('/plan/receipt', request)).json().code).toBe('invalid_receipt');
    expect((await seller.get('/me')).json()).toMatchObject({ plan: 'free', planExpiresAt: null });
  });

  it('serves one account, also when two present it at once', async () => {
    const request = createReceipt('annual');
    const clients = [seller, await signInUser(testApp)];
    const responses = await Promise.all(
      clients.map((client) => client.post('/plan/receipt', request)),
    );
    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400]);
  });

  it('does not shorten a longer plan', async () => {
    const annual = await seller.post('/plan/receipt', createReceipt('annual'));
    const monthly = await seller.post('/plan/receipt', createReceipt('monthly'));
    expect(monthly.json()).toEqual({ ...annual.json(), plan: 'annual' });
  });

  it('refuses an unverified receipt, and every receipt without a vendor', async () => {
    expect((await seller.post('/plan/receipt', { receipt: 'paid' })).json().code).toBe(
      'invalid_receipt',
    );
    const { receipt } = createReceipt('annual');
    await expect(
      redeemReceipt({ ...context, receiptVerifier: null }, seller.user.id, receipt),
    ).rejects.toMatchObject({ code: 'invalid_receipt' });
    expect((await seller.get('/me')).json().plan).toBe('free');
  });
});

it.each([
  ['https://ajuda.example/planos?a=1', /^https:\/\/ajuda\.example\/planos\?a=1&accountId=user-1$/],
  ['https://wa.me/5511900000000', /\?text=Quero%20assinar.*%20user-1$/],
  ['mailto:ajuda@tabelou.example', /^mailto:ajuda@tabelou\.example\?body=Quero%20.*%20user-1$/],
])('adds the account id to the support address %s', (supportUrl, expectedUrl) => {
  expect(getPlanOptions({ ...context, supportUrl, receiptVerifier: null }, 'user-1')).toEqual({
    acceptsReceipts: false,
    supportUrl: expect.stringMatching(expectedUrl),
  });
});

it('adds a granted period to the time left', async () => {
  await grantPlan(context, seller.user.id, 'monthly');
  expect(await grantPlan(context, seller.user.id, 'annual')).toMatchObject({
    plan: 'annual',
    planExpiresAt: '2027-07-10T15:00:00.000Z',
  });
  await expect(grantPlan(context, randomUUID(), 'annual')).rejects.toMatchObject({
    code: 'not_found',
  });
});

describe('expire-plans', () => {
  it('keeps the three newest ads of a lapsed plan, once across concurrent runs', async () => {
    await grantPlan(context, seller.user.id, 'monthly');
    const paidDealer = await signInUser(testApp, { plan: 'annual' });
    await insertVehicles(context, paidDealer.user.id, Array(5).fill({}));
    const ads = await insertVehicles(
      context,
      seller.user.id,
      [3, 1, 5, 2, 4].map((day) => ({ brand: 'Puma', publishedAt: new Date(2026, 5, day) })),
    );
    expect(await expirePlansJob.run(context, {})).toEqual({
      expiredPlanCount: 0,
      archivedAdCount: 0,
    });

    now = new Date('2026-07-10T15:00:00Z');
    expect((await seller.get('/reports')).statusCode).toBe(402);
    const summaries = await Promise.all([1, 2].map(() => expirePlansJob.run(context, {})));
    expect(summaries).toContainEqual({ expiredPlanCount: 1, archivedAdCount: 2 });
    expect(summaries).toContainEqual({ expiredPlanCount: 0, archivedAdCount: 0 });
    const { items } = (await testApp.guest.get('/vehicles?brand=Puma')).json();
    expect(items.map((item) => item.id)).toEqual([ads[2].id, ads[4].id, ads[0].id]);
    expect((await seller.get('/me/vehicles')).json().statusCounts.archived).toBe(2);
    expect((await paidDealer.get('/me/vehicles')).json().statusCounts.active).toBe(5);
  });
});
