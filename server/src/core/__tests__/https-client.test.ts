import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { gzipSync } from 'node:zlib';
import { createCertificateAuthority, issueCertificate } from '@tabelou/dev/tls/certificates';
import { addDays, subDays } from 'date-fns';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { inspect } from 'node:util';
import { createHttpsClient } from '../https-client';

const LIMITS = { timeoutMs: 30_000, maxBytes: 10_000 };
const hosts = ['127.0.0.1', 'dealer.test'];
const authority = await createCertificateAuthority();
const certificate = await issueCertificate(authority, { hosts });
const client = createHttpsClient({ ca: authority.cert });

afterEach(() => vi.unstubAllEnvs());

async function startListener(server, scheme) {
  const listener = { url: '', connectionCount: 0, requests: [] };
  server.on('connection', () => listener.connectionCount++);
  server.on('request', (request) => listener.requests.push(request));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  listener.url = `${scheme}://127.0.0.1:${server.address().port}/`;
  onTestFinished(() => server.close().closeAllConnections());
  return listener;
}

const sendBody = (_request, response) => response.end('body');
const createRedirect = (location) => (_request, response) =>
  response.writeHead(302, { location }).end();
const startPlainServer = () => startListener(http.createServer(sendBody), 'http');
const startTlsServer = (handler = sendBody, options = certificate) =>
  startListener(https.createServer(options, handler), 'https');

async function getFailureReason(request) {
  return (await request.catch((error) => error)).reason;
}

it('resolves with any status, its headers and its bytes', async () => {
  const { url } = await startTlsServer((_request, response) =>
    response.writeHead(429, { 'Retry-After': '7' }).end(Buffer.from([0xe7, 0x00])),
  );
  expect(await client.get(url, LIMITS)).toMatchObject({
    status: 429,
    headers: { 'retry-after': '7' },
    body: Buffer.from([0xe7, 0x00]),
    url,
  });
});

describe('TLS', () => {
  it.each([
    [
      'expired',
      () => issueCertificate(authority, { hosts, notAfter: subDays(new Date(), 1) }),
      /expired/,
    ],
    [
      'not yet valid',
      () => issueCertificate(authority, { hosts, notBefore: addDays(new Date(), 1) }),
      /not yet valid/,
    ],
    ['self-signed', createCertificateAuthority, /self-signed|purpose|first certificate/],
    ['for another host', () => issueCertificate(authority, { hosts: ['other.test'] }), /altnames/],
    [
      'from an unknown CA',
      async () => issueCertificate(await createCertificateAuthority(), { hosts }),
      /unable to verify/,
    ],
  ])(
    'sends nothing when the certificate is %s, whatever NODE_TLS_REJECT_UNAUTHORIZED says',
    async (_name, createCertificate, message) => {
      vi.stubEnv('NODE_TLS_REJECT_UNAUTHORIZED', '0');
      const server = await startTlsServer(sendBody, await createCertificate());
      await expect(client.get(server.url, LIMITS)).rejects.toMatchObject({
        reason: 'invalid_certificate',
        message: expect.stringMatching(message),
      });
      expect(server.requests).toEqual([]);
    },
  );

  it.each([
    ['TLS 1.1', { minVersion: 'TLSv1.1', maxVersion: 'TLSv1.1', ciphers: 'ALL@SECLEVEL=0' }],
    ['a CBC suite', { maxVersion: 'TLSv1.2', ciphers: 'ECDHE-ECDSA-AES128-SHA256' }],
  ])('sends nothing to a server that offers only %s', async (_name, options) => {
    const server = await startTlsServer(sendBody, { ...certificate, ...options });
    expect(await getFailureReason(client.get(server.url, LIMITS))).toBe('network');
    expect(server).toMatchObject({ connectionCount: 1, requests: [] });
  });

  it('opens no connection to an HTTP address, directly or by redirect', async () => {
    const plainServer = await startPlainServer();
    const { url } = await startTlsServer(createRedirect(plainServer.url));
    expect(await getFailureReason(client.get(plainServer.url, LIMITS))).toBe('insecure_url');
    expect(await getFailureReason(client.get(url, LIMITS))).toBe('insecure_url');
    expect(plainServer.connectionCount).toBe(0);
  });

  it('ignores proxy variables', async () => {
    const proxy = await startPlainServer();
    for (const name of ['https_proxy', 'HTTPS_PROXY', 'ALL_PROXY']) vi.stubEnv(name, proxy.url);
    for (const name of ['no_proxy', 'NO_PROXY']) vi.stubEnv(name, '');
    expect((await client.get((await startTlsServer()).url, LIMITS)).status).toBe(200);
    expect(proxy.connectionCount).toBe(0);
  });
});

