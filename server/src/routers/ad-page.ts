import { idSchema } from '@tabelou/contract';
import { z } from 'zod';
import {
  AD_PAGE_CONTENT_SECURITY_POLICY,
  renderAdPage,
  renderMissingAdPage,
} from '../services/vehicles/ad-page';
import { findAd } from '../services/vehicles/vehicle-detail';
import type { Router } from './router';

export const adPageRouter: Router = async (app, { context }) => {
  app.get(
    '/ads/:id',
    {
      schema: {
        summary: "Open a shared link: the ad's public HTML page",
        // A cut-off link also gets a page, not a JSON validation error.
        params: z.object({ id: z.string() }),
      },
    },
    async (request, reply) => {
      const { data: vehicleId } = idSchema.safeParse(request.params.id);
      const ad = vehicleId ? await findAd(context, vehicleId) : null;
      return reply
        .status(ad ? 200 : 404)
        .type('text/html; charset=utf-8')
        .header('content-security-policy', AD_PAGE_CONTENT_SECURITY_POLICY)
        .send(ad ? renderAdPage(ad) : renderMissingAdPage());
    },
  );
};
