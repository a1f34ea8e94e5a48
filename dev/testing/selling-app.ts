import { mkdtemp, readdir, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { CreateVehicleRequest, OwnVehicle } from '@tabelou/contract';
import { createPhotoStorage } from '@tabelou/server/adapters/photos/photo-storage';
import type { ServiceContext } from '@tabelou/server/services/context';
import type { LightMyRequestResponse } from 'fastify';
import sharp, { type Sharp } from 'sharp';
import { devIdTokenVerifier } from '../stand-ins/id-token-verifier';
import { devReceiptVerifier } from '../stand-ins/receipt-verifier';
import { createApiClient, readBody, type ApiClient } from './api-client';
import { createTestApp, type TestApp } from './test-app';

export interface SellingApp extends TestApp {
  guest: ApiClient;
  /** Lists the stored files whose names contain `storageKey`, or all of them. */
  listPhotoFiles(storageKey?: string): Promise<string[]>;
}

/** The API with test logins, fake receipts and photos in a temporary directory. */
export async function createSellingApp(
  overrides: Partial<ServiceContext> = {},
): Promise<SellingApp> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'tabelou-photos-'));
  const testApp = await createTestApp({
    idTokenVerifier: devIdTokenVerifier,
    receiptVerifier: devReceiptVerifier,
    photoStorage: createPhotoStorage({ directory }),
    ...overrides,
  });
  return {
    ...testApp,
    guest: createApiClient(testApp),
    async listPhotoFiles(storageKey = '') {
      const names = await readdir(directory, { recursive: true });
      return names.filter((name) => name.endsWith('.jpg') && name.includes(storageKey)).sort();
    },
    async close() {
      await testApp.close();
      await rm(directory, { recursive: true });
    },
  };
}

export function createImage(width = 80, height = 60): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'steelblue' } });
}

export async function createPhotoForm(bytes?: Uint8Array): Promise<FormData> {
  const form = new FormData();
  const content = new Uint8Array(bytes ?? (await createImage().jpeg().toBuffer()));
  form.set('photo', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export async function uploadPhoto(
  client: ApiClient,
  vehicleId: string,
  { bytes, photoId }: { bytes?: Uint8Array; photoId?: string } = {},
): Promise<LightMyRequestResponse> {
  const query = photoId ? `?photoId=${photoId}` : '';
  return client.post(`/vehicles/${vehicleId}/photos${query}`, await createPhotoForm(bytes));
}

/** Creates a draft that has everything publishing needs, one photo included. */
export async function createCompleteDraft(
  client: ApiClient,
  fields: Partial<CreateVehicleRequest> = {},
): Promise<OwnVehicle> {
  const defaults = {
    type: 'car',
    brand: 'Fiat',
    model: 'Argo',
    modelYear: 2020,
    km: 50_000,
    askingPrice: 90_000,
  };
  const { id } = await readBody<OwnVehicle>(client.post('/vehicles', { ...defaults, ...fields }));
  await readBody(uploadPhoto(client, id));
  return readBody(client.get(`/vehicles/${id}`));
}

export async function publishAd(
  client: ApiClient,
  fields: Partial<CreateVehicleRequest> = {},
): Promise<OwnVehicle> {
  const { id } = await createCompleteDraft(client, fields);
  return readBody(client.patch(`/vehicles/${id}`, { status: 'active' }));
}
