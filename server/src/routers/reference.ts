import { referenceQuerySchema, referenceValueSchema } from '@tabelou/contract';
import { getReferenceValue } from '../services/fipe/get-reference-value';
import type { Router } from './router';

export const referenceRouter: Router = async (app, { context }) => {
  app.get(
    '/reference',
    {
      schema: {
        summary: 'Get the FIPE value of a version and model year',
        querystring: referenceQuerySchema,
        response: { 200: referenceValueSchema },
      },
    },
    (request) => getReferenceValue(context, request.query),
  );
};
