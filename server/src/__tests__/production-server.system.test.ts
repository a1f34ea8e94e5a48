import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { startFipeProvider } from '@tabelou/dev/fipe-provider/server';
import { devIdTokenVerifier } from '@tabelou/dev/stand-ins/id-token-verifier';
import { signInUser } from '@tabelou/dev/testing/api-client';
import { sendApiRequest } from '@tabelou/dev/testing/https-request';
import {
  buildProductionServer,
  getLoopbackSettings,
  runEntryPoint,
  startProductionServer,
} from '@tabelou/dev/testing/production-server';
import { createTemporaryDirectory } from '@tabelou/dev/testing/temporary-directory';
import { createTestApp } from '@tabelou/dev/testing/test-app';
import { createTestDatabase } from '@tabelou/dev/testing/test-database';
import { createCertificateAuthority, issueCertificate } from '@tabelou/dev/tls/certificates';
import { ensureDevCertificate, writeCertificate } from '@tabelou/dev/tls/dev-certificate';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import which from 'which';

buildProductionServer();
const directory = createTemporaryDirectory();
const certificate = await ensureDevCertificate(directory);
const fipeProvider = await startFipeProvider({ port: 0, certificate, tables: [] });
afterAll(fipeProvider.close);
const testApp = await createTestApp({ idTokenVerifier: devIdTokenVerifier });
afterAll(testApp.close);

const { ca } = certificate;
const settings = {
  ...getLoopbackSettings(certificate, fipeProvider),
  DATABASE_URL: testApp.databaseUrl,
  PUBLIC_URL: 'https://localhost',
  PHOTO_DIRECTORY: directory,
};

async function startInstance(overrides = {}) {
  const instance = await startProductionServer({ ...settings, ...overrides });
  onTestFinished(() => instance.stop());
  return instance;
}

it.each(['ec', 'rsa'])(
  'has no testssl.sh finding of LOW or above with an %s key',
  async (keyType) => {
    const testssl = which.sync('testssl.sh', { nothrow: true }) ?? which.sync('testssl');
    const [caFile, certFile, keyFile, reportFile] = [
      'ca.pem',
      'cert.pem',
      'key.pem',
      'report.json',
    ].map((name) => path.join(directory, `${keyType}-${name}`));
    const authority = await writeCertificate(
      { certFile: caFile, keyFile },
      await createCertificateAuthority(),
    );
    await writeCertificate(
      { certFile, keyFile },
      await issueCertificate(authority, { hosts: ['localhost'], keyType }),
    );
    const { url } = await startInstance({ TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile });

    const checks = ['--protocols', '--std', '--server-preference', '--fs', '--headers'];
    const localOptions = ['--nodns', 'none', '--ip', '127.0.0.1', '--add-ca', caFile];
    const args = [...checks, ...localOptions, '--warnings', 'batch', '--jsonfile', reportFile];
    await once(
      spawn(testssl, [...args, `localhost:${new URL(url).port}`], { stdio: 'ignore' }),
      'exit',
    );

    const findings = JSON.parse(readFileSync(reportFile, 'utf8'));
    expect(findings.filter(({ severity }) => !['OK', 'INFO'].includes(severity))).toEqual([]);
    expect(Object.fromEntries(findings.map(({ id, finding }) => [id, finding]))).toMatchObject({
      TLS1: 'not offered',
      TLS1_1: 'not offered',
      TLS1_2: 'offered',
      TLS1_3: expect.stringMatching(/^offered/),
      HSTS_time: expect.stringContaining('730 days'),
    });
  },
);

it('migrates an empty database once when three instances start together', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const instances = await Promise.all(
    [1, 2, 3].map(() => startInstance({ DATABASE_URL: database.url })),
  );
  for (const { url } of instances) {
    expect(await sendApiRequest(`${url}/vehicles`, { ca })).toMatchObject({
      status: 200,
      body: { items: [] },
    });
  }
});

it('accepts neither a test login nor a fake receipt', async () => {
  const { url } = await startInstance({ GOOGLE_CLIENT_IDS: 'client-id' });
  const { token } = await signInUser(testApp);
  const post = (route, payload) =>
    sendApiRequest(url + route, { ca, method: 'POST', token, payload });
  expect((await post('/auth/google', { idToken: 'dev:ana' })).status).toBe(401);
  const receipt = `fake-receipt:annual:${Date.now()}:${crypto.randomUUID()}`;
  expect((await post('/plan/receipt', { receipt })).body.code).toBe('invalid_receipt');
});

it.each([
  ['TLS_CERT_FILE', ''],
  ['TLS_KEY_FILE', path.join(directory, 'ca-key.pem')],
  ['PUBLIC_URL', 'http://localhost'],
  ['PORT', 'https'],
  ['DATABASE_URL', testApp.databaseUrl.replace('tabelou_test', 'tabelou_missing')],
  ['PHOTO_DIRECTORY', path.join(certificate.caFile, 'photos')],
])('stops with one line that names an unusable %s', async (name, value) => {
  expect(await runEntryPoint('dist/main.js', [], { ...settings, [name]: value })).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(new RegExp(`^.*${name}.*\n$`)),
  });
});
