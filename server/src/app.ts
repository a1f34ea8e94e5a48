import { randomUUID } from 'node:crypto';
import type { ServerOptions } from 'node:https';
import cors from '@fastify/cors';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { readHttpConfig, type HttpConfig } from './core/config';
import { ApiError, createSchemaError } from './core/errors';
import { AccessLogController } from './middleware/access-log';
import { sendError, sendParserError } from './middleware/error-handler';
import { registerRateLimit } from './middleware/rate-limit';
import { SECURITY_HEADERS } from './middleware/security-headers';
import { ROUTERS } from './routers';
import type { ServiceContext } from './services/context';

/** Holds a bulk request of 300 vehicles with full descriptions. Photo uploads have their own limit. */
const MAX_JSON_BODY_BYTES = 4 * 1024 * 1024;
/** The time to receive a request, long enough for a photo on a weak mobile connection. */
const REQUEST_TIMEOUT_MS = 300_000;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

interface AppDependencies {
  context: ServiceContext;
  http?: Partial<HttpConfig>;
  /** Without a certificate the app completes no handshake and answers only `app.inject`. */
  tlsOptions?: ServerOptions;
}

export async function createApp({
  context,
  http,
  tlsOptions = {},
}: AppDependencies): Promise<FastifyInstance> {
  const { corsOrigins, trustedProxies, rateLimitPerMinute } = { ...readHttpConfig({}), ...http };
  const app: FastifyInstance = Fastify({
    // Nothing reads Host, and Node's own refusal of a request without it would lack HSTS.
    https: { ...tlsOptions, requireHostHeader: false },
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    loggerInstance: context.logger as FastifyBaseLogger,
    logController: new AccessLogController(),
    genReqId: () => randomUUID(),
    frameworkErrors: sendError,
    clientErrorHandler: sendParserError,
  });
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart = 'body' }) => (input) => {
    const result = schema.safeParse(input);
    return result.success
      ? { value: result.data }
      : { error: createSchemaError(result.error, httpPart) };
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route has this path.`);
  });

  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  app.server.on('checkExpectation', (_request, response) => {
    response.writeHead(417, SECURITY_HEADERS).end();
  });
  if (corsOrigins.length > 0) {
    await app.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    });
  }
  await registerRateLimit(app, rateLimitPerMinute);
  for (const router of ROUTERS) await app.register(router, { context });
  return app;
}
