import { dashboardSchema, reportQuerySchema, reportSchema } from '@tabelou/contract';
import { getUser, requirePaidPlan } from '../middleware/authentication';
import { getDashboard } from '../services/reports/dashboard';
import { getReport } from '../services/reports/report';
import type { Router } from './router';

export const reportsRouter: Router = async (app, { context }) => {
  const onRequest = requirePaidPlan(context);

  app.get(
    '/dashboard',
    {
      onRequest,
      schema: { summary: "Summarize a dealer's operation", response: { 200: dashboardSchema } },
    },
    (request) => getDashboard(context, getUser(request).id),
  );

  app.get(
    '/reports',
    {
      onRequest,
      schema: {
        summary: "Report a period's profit by brand and by week, and today's idle capital",
        querystring: reportQuerySchema,
        response: { 200: reportSchema },
      },
    },
    (request) => getReport(context, getUser(request).id, request.query),
  );
};
