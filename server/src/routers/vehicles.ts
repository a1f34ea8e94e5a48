import {
  adDetailSchema,
  bulkRequestSchema,
  bulkResponseSchema,
  createVehicleRequestSchema,
  idParamsSchema,
  inventoryPageSchema,
  inventoryQuerySchema,
  ownVehicleSchema,
  updateVehicleRequestSchema,
} from '@tabelou/contract';
import { z } from 'zod';
import { allowGuest, findUser, getUser, requireUser } from '../middleware/authentication';
import { runBulkAction } from '../services/vehicles/bulk-actions';
import { createVehicle } from '../services/vehicles/create-drafts';
import { deleteVehicle } from '../services/vehicles/delete-vehicles';
import { listInventory } from '../services/vehicles/inventory';
import { updateVehicle } from '../services/vehicles/update-vehicles';
import { getVehicle } from '../services/vehicles/vehicle-detail';
import { NO_CONTENT_RESPONSE } from './no-content';
import type { Router } from './router';

export const vehiclesRouter: Router = async (app, { context }) => {
  const onRequest = requireUser(context);

  app.get(
    '/vehicles/:id',
    {
      onRequest: allowGuest(context),
      schema: {
        summary: 'Read a public ad, or an own vehicle with its private fields',
        params: idParamsSchema,
        response: { 200: z.union([ownVehicleSchema, adDetailSchema]) },
      },
    },
    (request) => getVehicle(context, request.params.id, findUser(request)?.id),
  );

  app.post(
    '/vehicles',
    {
      onRequest,
      schema: {
        summary: 'Create a draft',
        body: createVehicleRequestSchema,
        response: { 201: ownVehicleSchema },
      },
    },
    async (request, reply) =>
      reply.status(201).send(await createVehicle(context, getUser(request).id, request.body)),
  );

  app.patch(
    '/vehicles/:id',
    {
      onRequest,
      schema: {
        summary: 'Edit, publish, archive or sell a vehicle',
        params: idParamsSchema,
        body: updateVehicleRequestSchema,
        response: { 200: ownVehicleSchema },
      },
    },
    (request) => updateVehicle(context, getUser(request).id, request.params.id, request.body),
  );

  app.delete(
    '/vehicles/:id',
    {
      onRequest,
      schema: {
        summary: 'Delete a vehicle and its photos',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await deleteVehicle(context, getUser(request).id, request.params.id);
      return reply.status(204).send();
    },
  );

  app.get(
    '/me/vehicles',
    {
      onRequest,
      schema: {
        summary: 'List the own inventory, newest first',
        querystring: inventoryQuerySchema,
        response: { 200: inventoryPageSchema },
      },
    },
    (request) => listInventory(context, getUser(request).id, request.query),
  );

  app.post(
    '/vehicles/bulk',
    {
      onRequest,
      schema: {
        summary: 'Publish, archive, delete, reprice or (on a paid plan) save many vehicles',
        body: bulkRequestSchema,
        response: { 200: bulkResponseSchema },
      },
    },
    (request) => runBulkAction(context, getUser(request).id, request.body),
  );
};
