import {
  createPageSchema,
  cursorQuerySchema,
  favoriteIdsSchema,
  favoriteSchema,
  idParamsSchema,
} from '@tabelou/contract';
import { getUser, requireUser } from '../middleware/authentication';
import {
  addFavorite,
  deleteFavorite,
  listFavoriteIds,
  listFavorites,
} from '../services/favorites/favorites';
import { NO_CONTENT_RESPONSE } from './no-content';
import type { Router } from './router';

export const favoritesRouter: Router = async (app, { context }) => {
  const onRequest = requireUser(context);

  app.get(
    '/favorites',
    {
      onRequest,
      schema: {
        summary: 'List the saved ads, newest first',
        querystring: cursorQuerySchema,
        response: { 200: createPageSchema(favoriteSchema) },
      },
    },
    (request) => listFavorites(context, getUser(request).id, request.query.cursor),
  );

  app.get(
    '/favorites/ids',
    {
      onRequest,
      schema: { summary: 'List the ids of all saved ads', response: { 200: favoriteIdsSchema } },
    },
    (request) => listFavoriteIds(context, getUser(request).id),
  );

  app.put(
    '/favorites/:id',
    {
      onRequest,
      schema: { summary: 'Save an ad', params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await addFavorite(context, getUser(request).id, request.params.id);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/favorites/:id',
    {
      onRequest,
      schema: { summary: 'Unsave an ad', params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await deleteFavorite(context, getUser(request).id, request.params.id);
      return reply.status(204).send();
    },
  );
};
