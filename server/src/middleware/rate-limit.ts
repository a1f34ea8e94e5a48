import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

const TRACKED_ADDRESS_COUNT = 50_000;

/** Limits each client address. A route's `config.rateLimit` replaces this limit; `false` lifts it. */
export async function registerRateLimit(app: FastifyInstance, maxPerMinute: number): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: maxPerMinute,
    timeWindow: '1 minute',
    cache: TRACKED_ADDRESS_COUNT,
  });
  // The plugin's global mode runs after a route's own hooks and would miss refused tokens and 404s.
  const enforceLimit = app.rateLimit();
  app.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.config.rateLimit === undefined) {
      await enforceLimit.call(app, request, reply);
    }
  });
}
