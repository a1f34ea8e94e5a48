import { adSummarySchema, createPageSchema, searchQuerySchema } from '@tabelou/contract';
import { createSearchResources, searchAds } from '../services/search/search-ads';
import type { Router } from './router';

export const searchRouter: Router = async (app, { context }) => {
  const resources = createSearchResources(context);
  app.addHook('onClose', () => resources.pool.close());

  app.get(
    '/vehicles',
    {
      schema: {
        summary: 'Search the active ads, 20 to a page',
        querystring: searchQuerySchema,
        response: { 200: createPageSchema(adSummarySchema) },
      },
      // A summary is built from an allowlist; checking it again took a tenth of a search's CPU time.
      serializerCompiler: () => JSON.stringify,
    },
    (request) => searchAds(context, resources, request.query),
  );
};
