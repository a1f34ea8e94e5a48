import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import https from 'node:https';
import net from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import tls from 'node:tls';
import { randomUUID } from 'node:crypto';
import { sendApiRequest } from '@tabelou/dev/testing/https-request';
import { createRecordingLogger } from '@tabelou/dev/testing/recording-logger';
import { createTemporaryDirectory } from '@tabelou/dev/testing/temporary-directory';
import { createTestContext } from '@tabelou/dev/testing/test-context';
import {
  createCertificateAuthority,
  getSpkiHash,
  issueCertificate,
} from '@tabelou/dev/tls/certificates';
import { writeCertificate } from '@tabelou/dev/tls/dev-certificate';
import { addDays, subDays } from 'date-fns';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { SECURITY_HEADERS } from '../middleware/security-headers';
import { startServer } from '../server';

const POLLING = { timeout: 30_000 };
const host = '127.0.0.1';
const directory = createTemporaryDirectory();
const authority = await createCertificateAuthority();
const ca = authority.cert;
const { context, close } = await createTestContext({ publicUrl: `https://${host}` });
afterAll(close);

const createCertificate = (options = {}) =>
  issueCertificate(authority, { hosts: [host], ...options });
const rsaCertificate = await createCertificate({ keyType: 'rsa' });

async function startTestServer({
  changeFiles = () => {},
  port = 0,
  http = {},
  onFinished = onTestFinished,
} = {}) {
  const prefix = path.join(directory, randomUUID());
  const files = { certFile: `${prefix}.pem`, keyFile: `${prefix}-key.pem` };
  await writeCertificate(files, rsaCertificate);
  await changeFiles(files);
  const { logger, readLog } = createRecordingLogger();
  const server = await startServer({
    context: { ...context, logger },
    host,
    port,
    certificateFiles: files,
    http,
    jobs: [],
  });
  onFinished(() => server.close());
  return { ...server, files, readLog, url: `https://${host}:${server.port}` };
}

async function performHandshake(port, options = {}) {
  const socket = tls.connect({ host, port, ca, ...options });
  await once(socket, 'secureConnect');
  const spkiHash = getSpkiHash(socket.getPeerX509Certificate().toString());
  const result = { protocol: socket.getProtocol(), cipher: socket.getCipher().name, spkiHash };
  socket.destroy();
  return result;
}

const WEAK_CLIENTS = [
  ['TLS 1.0', { minVersion: 'TLSv1', maxVersion: 'TLSv1', ciphers: 'ALL@SECLEVEL=0' }],
  ['TLS 1.1', { minVersion: 'TLSv1.1', maxVersion: 'TLSv1.1', ciphers: 'ALL@SECLEVEL=0' }],
  ['CBC suites', { maxVersion: 'TLSv1.2', ciphers: 'ECDHE+CBC' }],
  ['static RSA suites', { maxVersion: 'TLSv1.2', ciphers: 'kRSA+AESGCM' }],
];

describe('protocols', () => {
  it.each(['TLSv1.2', 'TLSv1.3'])('accepts %s with an AEAD suite', async (protocol) => {
    const { port } = await startTestServer();
    expect(await performHandshake(port, { maxVersion: protocol })).toMatchObject({
      protocol,
      cipher: expect.stringMatching(/GCM|CHACHA20/),
    });
  });

  it.each(WEAK_CLIENTS)('refuses %s, which a permissive server accepts', async (_name, options) => {
    const permissiveServer = tls.createServer({ ...rsaCertificate, ...options });
    onTestFinished(() => void permissiveServer.close());
    await once(permissiveServer.listen(0, host), 'listening');
    expect((await performHandshake(permissiveServer.address().port, options)).protocol).toBe(
      options.maxVersion,
    );
    const { port } = await startTestServer();
    await expect(performHandshake(port, options)).rejects.toThrow(
      /alert (protocol version|handshake failure)/,
    );
  });

  it('answers plain HTTP with no response and no redirect', async () => {
    const socket = net.connect((await startTestServer()).port, host);
    socket.write('GET /health/live HTTP/1.1\r\nHost: localhost\r\n\r\n');
    expect(await text(socket).catch((error) => error.code)).toMatch(/^(ECONNRESET)?$/);
  });

  it.each([
    ['a malformed request', 'NOT HTTP', 400],
    ['a request without Host', 'GET /health/live HTTP/1.1', 200],
    ['an unknown expectation', 'GET / HTTP/1.1\r\nHost: a\r\nExpect: b', 417],
    ['oversized headers', `GET / HTTP/1.1\r\nHost: ${'a'.repeat(17_000)}`, 431],
  ])('sends the security headers for %s', async (_name, head, status) => {
    const socket = tls.connect({ host, port: (await startTestServer()).port, ca });
    socket.write(`${head}\r\nConnection: close\r\n\r\n`);
    const response = await text(socket);
    expect(response).toContain(`HTTP/1.1 ${status}`);
    for (const entry of Object.entries(SECURITY_HEADERS))
      expect(response).toContain(entry.join(': '));
  });
});

