import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES } from '@tabelou/contract';
import { readBody, signInUser, type UserClient } from '@tabelou/dev/testing/api-client';
import {
  createImage,
  createSellingApp,
  publishAd,
  uploadPhoto,
} from '@tabelou/dev/testing/selling-app';
import { addHours } from 'date-fns';
import { pino } from 'pino';
import sharp from 'sharp';
import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { deletePhotoFilesJob } from '../../jobs/delete-photo-files';

const testApp = await createSellingApp({ logger: pino({ enabled: false }) });
const { context, guest, listPhotoFiles } = testApp;
const { writeFile } = context.photoStorage;
let seller: UserClient;
let draftId: string;
beforeEach(async () => {
  seller = await signInUser(testApp);
  draftId = (await seller.post('/vehicles', { type: 'car' })).json().id;
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => testApp.close());

function addPhoto(options?) {
  return readBody(uploadPhoto(seller, draftId, options));
}

function readDraft() {
  return readBody(seller.get(`/vehicles/${draftId}`));
}

/** A small JPEG whose frame header declares 30,000 x 30,000 pixels. */
async function createPixelBomb() {
  const bytes = await createImage().jpeg().toBuffer();
  const frameOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(30_000, frameOffset + 5);
  bytes.writeUInt16BE(30_000, frameOffset + 7);
  return bytes;
}

describe('upload', () => {
  it('stores an upright, resized photo and thumbnail without GPS data', async () => {
    const bytes = await createImage(2400, 1800)
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '23/1 33/1 0/1', GPSMapDatum: 'WGS-84' },
      })
      .jpeg()
      .toBuffer();
    expect(bytes.includes('WGS-84')).toBe(true);
    const photo = await addPhoto({ bytes });
    expect(photo).toMatchObject({ order: 0, width: 1200, height: 1600 });
    for (const [url, width, height] of [
      [photo.url, 1200, 1600],
      [photo.thumbnailUrl, 540, 720],
    ]) {
      const { rawPayload } = await guest.get(url);
      const metadata = await sharp(rawPayload).metadata();
      expect(metadata).toMatchObject({ format: 'jpeg', width, height });
      expect([metadata.exif, metadata.xmp]).toEqual([undefined, undefined]);
      expect(rawPayload.includes('WGS-84')).toBe(false);
    }
  });

  it.each(['png', 'webp', 'avif'] as const)('accepts %s', async (format) => {
    const bytes = await createImage().toFormat(format).toBuffer();
    expect(await addPhoto({ bytes })).toMatchObject({ width: 80, height: 60 });
  });

  it.each([
    ['text', () => Buffer.from('%PDF-1.7'), 400, /not a complete/],
    ['an empty file', () => Buffer.alloc(0), 400, /not a complete/],
    [
      'SVG',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      400,
      /not a complete/,
    ],
    [
      'a truncated JPEG',
      async () => (await createImage(1600, 1200).jpeg().toBuffer()).subarray(0, 3000),
      400,
      /not a complete/,
    ],
    ['a pixel bomb', createPixelBomb, 400, /30000 x 30000 pixels/],
    ['one byte too many', () => Buffer.alloc(MAX_PHOTO_BYTES + 1), 413, /photo exceeds/],
  ])('refuses %s and keeps the draft whole', async (_name, createBytes, statusCode, message) => {
    await addPhoto();
    const [draft, files] = [await readDraft(), await listPhotoFiles()];
    const response = await uploadPhoto(seller, draftId, { bytes: await createBytes() });
    expect(response.statusCode).toBe(statusCode);
    expect(response.json().message).toMatch(message);
    expect([await readDraft(), await listPhotoFiles()]).toEqual([draft, files]);
  });

  it.each([
    ['application/json', '{}', 415],
    ['multipart/form-data', 'no boundary', 400],
    ['multipart/form-data; boundary=b', '--b--\r\n', 400],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nx\r\n--b--\r\n',
      400,
    ],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nx',
      400,
    ],
  ])('refuses the %s body %j', async (contentType, payload, statusCode) => {
    const response = await testApp.app.inject({
      method: 'POST',
      url: `/vehicles/${draftId}/photos`,
      headers: { authorization: `Bearer ${seller.token}`, 'content-type': contentType },
      payload,
    });
    expect(response.statusCode).toBe(statusCode);
    expect(response.json().message).toContain('photo');
  });

  it('stores one photo for concurrent and later retries', async () => {
    const fileCount = (await listPhotoFiles()).length;
    const photoId = randomUUID();
    const [photo, ...retries] = await Promise.all([1, 2, 3].map(() => addPhoto({ photoId })));
    expect([...retries, await addPhoto({ photoId })]).toEqual([photo, photo, photo]);
    expect((await readDraft()).photos).toEqual([photo]);
    expect(await listPhotoFiles()).toHaveLength(fileCount + 2);
  });

  it('holds the limit of 20 under concurrent uploads, and still answers a retry', async () => {
    const fileCount = (await listPhotoFiles()).length;
    const responses = await Promise.all(
      Array.from({ length: 23 }, () => uploadPhoto(seller, draftId)),
    );
    const errorCodes = responses.flatMap((response) => response.json().code ?? []);
    expect(errorCodes).toEqual(Array(3).fill('photo_limit_reached'));
    const { photos } = await readDraft();
    expect(photos.map((photo) => photo.order)).toEqual([...Array(20).keys()]);
    expect(await addPhoto({ photoId: photos[19].id })).toEqual(photos[19]);
    expect(await listPhotoFiles()).toHaveLength(fileCount + 40);
  });
});

