import { once } from 'node:events';
import { createServer } from 'node:https';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { createCertificateAuthority, issueCertificate } from '@tabelou/dev/tls/certificates';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createPageFetcher } from '../https-page-fetcher';

const MAX_BYTES = 100_000;
const authority = await createCertificateAuthority();
const certificate = await issueCertificate(authority, { hosts: ['loja.test'] });

let routes;
let requestedPaths;
const server = createServer(certificate, (request, response) => {
  requestedPaths.push(request.url);
  if (routes[request.url]) routes[request.url](response);
  else response.writeHead(404).end();
});
await once(server.listen(0, '127.0.0.1'), 'listening');
const { port } = server.address();
const ORIGIN = `https://loja.test:${port}`;

beforeEach(() => {
  routes = { '/estoque': (response) => response.end('stock') };
  requestedPaths = [];
});
afterAll(() => server.close().closeAllConnections());

/** Every name resolves to loopback. 127.0.0.1 stands for a public address unless a test says otherwise. */
function lookUpHost(hostname, options, callback) {
  const address = hostname === 'internal.test' ? '127.0.0.2' : '127.0.0.1';
  setImmediate(() =>
    options.all ? callback(null, [{ address, family: 4 }]) : callback(null, address, 4),
  );
}

function createSession(options = {}, signal = new AbortController().signal) {
  const defaults = { ca: authority.cert, lookup: lookUpHost, allowedAddresses: ['127.0.0.1'] };
  return createPageFetcher({ ...defaults, ...options }).createSession(signal);
}

function expectRefusal(url, code, session = createSession()) {
  return expect(session.fetchPage(url, MAX_BYTES)).rejects.toMatchObject({ code });
}

function redirectTo(location) {
  return (response) => response.writeHead(302, { location }).end();
}

it('returns the page and its address after a redirect', async () => {
  routes['/'] = redirectTo('/estoque');
  const { url, body } = await createSession().fetchPage(`${ORIGIN}/`, MAX_BYTES);
  expect([url, body.toString()]).toEqual([`${ORIGIN}/estoque`, 'stock']);
});

describe('private addresses', () => {
  it.each(['loja.test', '127.0.0.1', '2130706433', '[::ffff:127.0.0.1]'])(
    'refuses %s before any request',
    async (host) => {
      const session = createSession({ allowedAddresses: undefined });
      await expectRefusal(`https://${host}:${port}/estoque`, 'address_not_allowed', session);
      expect(requestedPaths).toEqual([]);
    },
  );

  it.each(['https://internal.test', 'https://127.0.0.2', 'http://loja.test'])(
    'refuses a redirect to %s',
    async (target) => {
      routes['/'] = redirectTo(`${target}:${port}/estoque`);
      await expectRefusal(`${ORIGIN}/`, 'address_not_allowed');
    },
  );
});

describe('robots.txt', () => {
  it('is read once and applies to redirects', async () => {
    routes['/robots.txt'] = (response) =>
      response.end('User-agent: TabelouBot\nDisallow: /estoque');
    routes['/'] = redirectTo('/estoque');
    const session = createSession();
    await expectRefusal(`${ORIGIN}/estoque`, 'blocked_by_robots', session);
    await expectRefusal(`${ORIGIN}/`, 'blocked_by_robots', session);
    expect(requestedPaths).toEqual(['/robots.txt', '/']);
  });

  it('is not matched when that would block the server', async () => {
    routes['/robots.txt'] = (response) =>
      response.end(`User-agent: *\nAllow: /${'*a'.repeat(200_000)}`);
    await expectRefusal(`${ORIGIN}/${'a'.repeat(1900)}`, 'page_too_large');
  });

  it('allows nothing while it answers with a server error', async () => {
    routes['/robots.txt'] = (response) => response.writeHead(503).end();
    await expectRefusal(`${ORIGIN}/estoque`, 'site_unreachable');
    expect(requestedPaths).toEqual(['/robots.txt']);
  });
});

it('reports an error status or a certificate for another host as unreachable', async () => {
  await expectRefusal(`${ORIGIN}/missing`, 'site_unreachable');
  await expectRefusal(`https://outra.test:${port}/estoque`, 'site_unreachable');
});

it('ends an endless page', async () => {
  function* generateChunks() {
    for (;;) yield '<p>'.repeat(1000);
  }
  routes['/'] = (response) => Readable.from(generateChunks()).pipe(response);
  await expectRefusal(`${ORIGIN}/`, 'page_too_large');
});

it('limits the size after decompression', async () => {
  const body = gzipSync(Buffer.alloc(50 * MAX_BYTES));
  routes['/'] = (response) => response.writeHead(200, { 'content-encoding': 'gzip' }).end(body);
  await expectRefusal(`${ORIGIN}/`, 'page_too_large');
});

it('ends a page that keeps arriving slowly', async () => {
  routes['/'] = (response) => {
    const timer = setInterval(() => response.write('.'), 20);
    response.on('close', () => clearInterval(timer));
  };
  await expectRefusal(`${ORIGIN}/`, 'timed_out', createSession({ timeoutMs: 400 }));
});

it("requests nothing after the session's deadline", async () => {
  await expectRefusal(`${ORIGIN}/estoque`, 'timed_out', createSession({}, AbortSignal.abort()));
  expect(requestedPaths).toEqual([]);
});
