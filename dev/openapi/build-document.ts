import { randomUUID } from 'node:crypto';
import swagger from '@fastify/swagger';
import * as contract from '@tabelou/contract';
import serverPackage from '@tabelou/server/package.json' with { type: 'json' };
import { ROUTERS } from '@tabelou/server/routers/index';
import Fastify, { type RouteOptions } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createApiClient, signInUser, type ApiClient } from '../testing/api-client';
import type { TestApp } from '../testing/test-app';

/** Names each of the contract's object schemas after its export: `adSummarySchema` is AdSummary. */
function createSchemaRegistry(): z.core.$ZodRegistry<{ id?: string }> {
  for (const [name, schema] of Object.entries(contract)) {
    // Query and path parameters are listed one by one, so they cannot be references.
    if (schema instanceof z.ZodObject && !/(Query|Params|Filter)Schema$/.test(name)) {
      const id = name.charAt(0).toUpperCase() + name.slice(1).replace(/Schema$/, '');
      z.globalRegistry.add(schema, { ...schema.meta(), id });
    }
  }
  return z.globalRegistry;
}

/** Adds what a route leaves undeclared because no schema validates it. */
function completeRouteSchema(route: RouteOptions): void {
  const { response = { 200: z.undefined().describe('A body that is not JSON') }, ...schema } =
    route.schema ?? {};
  route.schema = {
    ...schema,
    ...(schema.consumes && { body: z.object({ photo: z.file() }) }),
    tags: route.url.split('/').slice(1, 2),
    response: { ...(response as object), default: contract.errorResponseSchema },
  };
}

/** Observes who may call an operation, so that the document cannot disagree with the route's hooks. */
async function probeAccess(
  testApp: TestApp,
  method: keyof ApiClient,
  path: string,
): Promise<object> {
  const url = path.replace(/\{\w+\}/g, randomUUID());
  const getStatus = async (client: ApiClient): Promise<number> =>
    (await client[method](url)).statusCode;
  const session = { session: [] };
  if ((await getStatus(createApiClient(testApp, 'invalid'))) !== 401) return { security: [] };
  if ((await getStatus(createApiClient(testApp))) !== 401) return { security: [{}, session] };
  const needsPaidPlan = (await getStatus(await signInUser(testApp))) === 402;
  return { security: [session], ...(needsPaidPlan && { description: 'Needs a paid plan.' }) };
}

/** `testApp` needs `devIdTokenVerifier`. */
export async function buildOpenApiDocument(testApp: TestApp): Promise<object> {
  const schemaRegistry = createSchemaRegistry();
  const app = Fastify()
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler);
  app.addHook('onRoute', completeRouteSchema);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tabelou API', version: serverPackage.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: createJsonSchemaTransform({ schemaRegistry }),
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
  for (const router of ROUTERS) await app.register(router, { context: testApp.context });
  await app.ready();
  const document = app.swagger();
  await app.close();

  for (const [path, operations] of Object.entries(document.paths ?? {})) {
    for (const [method, operation] of Object.entries<object>(operations)) {
      Object.assign(operation, await probeAccess(testApp, method as keyof ApiClient, path));
    }
  }
  return document;
}
