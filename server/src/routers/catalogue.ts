import {
  batchMatchesRequestSchema,
  batchMatchesResponseSchema,
  brandsQuerySchema,
  catalogueVersionSchema,
  createPageSchema,
  matchesQuerySchema,
  modelsQuerySchema,
  versionsQuerySchema,
  yearsQuerySchema,
} from '@tabelou/contract';
import { z } from 'zod';
import { findBatchMatches, findMatches } from '../services/catalogue/find-matches';
import {
  listBrands,
  listModels,
  listModelYears,
  listVersions,
} from '../services/catalogue/list-catalogue';
import type { Router } from './router';

/** A full batch costs as much as 300 single requests. */
const MAX_BATCHES_PER_MINUTE = 60;

export const catalogueRouter: Router = async (app, { context }) => {
  app.get(
    '/catalogue/brands',
    {
      schema: {
        summary: 'List the brands of a vehicle type',
        querystring: brandsQuerySchema,
        response: { 200: createPageSchema(z.string()) },
      },
    },
    async ({ query }) => ({ items: await listBrands(context, query.type), nextCursor: null }),
  );

  app.get(
    '/catalogue/models',
    {
      schema: {
        summary: 'List the models of a brand',
        querystring: modelsQuerySchema,
        response: { 200: createPageSchema(z.string()) },
      },
    },
    async ({ query }) => ({ items: await listModels(context, query), nextCursor: null }),
  );

  app.get(
    '/catalogue/years',
    {
      schema: {
        summary: 'List the model years of a model, newest first',
        querystring: yearsQuerySchema,
        response: { 200: createPageSchema(z.int()) },
      },
    },
    async ({ query }) => ({ items: await listModelYears(context, query), nextCursor: null }),
  );

  app.get(
    '/catalogue/versions',
    {
      schema: {
        summary: 'List the FIPE versions of a model',
        querystring: versionsQuerySchema,
        response: { 200: createPageSchema(catalogueVersionSchema) },
      },
    },
    async ({ query }) => ({ items: await listVersions(context, query), nextCursor: null }),
  );

  app.get(
    '/catalogue/matches',
    {
      schema: {
        summary: 'Rank the FIPE versions that free text describes, best first',
        querystring: matchesQuerySchema,
        response: { 200: createPageSchema(catalogueVersionSchema) },
      },
    },
    async ({ query }) => ({ items: await findMatches(context, query), nextCursor: null }),
  );

  app.post(
    '/catalogue/matches',
    {
      config: { rateLimit: { max: MAX_BATCHES_PER_MINUTE } },
      schema: {
        summary: 'Rank up to five FIPE versions for each of many texts',
        body: batchMatchesRequestSchema,
        response: { 200: batchMatchesResponseSchema },
      },
    },
    async ({ body }) => ({ results: await findBatchMatches(context, body.queries) }),
  );
};
