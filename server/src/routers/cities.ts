import {
  cityQuerySchema,
  citySchema,
  locationQuerySchema,
  createPageSchema,
} from '@tabelou/contract';
import etag from '@fastify/etag';
import { ApiError } from '../core/errors';
import { findNearestCity, searchCities } from '../services/cities/cities';
import type { Router } from './router';

export const citiesRouter: Router = async (app) => {
  await app.register(etag);

  app.get(
    '/cities',
    {
      schema: {
        summary: 'Find IBGE municipalities by name',
        querystring: cityQuerySchema,
        response: { 200: createPageSchema(citySchema) },
      },
    },
    async (request, reply) => {
      reply.header('cache-control', 'public, max-age=86400');
      return { items: searchCities(request.query.q), nextCursor: null };
    },
  );

  app.get(
    '/cities/nearest',
    {
      schema: {
        summary: 'Find the municipality nearest to a point, which is neither stored nor logged',
        querystring: locationQuerySchema,
        response: { 200: citySchema },
      },
    },
    async (request) => {
      const city = findNearestCity(request.query);
      if (!city) throw new ApiError('not_found', 'No Brazilian municipality is near lat and lng.');
      return city;
    },
  );
};
