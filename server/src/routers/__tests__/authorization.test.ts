import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { createApiClient, readBody, signInUser } from '@tabelou/dev/testing/api-client';
import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import {
  createCompleteDraft,
  createPhotoForm,
  createSellingApp,
  publishAd,
} from '@tabelou/dev/testing/selling-app';
import { afterAll, describe, expect, it } from 'vitest';
import { alerts } from '../../models/alerts';
import { importJobs } from '../../models/imports';

type Fixture = Awaited<ReturnType<typeof createFixture>>;
type Case = [
  route: string,
  statusCodes: ReturnType<typeof forAnyone>,
  buildRequest?: (fixture: Fixture) => { url?: string; body?: object | Promise<object> },
];

const NOW = new Date('2026-10-15T15:00:00Z');
const PRIVATE_FIELDS = { plate: 'QZX7K42', purchaseCost: 61_234.56, extraCosts: 987.65 };
const DRAFT_BRAND = 'Sigilosa';
const CHANGE = { mode: 'percent', value: -5 };

const registeredRoutes = new Set<string>();
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    // Fastify derives a HEAD route, with the same hooks, from each GET route.
    if (method !== 'HEAD') registeredRoutes.add(`${method} ${url}`);
  });
});
const testApp = await createSellingApp({ getNow: () => NOW });
const { database } = testApp.context;
await importTestTable(testApp.context, '2026-10', [{}]);
afterAll(() => testApp.close());

function forAnyone(code: number) {
  return { guest: code, revokedUser: code, otherUser: code, freeOwner: code, paidOwner: code };
}

function forUsers(code: number) {
  return { ...forAnyone(code), guest: 401, revokedUser: 401 };
}

function forOwners(code: number) {
  return { ...forUsers(code), otherUser: 404 };
}

function forPaidUsers(code: number) {
  return { ...forUsers(code), freeOwner: 402 };
}

function forPaidOwners(code: number) {
  return { ...forOwners(code), freeOwner: 402 };
}

function buildBulkCase(action: string): Case {
  return [
    'POST /vehicles/bulk',
    forUsers(200),
    ({ ad }) => ({
      body: { action, vehicleIds: [ad.id], change: CHANGE, requestId: randomUUID() },
    }),
  ];
}

