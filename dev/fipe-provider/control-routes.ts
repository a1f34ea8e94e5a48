import type { AddressInfo } from 'node:net';
import type { ServiceContext } from '@tabelou/server/services/context';
import { getFipeStatus } from '@tabelou/server/services/fipe/status';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { CACHE_ACTIONS } from './cache-actions';
import { REFUSAL_SECONDS, renderControlPage } from './control-page';
import { FAULTS } from './faults';
import type { ProviderData } from './provider-routes';

const LISTED_REQUEST_COUNT = 10;
const CACHE_ACTION_NAMES = Object.keys(CACHE_ACTIONS) as (keyof typeof CACHE_ACTIONS)[];

const commandSchema = z
  .strictObject({
    table: z.enum(FAULTS),
    api: z.enum(FAULTS),
    action: z.enum([...CACHE_ACTION_NAMES, 'refuse_connections']),
  })
  .partial();

export interface ControlData extends ProviderData {
  /** The API server's context, which the actions need. Set it once that server exists. */
  context: ServiceContext | null;
}

/** Closes the listener, so that connections are really refused, and runs both jobs against it. */
async function refuseConnections(app: FastifyInstance, context: ServiceContext): Promise<object> {
  const address = app.server.address() as AddressInfo | null;
  if (address) {
    app.server.close();
    const reopenListener = (): unknown => app.server.listen(address.port, address.address).unref();
    setTimeout(reopenListener, REFUSAL_SECONDS * 1000).unref();
  }
  return {
    sync: await CACHE_ACTIONS.sync.run(context),
    refresh: await CACHE_ACTIONS.refresh.run(context),
  };
}

/** `/` shows the state, as a page or as JSON; a form posted to it sets faults and runs an action. */
export function addControlRoutes(app: FastifyInstance, data: ControlData): void {
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );

  app.route({
    method: ['GET', 'POST'],
    url: '/',
    async handler({ body, headers }, reply) {
      if (body && headers['sec-fetch-site'] === 'cross-site') {
        return reply.code(403).send({ error: 'Another site cannot post to the control page.' });
      }
      const command = commandSchema.safeParse(body ?? {});
      if (!command.success) return reply.code(400).send({ error: z.prettifyError(command.error) });
      const { action, ...faults } = command.data;
      const { context } = data;
      if (action && !context) {
        return reply.code(409).send({ error: `The action ${action} needs a running dev server.` });
      }

      Object.assign(data.faults, faults);
      const result =
        action &&
        context &&
        (await (action === 'refuse_connections'
          ? refuseConnections(app, context)
          : CACHE_ACTIONS[action].run(context)));
      const state = {
        faults: data.faults,
        action,
        result,
        status: context && (await getFipeStatus(context)),
        lastRequests: data.requestPaths.slice(-LISTED_REQUEST_COUNT),
      };
      if (!headers.accept?.includes('text/html')) return state;
      return reply.type('text/html').send(renderControlPage(state));
    },
  });
}
