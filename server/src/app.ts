import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { ApiError, createSchemaError } from './core/errors';
import { sendError } from './middleware/error-handler';
import { ROUTERS } from './routers';
import type { ServiceContext } from './services/context';

export interface AppDependencies {
  context: ServiceContext;
}

export async function createApp({ context }: AppDependencies): Promise<FastifyInstance> {
  const app = Fastify({ loggerInstance: context.logger as FastifyBaseLogger });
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
  for (const router of ROUTERS) await app.register(router, { context });
  return app;
}
