import { randomUUID } from 'node:crypto';
import { devIdTokenVerifier } from '@tabelou/dev/stand-ins/id-token-verifier';
import { createApiClient, signInUser } from '@tabelou/dev/testing/api-client';
import { createTestApp } from '@tabelou/dev/testing/test-app';
import { afterAll, expect, it } from 'vitest';
import { updateUser } from '../../services/accounts/users';

const testApp = await createTestApp({ idTokenVerifier: devIdTokenVerifier });
afterAll(testApp.close);

const guest = createApiClient(testApp);
const freeSeller = await signInUser(testApp);
const lapsedDealer = await signInUser(testApp, { plan: 'monthly' });
await updateUser(testApp.context.database, lapsedDealer.user.id, { planExpiresAt: new Date() });

it.each([
  ['get', '/dashboard'],
  ['get', '/reports'],
  ['get', '/reports?from=malformed'],
  ['get', '/alerts'],
  ['patch', '/alerts/:id'],
  ['get', '/alert-settings'],
  ['put', '/alert-settings'],
])('requires a paid plan for %s %s', async (method, route) => {
  const url = route.replace(':id', randomUUID());
  expect((await guest[method](url)).statusCode).toBe(401);
  for (const client of [freeSeller, lapsedDealer]) {
    const response = await client[method](url);
    expect([response.statusCode, response.json().code]).toEqual([402, 'plan_required']);
  }
});