// The cases of one caller run in this order on one fixture, so those that delete come last.
// prettier-ignore
const CASES: Case[] = [
  ['GET /health/live', forAnyone(200)],
  ['GET /health/ready', forAnyone(200)],
  ['GET /cities', forAnyone(200)],
  ['GET /cities/nearest?lat=-23.5&lng=-46.6', forAnyone(200)],
  ['GET /catalogue/brands?type=car', forAnyone(200)],
  ['GET /catalogue/models?type=car&brand=Fiat', forAnyone(200)],
  ['GET /catalogue/years?type=car&brand=Fiat&model=Argo', forAnyone(200)],
  ['GET /catalogue/versions?type=car&brand=Fiat&model=Argo', forAnyone(200)],
  ['GET /catalogue/matches?q=argo', forAnyone(200)],
  ['POST /catalogue/matches', forAnyone(200), () => ({ body: { queries: [{ q: 'argo' }] } })],
  ['GET /reference?fipeCode=001494-0&modelYear=2020', forAnyone(200)],
  ['GET /vehicles', forAnyone(200)],
  ['POST /auth/google', forAnyone(200), () => ({ body: { idToken: 'dev:visitor' } })],

  ['GET /ads/:id', forAnyone(200), ({ ad }) => ({ url: ad.shareUrl })],
  ['GET /ads/:id', forAnyone(404)],
  ['GET /vehicles/:id', { ...forUsers(200), guest: 200 }, ({ ad }) => ({ url: `/vehicles/${ad.id}` })],
  ['GET /vehicles/:id', { ...forOwners(200), guest: 404 }],
  ['GET /photos/:storageKey', forAnyone(200), ({ ad }) => ({ url: ad.photos[0].url })],
  ['GET /photos/:storageKey', forAnyone(404)],
  ['GET /photos/:storageKey/thumbnail', forAnyone(200), ({ ad }) => ({ url: ad.thumbnailUrl })],
  ['GET /photos/:storageKey/thumbnail', forAnyone(404)],

  ['GET /me', forUsers(200)],
  ['PATCH /me', forUsers(200), ({ owner }) => ({ body: { id: owner.user.id, role: 'buyer', plan: 'annual', planExpiresAt: '2099-01-01' } })],
  ['PUT /me/push-token', forUsers(204), () => ({ body: { pushToken: randomUUID() } })],
  ['PUT /favorites/:id', forUsers(204), ({ ad }) => ({ url: `/favorites/${ad.id}` })],
  ['PUT /favorites/:id', forUsers(404)],
  ['GET /favorites', forUsers(200)],
  ['GET /favorites/ids', forUsers(200)],
  ['DELETE /favorites/:id', forUsers(204), ({ ad }) => ({ url: `/favorites/${ad.id}` })],
  ['GET /plan', forUsers(200)],
  ['POST /plan/receipt', forUsers(400), () => ({ body: { receipt: 'unverified', plan: 'annual' } })],

  ['GET /dashboard', forPaidUsers(200)],
  ['GET /reports', forPaidUsers(200)],
  ['GET /alerts', forPaidUsers(200)],
  ['PATCH /alerts/:id', forPaidOwners(204), ({ alertId }) => ({ url: `/alerts/${alertId}`, body: { state: 'dismissed' } })],
  ['GET /alert-settings', forPaidUsers(200)],
  ['PUT /alert-settings', forPaidUsers(200), () => ({ body: { idleDays: 9, opportunityPct: 9, pushEnabled: false } })],
  ['GET /imports/:id', forPaidOwners(200), ({ importId }) => ({ url: `/imports/${importId}` })],
  ['POST /imports/:id/drafts', forPaidOwners(200), ({ importId }) => ({ url: `/imports/${importId}/drafts`, body: { items: [{ id: importId }] } })],
  ['POST /imports', forPaidUsers(202), () => ({ body: { url: 'https://loja.example' } })],

  ['GET /me/vehicles', forUsers(200)],
  ['POST /vehicles', forUsers(201), () => ({ body: { type: 'car' } })],
  ['POST /vehicles', { ...forUsers(201), otherUser: 409 }, ({ draft }) => ({ body: { id: draft.id, type: 'truck' } })],
  ['PATCH /vehicles/:id', forOwners(200), () => ({ body: { km: 1 } })],
  ['PATCH /vehicles/:id', forOwners(200), ({ ad }) => ({ url: `/vehicles/${ad.id}`, body: {} })],
  ['POST /vehicles/:id/photos', forOwners(201), () => ({ body: createPhotoForm() })],
  ['DELETE /vehicles/:id/photos/:photoId', forOwners(204)],
  ['PUT /vehicles/:id/photos', forOwners(200), () => ({ body: { photoIds: [] } })],
  ['POST /vehicles/bulk', forPaidUsers(200), ({ draft }) => ({ body: { action: 'save', rows: [{ id: draft.id, type: 'truck' }] } })],
  ...['preview_price_change', 'change_price', 'archive', 'publish', 'delete'].map(buildBulkCase),
  ['DELETE /vehicles/:id', forOwners(204)],
  ['POST /auth/sign-out', forUsers(204)],
  ['DELETE /me', forUsers(204)],
];

