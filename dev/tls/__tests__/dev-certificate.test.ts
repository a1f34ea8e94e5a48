import { X509Certificate } from 'node:crypto';
import { statSync } from 'node:fs';
import os from 'node:os';
import { loadServerCertificate } from '@tabelou/server/core/server-certificate';
import { addDays } from 'date-fns';
import { afterEach, expect, it, vi } from 'vitest';
import { createTemporaryDirectory } from '../../testing/temporary-directory';
import { ensureDevCertificate } from '../dev-certificate';

const directory = createTemporaryDirectory();
afterEach(() => vi.restoreAllMocks().useRealTimers());

it('creates a servable certificate with a private key file, and reuses it', async () => {
  const certificate = await ensureDevCertificate(directory);
  expect(loadServerCertificate(certificate, '[::1]').tlsOptions.cert).toBe(certificate.cert);
  expect(statSync(certificate.keyFile).mode & 0o077).toBe(0);
  expect(await ensureDevCertificate(directory)).toEqual(certificate);
});

it('covers a new LAN address and extra hosts under the same CA', async () => {
  const { ca } = await ensureDevCertificate(directory);
  vi.spyOn(os, 'networkInterfaces').mockReturnValue({
    wlan0: [{ address: '192.0.2.7', family: 'IPv4', internal: false }],
  });
  const renewal = await ensureDevCertificate(directory, ['laptop.test']);
  expect(renewal.ca).toBe(ca);
  expect(new X509Certificate(renewal.cert).subjectAltName).toMatch(
    /localhost.*192\.0\.2\.7.*laptop\.test/,
  );
});

it('renews a certificate that is about to expire', async () => {
  const certificate = await ensureDevCertificate(directory);
  vi.setSystemTime(addDays(new Date(), 70));
  const renewal = await ensureDevCertificate(directory);
  expect(renewal.ca).toBe(certificate.ca);
  expect(renewal.spkiHash).not.toBe(certificate.spkiHash);
});