describe('order and removal', () => {
  it('sets the order and the cover, and removes the photos not listed', async () => {
    const [first, second, third] = [await addPhoto(), await addPhoto(), await addPhoto()];
    const response = await seller.put(`/vehicles/${draftId}/photos`, {
      photoIds: [third.id, first.id],
    });
    expect(response.json()).toMatchObject({
      thumbnailUrl: third.thumbnailUrl,
      photos: [
        { id: third.id, order: 0 },
        { id: first.id, order: 1 },
      ],
    });
    expect(await listPhotoFiles(second.storageKey)).toEqual([]);

    expect((await seller.delete(`/vehicles/${draftId}/photos/${third.id}`)).statusCode).toBe(204);
    expect(await readDraft()).toMatchObject({ thumbnailUrl: first.thumbnailUrl, photos: [first] });
    await seller.put(`/vehicles/${draftId}/photos`, { photoIds: [] });
    expect(await readDraft()).toMatchObject({ thumbnailUrl: null, photos: [] });
  });

  it('changes nothing when an id is unknown or repeated', async () => {
    const photos = [await addPhoto(), await addPhoto()];
    for (const extraId of [randomUUID(), photos[1].id]) {
      const response = await seller.put(`/vehicles/${draftId}/photos`, {
        photoIds: [photos[1].id, extraId],
      });
      expect(response.json().fields).toEqual({ photoIds: 'invalid' });
    }
    expect((await readDraft()).photos).toEqual(photos);
  });

  it("keeps an active ad's last photo, also under concurrent removals", async () => {
    const ad = await publishAd(seller);
    const url = `/vehicles/${ad.id}/photos`;
    const photos = [...ad.photos, await readBody(uploadPhoto(seller, ad.id))];
    const responses = await Promise.all(photos.map(({ id }) => seller.delete(`${url}/${id}`)));
    expect(responses.map((response) => response.statusCode).sort()).toEqual([204, 400]);
    expect((await seller.put(url, { photoIds: [] })).json().fields).toEqual({ photos: 'required' });
    expect((await guest.get(`/vehicles/${ad.id}`)).json().photos).toHaveLength(1);
  });
});

describe('download', () => {
  it("opens an unpublished photo only with its own vehicle's access parameter", async () => {
    const { search: otherQuery } = new URL((await addPhoto()).url);
    const ad = await publishAd(seller);
    const bareUrls = [ad.photos[0].url, ad.thumbnailUrl];
    for (const url of bareUrls) {
      expect(url).not.toContain('?');
      expect((await guest.get(url)).headers).toMatchObject({
        'content-type': 'image/jpeg',
        'cache-control': 'public, max-age=86400, immutable',
      });
    }
    const archived = (await seller.patch(`/vehicles/${ad.id}`, { status: 'archived' })).json();
    for (const url of bareUrls.flatMap((bareUrl) => [
      bareUrl,
      `${bareUrl}?access=`,
      bareUrl + otherQuery,
    ])) {
      expect((await guest.get(url)).statusCode).toBe(404);
    }
    for (const url of [archived.photos[0].url, archived.thumbnailUrl]) {
      expect((await guest.get(url)).headers['cache-control']).toMatch(/^private, max-age/);
    }
  });
});

describe('orphaned files', () => {
  it('deletes the files of an upload that stopped halfway, but not while it could be running', async () => {
    const files = await listPhotoFiles();
    vi.spyOn(context.photoStorage, 'writeFile')
      .mockImplementationOnce(writeFile)
      .mockRejectedValueOnce(new Error('ENOSPC'));
    expect((await uploadPhoto(seller, draftId)).statusCode).toBe(503);
    expect((await readDraft()).photos).toEqual([]);
    expect(await deletePhotoFilesJob.run(context, {})).toEqual({ deletedPhotoCount: 0 });
    expect(await listPhotoFiles()).toHaveLength(files.length + 1);
    vi.spyOn(context, 'getNow').mockReturnValue(addHours(new Date(), 2));
    expect(await deletePhotoFilesJob.run(context, {})).toEqual({ deletedPhotoCount: 1 });
    expect(await listPhotoFiles()).toEqual(files);
  });

  it('deletes the files of an upload whose account is deleted meanwhile', async () => {
    const files = await listPhotoFiles();
    vi.spyOn(context.photoStorage, 'writeFile').mockImplementationOnce(async (fileName, bytes) => {
      await seller.delete('/me');
      await writeFile(fileName, bytes);
    });
    expect((await uploadPhoto(seller, draftId)).statusCode).toBe(401);
    expect(await listPhotoFiles()).toEqual(files);
  });

  it('queues the job when the store fails during a deletion', async () => {
    const photo = await addPhoto();
    vi.spyOn(context.photoStorage, 'deleteFile').mockRejectedValueOnce(new Error('ECONNRESET'));
    expect((await seller.delete(`/vehicles/${draftId}`)).statusCode).toBe(204);
    expect((await guest.get(photo.url)).statusCode).toBe(404);
    const { rows } = await context.database.$client.query(
      'select task_identifier from graphile_worker.jobs',
    );
    expect(rows).toContainEqual({ task_identifier: deletePhotoFilesJob.name });
    expect(await listPhotoFiles(photo.storageKey)).toHaveLength(2);
    await deletePhotoFilesJob.run(context, {});
    expect(await listPhotoFiles(photo.storageKey)).toEqual([]);
  });
});
