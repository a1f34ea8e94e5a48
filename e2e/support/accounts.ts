import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import { buildFipeCode } from '@tabelou/contract';
import { SAO_PAULO_CITY_ID } from '@tabelou/dev/testing/insert-rows';
import { grantPlan } from '@tabelou/server/services/plans/subscriptions';
import axios from 'axios';
import sharp from 'sharp';

/** A 2020 flex car worth R$ 100,000. */
export const TEST_VERSION = {
  fipeCode: buildFipeCode('025300'),
  brandName: 'Renault',
  versionName: 'CAPTUR Zen 1.6 16V Flex 5p Aut.',
};

export async function createPhotoFile(background = 'steelblue') {
  const image = sharp({ create: { width: 800, height: 600, channels: 3, background } });
  return {
    name: `${background}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await image.jpeg().toBuffer(),
  };
}

/** Signs in over HTTPS as the app does. The same `name` is the same account. */
export async function createSession(stack, name) {
  const api = axios.create({
    baseURL: stack.apiUrl,
    proxy: false,
    httpsAgent: new Agent({ ca: stack.certificate.ca }),
  });
  api.interceptors.response.use((response) => response.data);
  const { token, user } = await api.post('/auth/google', { idToken: `dev:${name}` });
  api.defaults.headers.authorization = `Bearer ${token}`;
  return { api, token, user };
}

export async function createAccount(stack, { name = randomUUID(), plan, ...profile } = {}) {
  const session = await createSession(stack, name);
  if (plan) await grantPlan(stack.context, session.user.id, plan);
  const defaults = {
    displayName: 'Ana Souza',
    role: 'seller',
    cityId: SAO_PAULO_CITY_ID,
    contactPhone: '(11) 90000-0001',
  };
  return { ...session, user: await session.api.patch('/me', { ...defaults, ...profile }) };
}

/** Creates a vehicle of `TEST_VERSION` with one photo. The default is an active ad at R$ 90,000. */
export async function createVehicle({ api }, { status = 'active', ...fields } = {}) {
  const defaults = {
    type: 'car',
    fipeCode: TEST_VERSION.fipeCode,
    modelYear: 2020,
    km: 45_000,
    askingPrice: 90_000,
  };
  const { id } = await api.post('/vehicles', { ...defaults, ...fields });
  await api.postForm(`/vehicles/${id}/photos`, { photo: (await createPhotoFile()).buffer });
  return api.patch(`/vehicles/${id}`, { status });
}

export async function listVehicles({ api }) {
  return (await api.get('/me/vehicles')).items;
}

/** Opens the app as a device on which the account signed in earlier. */
export async function openAs(page, { token, user }, url = '/') {
  await page.goto('/metadata.json');
  await page.evaluate((entries) => Object.assign(localStorage, entries), {
    'session-token': token,
    profile: JSON.stringify({ state: { user }, version: 1 }),
  });
  await page.goto(url);
}
