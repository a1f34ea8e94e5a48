import { signInUser } from '@tabelou/dev/testing/api-client';
import { startSeaweedFs } from '@tabelou/dev/testing/seaweedfs';
import { createSellingApp, publishAd } from '@tabelou/dev/testing/selling-app';
import { createCertificateAuthority, issueCertificate } from '@tabelou/dev/tls/certificates';
import sharp from 'sharp';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createPhotoStorage } from '../photo-storage';

const authority = await createCertificateAuthority();
const certificate = await issueCertificate(authority, { hosts: ['127.0.0.1'] });
const { s3, listFileNames, close } = await startSeaweedFs({ ...certificate, ca: authority.cert });
afterAll(close);

it("stores, serves and deletes an account's photos", async () => {
  const testApp = await createSellingApp({ photoStorage: createPhotoStorage({ s3 }) });
  onTestFinished(() => testApp.close());
  const seller = await signInUser(testApp);
  const [photo] = (await publishAd(seller)).photos;
  expect(await listFileNames()).toEqual(Array(2).fill(expect.stringContaining(photo.storageKey)));
  for (const url of [photo.url, photo.thumbnailUrl]) {
    const { rawPayload } = await testApp.guest.get(url);
    expect(await sharp(rawPayload).metadata()).toMatchObject({ format: 'jpeg', width: 80 });
  }
  await seller.delete('/me');
  expect(await listFileNames()).toEqual([]);
});

it('deletes a missing file without an error', async () => {
  await expect(createPhotoStorage({ s3 }).deleteFile('00/missing.jpg')).resolves.toBeUndefined();
});

it('stores nothing over cleartext, with an untrusted certificate or with a wrong secret', async () => {
  const writeWith = async (overrides) =>
    createPhotoStorage({ s3: { ...s3, ...overrides } }).writeFile('a.jpg', Buffer.from('a'));
  await expect(writeWith({ endpoint: s3.endpoint.replace('https', 'http') })).rejects.toThrow(
    'https://',
  );
  await expect(writeWith({ ca: (await createCertificateAuthority()).cert })).rejects.toThrow(
    /certificate/,
  );
  await expect(writeWith({ secretAccessKey: 'wrong' })).rejects.toThrow(/signature/i);
  expect(await listFileNames()).toEqual([]);
});
