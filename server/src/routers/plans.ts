import { planOptionsSchema, receiptRequestSchema, userSchema } from '@tabelou/contract';
import { getUser, requireUser } from '../middleware/authentication';
import { getPlanOptions, redeemReceipt } from '../services/plans/subscriptions';
import type { Router } from './router';

export const plansRouter: Router = async (app, { context }) => {
  const onRequest = requireUser(context);

  app.get(
    '/plan',
    {
      onRequest,
      schema: { summary: 'Read how a plan can be obtained', response: { 200: planOptionsSchema } },
    },
    async (request) => getPlanOptions(context, getUser(request).id),
  );

  app.post(
    '/plan/receipt',
    {
      onRequest,
      schema: {
        summary: 'Start, renew or restore a plan with a receipt',
        body: receiptRequestSchema,
        response: { 200: userSchema },
      },
    },
    (request) => redeemReceipt(context, getUser(request).id, request.body.receipt),
  );
};
