import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { ServiceContext } from '../services/context';

export type Router = FastifyPluginAsyncZod<{ context: ServiceContext }>;
