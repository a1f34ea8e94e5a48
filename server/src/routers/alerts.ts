import {
  alertSchema,
  alertSettingsSchema,
  createPageSchema,
  cursorQuerySchema,
  idParamsSchema,
  updateAlertRequestSchema,
} from '@tabelou/contract';
import { getUser, requirePaidPlan } from '../middleware/authentication';
import { getAlertSettings, saveAlertSettings } from '../services/alerts/alert-settings';
import { dismissAlert, listOpenAlerts } from '../services/alerts/open-alerts';
import { NO_CONTENT_RESPONSE } from './no-content';
import type { Router } from './router';

export const alertsRouter: Router = async (app, { context }) => {
  const onRequest = requirePaidPlan(context);

  app.get(
    '/alerts',
    {
      onRequest,
      schema: {
        summary: 'List the open alerts, newest first',
        querystring: cursorQuerySchema,
        response: { 200: createPageSchema(alertSchema) },
      },
    },
    (request) => listOpenAlerts(context, getUser(request).id, request.query.cursor),
  );

  app.patch(
    '/alerts/:id',
    {
      onRequest,
      schema: {
        summary: 'Dismiss an alert, which is then never raised again',
        params: idParamsSchema,
        body: updateAlertRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await dismissAlert(context, getUser(request).id, request.params.id);
      return reply.status(204).send();
    },
  );

  app.get(
    '/alert-settings',
    {
      onRequest,
      schema: { summary: 'Read the alert settings', response: { 200: alertSettingsSchema } },
    },
    (request) => getAlertSettings(context, getUser(request).id),
  );

  app.put(
    '/alert-settings',
    {
      onRequest,
      schema: {
        summary: 'Replace the alert settings',
        body: alertSettingsSchema,
        response: { 200: alertSettingsSchema },
      },
    },
    (request) => saveAlertSettings(context, getUser(request).id, request.body),
  );
};