describe('redirects', () => {
  const headers = {
    'X-Subscription-Token': 'secret',
    Authorization: 'secret',
    'User-Agent': 'Tabelou',
  };

  it('keeps credentials within an origin and drops them for another', async () => {
    const target = await startTlsServer();
    const source = await startTlsServer((request, response) =>
      createRedirect(request.url === '/' ? '/next' : target.url)(request, response),
    );
    expect((await client.get(source.url, { ...LIMITS, headers })).url).toBe(target.url);
    expect(source.requests[1].headers['x-subscription-token']).toBe('secret');
    expect(target.requests[0].rawHeaders).not.toContain('secret');
    expect(target.requests[0].headers['user-agent']).toBe('Tabelou');
  });

  it('ends a loop with an error that holds no credential', async () => {
    const { url } = await startTlsServer(createRedirect('/?key=secret'));
    const error = await client.get(url, { ...LIMITS, headers }).catch((error) => error);
    expect(error.reason).toBe('too_many_redirects');
    expect(inspect(error, { depth: null })).not.toContain('secret');
  });

  it('lets the caller veto a target', async () => {
    const target = await startTlsServer();
    const { url } = await startTlsServer(createRedirect(target.url));
    const onRedirect = (targetUrl) => Promise.reject(new Error(targetUrl));
    await expect(client.get(url, { ...LIMITS, onRedirect })).rejects.toThrow(target.url);
    expect(target.connectionCount).toBe(0);
  });
});

describe('limits', () => {
  it('counts decompressed bytes', async () => {
    const { url } = await startTlsServer((_request, response) =>
      response
        .setHeader('content-encoding', 'gzip')
        .end(gzipSync(Buffer.alloc(LIMITS.maxBytes + 1))),
    );
    expect(await getFailureReason(client.get(url, LIMITS))).toBe('too_large');
  });

  it('times out on a body that keeps arriving', async () => {
    const { url } = await startTlsServer((_request, response) => {
      const timer = setInterval(() => response.write('.'), 20);
      response.on('close', () => clearInterval(timer));
    });
    expect(await getFailureReason(client.get(url, { ...LIMITS, timeoutMs: 300 }))).toBe('timeout');
  });

  it("stops on the caller's signal", async () => {
    const controller = new AbortController();
    const { url } = await startTlsServer(() => controller.abort());
    expect(await getFailureReason(client.get(url, { ...LIMITS, signal: controller.signal }))).toBe(
      'aborted',
    );
  });

  it.each(['identity', 'gzip'])(
    'rejects a truncated %s body without quoting the request',
    async (encoding) => {
      const body = gzipSync('body'.repeat(100));
      const { url } = await startTlsServer((_request, response) => {
        response.writeHead(200, { 'content-encoding': encoding, 'content-length': body.length });
        response.write(body.subarray(0, -10), () => response.destroy());
      });
      const options = { ...LIMITS, headers: { authorization: 'secret' } };
      const error = await client.get(`${url}?key=secret`, options).catch((error) => error);
      expect(error.reason).toBe('network');
      expect(inspect(error, { depth: null })).not.toContain('secret');
    },
  );
});

it('reaches a private address with publicAddressesOnly only when it is allowed', async () => {
  const server = await startTlsServer();
  const namedUrl = server.url.replace('127.0.0.1', 'dealer.test');
  const lookup = (_host, _options, callback) =>
    callback(null, [{ address: '127.0.0.1', family: 4 }]);
  const options = { ca: authority.cert, lookup, publicAddressesOnly: true };
  for (const url of [server.url, namedUrl]) {
    expect(await getFailureReason(createHttpsClient(options).get(url, LIMITS))).toBe(
      'forbidden_address',
    );
  }
  expect(server.connectionCount).toBe(0);
  const allowingClient = createHttpsClient({ ...options, allowedAddresses: ['127.0.0.1'] });
  expect((await allowingClient.get(namedUrl, LIMITS)).status).toBe(200);
});
