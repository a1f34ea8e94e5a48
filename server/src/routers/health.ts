import { z } from 'zod';
import { ApiError } from '../core/errors';
import type { Router } from './router';

const response = { 200: z.object({ status: z.literal('ok') }) };

export const healthRouter: Router = async (app, { context }) => {
  app.get('/health/live', { schema: { summary: 'The process answers', response } }, async () => ({
    status: 'ok' as const,
  }));

  app.get('/health/ready', { schema: { summary: 'The database answers', response } }, async () => {
    await context.database.$client.query('select 1').catch(() => {
      throw new ApiError('service_unavailable', 'The database is unreachable.');
    });
    return { status: 'ok' as const };
  });
};