async function createFixture(name: string, plan?: 'annual') {
  const owner = await signInUser(testApp, { name, plan });
  const userId = owner.user.id;
  const draft = await createCompleteDraft(owner, { ...PRIVATE_FIELDS, brand: DRAFT_BRAND });
  const ad = await publishAd(owner, {
    ...PRIVATE_FIELDS,
    fipeCode: '001494-0',
    acquiredAt: '2026-01-01',
  });
  await owner.put(`/favorites/${ad.id}`);
  const [alertId, importId] = [randomUUID(), randomUUID()];
  await database
    .insert(alerts)
    .values({ id: alertId, userId, vehicleId: ad.id, kind: 'idle', createdAt: NOW });
  const emptyNames = 'type brand model version modelYear km colour fuel sourceUrl fipeCode'.split(
    ' ',
  );
  const item = {
    ...Object.fromEntries(emptyNames.map((name) => [name, null])),
    title: 'Fusca',
    description: '',
    id: importId,
    askingPriceCentavos: 100,
    sourceKey: 'item-1',
    photoUrls: [],
    suggestions: [],
  };
  await database.insert(importJobs).values({
    id: importId,
    userId,
    url: 'https://loja.example/estoque',
    state: 'done',
    items: [item],
    createdAt: NOW,
    lastUsedAt: NOW,
  });
  return { owner, draft, ad, alertId, importId };
}

/** A path parameter defaults to the fixture's draft or its photo. */
async function sendRequest(client, [route, , buildRequest]: Case, fixture: Fixture) {
  const [method, pattern] = route.split(' ');
  const [photo] = fixture.draft.photos;
  const parameters = { id: fixture.draft.id, photoId: photo.id, storageKey: photo.storageKey };
  const { url = pattern.replace(/:(\w+)/g, (_, name) => parameters[name]), body } =
    buildRequest?.(fixture) ?? {};
  return client[method.toLowerCase()](url, await body);
}

function readOwnerState({ owner, draft, ad, importId }: Fixture) {
  const urls = ['/me', '/me/vehicles', '/favorites', '/alerts', '/alert-settings'];
  urls.push(`/vehicles/${draft.id}`, `/vehicles/${ad.id}`, `/imports/${importId}`);
  return Promise.all(urls.map((url) => readBody(owner.get(url))));
}

/** Runs every case, each in a session of its own, and returns the response bodies. */
async function runCases(callerName: string, fixture: Fixture, createClient) {
  const bodies = [];
  for (const testCase of CASES) {
    const response = await sendRequest(await createClient(), testCase, fixture);
    expect
      .soft(response.statusCode, `${testCase[0]}: ${response.body.slice(0, 200)}`)
      .toBe(testCase[1][callerName]);
    bodies.push(response.body);
  }
  return bodies.join('\n');
}

async function createSession(name: string) {
  const { token } = await readBody(testApp.guest.post('/auth/google', { idToken: `dev:${name}` }));
  return createApiClient(testApp, token);
}

const SECRETS = [...Object.values(PRIVATE_FIELDS).map(String), DRAFT_BRAND, '?access='];

it('has a case for every route', () => {
  expect(new Set(CASES.map(([route]) => route.split('?')[0]))).toEqual(registeredRoutes);
});

describe('every route', () => {
  it.each([
    ['freeOwner', undefined],
    ['paidOwner', 'annual'],
  ] as const)('answers %s as listed', async (callerName, plan) => {
    const fixture = await createFixture(callerName, plan);
    const bodies = await runCases(callerName, fixture, () => createSession(callerName));
    expect(SECRETS.filter((secret) => bodies.includes(secret))).toEqual(SECRETS);
  });

  it.each(['guest', 'revokedUser', 'otherUser'])(
    "answers %s as listed, and neither reveals nor changes the owner's data",
    async (callerName) => {
      const fixture = await createFixture(randomUUID(), 'annual');
      // The plan lets this user past every 402, so that only ownership can refuse them.
      const stranger = await signInUser(testApp, { name: callerName, plan: 'annual' });
      await database.insert(alerts).values({
        userId: stranger.user.id,
        vehicleId: fixture.ad.id,
        kind: 'opportunity',
        createdAt: NOW,
      });
      await stranger.post('/auth/sign-out');
      const clientFactories = {
        guest: () => testApp.guest,
        revokedUser: () => stranger,
        otherUser: () => createSession(callerName),
      };
      const initialState = await readOwnerState(fixture);
      const bodies = await runCases(callerName, fixture, clientFactories[callerName]);
      expect(SECRETS.filter((secret) => bodies.includes(secret))).toEqual([]);
      expect(await readOwnerState(fixture)).toEqual(initialState);
    },
  );
});
