import {
  createImportRequestSchema,
  idParamsSchema,
  importDraftsRequestSchema,
  importDraftsResponseSchema,
  importJobSchema,
} from '@tabelou/contract';
import { getUser, requirePaidPlan } from '../middleware/authentication';
import { createImportDrafts } from '../services/imports/import-drafts';
import { createImport, getImport } from '../services/imports/import-jobs';
import type { Router } from './router';

export const importsRouter: Router = async (app, { context }) => {
  const onRequest = requirePaidPlan(context);

  app.post(
    '/imports',
    {
      onRequest,
      schema: {
        summary: "Queue the reading of a store's website or feed",
        body: createImportRequestSchema,
        response: { 202: importJobSchema },
      },
    },
    async (request, reply) =>
      reply.status(202).send(await createImport(context, getUser(request).id, request.body.url)),
  );

  app.get(
    '/imports/:id',
    {
      onRequest,
      schema: {
        summary: "Get an import's progress and the vehicles that it found",
        params: idParamsSchema,
        response: { 200: importJobSchema },
      },
    },
    (request) => getImport(context, getUser(request).id, request.params.id),
  );

  app.post(
    '/imports/:id/drafts',
    {
      onRequest,
      schema: {
        summary: 'Create drafts from the selected items, skipping those already in the inventory',
        params: idParamsSchema,
        body: importDraftsRequestSchema,
        response: { 200: importDraftsResponseSchema },
      },
    },
    (request) => createImportDrafts(context, getUser(request).id, request.params.id, request.body),
  );
};
