import { z } from 'zod';
import { ApiError } from '../core/errors';
import type { Router } from './router';

const response = { 200: z.object({ status: z.literal('ok') }) };
const config = { rateLimit: false } as const;

export const healthRouter: Router = async (app, { context }) => {
  app.get(
    '/health/live',
    { schema: { summary: 'The process answers', response }, config },
    async () => ({
      status: 'ok' as const,
    }),
  );

  app.get(
    '/health/ready',
    { schema: { summary: 'The database answers', response }, config },
    async () => {
      await context.database.$client.query('select 1').catch(() => {
        throw new ApiError('service_unavailable', 'The database is unreachable.');
      });
      return { status: 'ok' as const };
    },
  );
};
