import proxy from '@fastify/http-proxy';
import staticFiles from '@fastify/static';
import { CommandError } from '@tabelou/server/core/errors';
import Fastify from 'fastify';
import { PORT_OFFSETS } from '../server/dev-settings';
import type { Certificate } from '../tls/certificates';

/** Serves the browser preview over HTTPS: from Metro with Fast Refresh, or from an export. */
export async function startPreviewServer(
  apiPort: number,
  { cert, key }: Certificate,
  source: { metroPort: number } | { exportDirectory: string },
): Promise<{ url: string; close(): Promise<void> }> {
  const port = apiPort + PORT_OFFSETS.appPreview;
  const server = Fastify({ https: { cert, key }, forceCloseConnections: true });
  if ('metroPort' in source) {
    await server.register(proxy, {
      upstream: `http://localhost:${source.metroPort}`,
      websocket: true,
    });
  } else {
    await server.register(staticFiles, { root: source.exportDirectory });
    server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  }
  await server.listen({ host: 'localhost', port }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new CommandError(`Cannot listen on port ${port} (${code}). Free it, or change PORT.`);
  });
  return { url: `https://localhost:${port}`, close: () => server.close() };
}
