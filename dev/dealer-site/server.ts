import type { AddressInfo } from 'node:net';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { TLS_POLICY } from '@tabelou/server/core/tls-policy';
import Fastify, { type FastifyPluginAsync } from 'fastify';
import { renderPicture } from '../sample-data/pictures/render-picture';
import type { Certificate } from '../tls/certificates';
import { PHOTO_VIEWS, renderDetailPage, renderHomePage, renderStockPage } from './pages';
import { findStockVehicle } from './stock';

const HTML_TYPE = 'text/html; charset=utf-8';

interface DealerSiteOptions {
  /** 0 selects a free port. */
  port: number;
  certificate: Certificate;
  /** Files to serve instead of the sample store. */
  directory?: string | null;
}

interface DealerSite {
  url: string;
  close(): Promise<void>;
}

const sampleStoreRoutes: FastifyPluginAsync = async (app) => {
  app.get('/', (_request, reply) => reply.type(HTML_TYPE).send(renderHomePage()));

  app.get<{ Querystring: { pagina?: string } }>('/estoque-completo', (request, reply) =>
    reply.type(HTML_TYPE).send(renderStockPage(Number(request.query.pagina ?? 1))),
  );

  app.get<{ Params: { id: string } }>('/veiculo/:id', (request, reply) => {
    const vehicle = findStockVehicle(request.params.id);
    return vehicle ? reply.type(HTML_TYPE).send(renderDetailPage(vehicle)) : reply.callNotFound();
  });

  app.get<{ Params: { id: string; fileName: string } }>(
    '/fotos/:id/:fileName',
    async (request, reply) => {
      const vehicle = findStockVehicle(request.params.id);
      const view = PHOTO_VIEWS[Number.parseInt(request.params.fileName) - 1];
      if (!vehicle || !view) return reply.status(404).send();
      const { bodyStyle } = vehicle.version;
      const picture = await renderPicture({ bodyStyle, colour: vehicle.colour, view });
      return reply.type('image/jpeg').send(picture);
    },
  );
};

/** A file named `*-403.html` stands for a site that blocks robots, and gets HTTP 403. */
const directoryRoutes: FastifyPluginAsync<{ directory: string }> = async (app, { directory }) => {
  app.addHook('onSend', async (request, reply) => {
    if (request.url.endsWith('-403.html')) reply.status(403);
    // A charset in the header would override the one that a saved page declares.
    reply.header('content-type', String(reply.getHeader('content-type')).split(';')[0]);
  });
  await app.register(fastifyStatic, { root: path.resolve(directory), extensions: ['html'] });
};

/** Starts a dealer's website on loopback, for trying and testing the import. */
export async function startDealerSite(options: DealerSiteOptions): Promise<DealerSite> {
  const { port, certificate, directory } = options;
  const app = Fastify({
    https: { ...TLS_POLICY, cert: certificate.cert, key: certificate.key },
    forceCloseConnections: true,
  });
  if (directory) await app.register(directoryRoutes, { directory });
  else await app.register(sampleStoreRoutes);
  await app.listen({ host: '127.0.0.1', port });
  return {
    url: `https://localhost:${(app.server.address() as AddressInfo).port}`,
    close: () => app.close(),
  };
}