const replaceCertificate = (options) => async (files) =>
  writeCertificate(files, await createCertificate(options));

describe.each([
  ['missing', (files) => rmSync(files.certFile), /TLS_CERT_FILE: cannot read .*ENOENT/],
  ['missing its key', (files) => rmSync(files.keyFile), /TLS_KEY_FILE: cannot read .*ENOENT/],
  [
    'truncated',
    (files) => writeFileSync(files.certFile, ca.slice(0, 200)),
    /TLS_CERT_FILE: cannot read/,
  ],
  [
    'followed by a truncated chain',
    (files) => writeFileSync(files.certFile, rsaCertificate.cert + ca.slice(0, 200)),
    /rejects the chain/,
  ],
  [
    'expired',
    replaceCertificate({ notAfter: subDays(new Date(), 1) }),
    /TLS_CERT_FILE: .* expired at/,
  ],
  ['not yet valid', replaceCertificate({ notBefore: addDays(new Date(), 1) }), /not valid before/],
  ['for another host', replaceCertificate({ hosts: ['other.test'] }), /does not name 127.0.0.1/],
  [
    'for another key',
    (files) => writeFileSync(files.keyFile, authority.key),
    /TLS_KEY_FILE: .* does not match/,
  ],
])('a certificate that is %s', { concurrent: true }, (_name, changeFiles, reason) => {
  it('stops the start', async ({ expect, onTestFinished: onFinished }) => {
    await expect(startTestServer({ changeFiles, onFinished })).rejects.toThrow(reason);
  });

  it('is logged and not served as a renewal', async ({ expect, onTestFinished: onFinished }) => {
    const { port, files, readLog } = await startTestServer({ onFinished });
    await changeFiles(files);
    await expect.poll(readLog, POLLING).toMatch(reason);
    expect((await performHandshake(port)).spkiHash).toBe(getSpkiHash(rsaCertificate.cert));
  });
});

it('loses no request and keeps its TLS policy when the certificate is renewed under load', async () => {
  const { url, port, files } = await startTestServer();
  const outcomes = [];
  let isLoading = true;
  const agents = [false, false, new https.Agent({ keepAlive: true }), new https.Agent()];
  const load = agents.map(async (agent) => {
    while (isLoading) {
      outcomes.push(
        await sendApiRequest(`${url}/health/ready`, { ca, agent }).then(
          ({ status }) => status,
          String,
        ),
      );
    }
  });
  try {
    for (const keyType of ['ec', 'rsa']) {
      const { cert } = await replaceCertificate({ keyType })(files);
      await expect
        .poll(() => performHandshake(port), POLLING)
        .toMatchObject({ spkiHash: getSpkiHash(cert) });
      const requestCount = outcomes.length;
      await expect.poll(() => outcomes.length, POLLING).toBeGreaterThan(requestCount + 50);
    }
  } finally {
    isLoading = false;
    await Promise.all(load);
  }
  expect(new Set(outcomes)).toEqual(new Set([200]));
  for (const [, options] of WEAK_CLIENTS)
    await expect(performHandshake(port, options)).rejects.toThrow('alert');
});

it('finishes a running request on close, and ends new and unused connections', async () => {
  const server = await startTestServer();
  const request = https.request(`${server.url}/auth/google`, {
    ca,
    method: 'POST',
    agent: new https.Agent({ keepAlive: true }),
    headers: { 'content-type': 'application/json' },
  });
  request.write('{');
  await once(server.app.server, 'request');
  const unusedSocket = tls.connect({ host, port: server.port, ca }).on('error', () => {});
  await once(unusedSocket, 'secureConnect');
  const forceClose = vi.spyOn(server.app.server, 'closeAllConnections');
  const closing = server.close();
  await expect
    .poll(() => performHandshake(server.port).catch((error) => error.code), POLLING)
    .toBe('ECONNREFUSED');
  await expect.poll(() => unusedSocket.resume().closed, POLLING).toBe(true);
  const [response] = await once(request.end('}'), 'response');
  expect(JSON.parse(await text(response)).fields).toHaveProperty('idToken');
  await closing;
  expect(forceClose).not.toHaveBeenCalled();
});

it('names a port that is in use', async () => {
  const { port } = await startTestServer();
  await expect(startTestServer({ port })).rejects.toThrow(`${host}:${port} (EADDRINUSE)`);
});

it('serves a certificate for an inner name behind a trusted proxy', async () => {
  const changeFiles = replaceCertificate({ hosts: ['inner.test'] });
  const { port } = await startTestServer({ changeFiles, http: { trustedProxies: [host] } });
  expect((await performHandshake(port, { servername: 'inner.test' })).protocol).toBe('TLSv1.3');
});
