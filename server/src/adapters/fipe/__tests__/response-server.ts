import { once } from 'node:events';
import { createServer } from 'node:https';
import { createCertificateAuthority, issueCertificate } from '@tabelou/dev/tls/certificates';
import { afterAll, beforeEach, vi } from 'vitest';
import { createHttpsClient } from '../../../core/https-client';

/** A loopback HTTPS server whose responses each test scripts, and a client that trusts it. */
export async function startResponseServer() {
  const authority = await createCertificateAuthority();
  const certificate = await issueCertificate(authority, { hosts: ['127.0.0.1'] });
  const handleRequest = vi.fn();
  const server = createServer(certificate, handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  beforeEach(() => void handleRequest.mockReset());
  afterAll(() => server.close());
  return {
    handleRequest,
    httpsClient: createHttpsClient({ ca: authority.cert }),
    origin: `https://127.0.0.1:${server.address().port}`,
    setResponse(status, body, headers = {}) {
      handleRequest.mockImplementation((_request, response) =>
        response.writeHead(status, headers).end(body),
      );
    },
  };
}
