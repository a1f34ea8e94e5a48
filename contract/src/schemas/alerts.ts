import { z } from 'zod';
import { adSummarySchema } from './ads';

export const alertSettingsSchema = z.object({
  idleDays: z.int().min(7).max(365),
  opportunityPct: z.int().min(1).max(50),
  pushEnabled: z.boolean(),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

export const alertSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  kind: z.enum(['idle', 'opportunity']),
  state: z.enum(['open', 'dismissed', 'resolved']),
  message: z.string().describe('pt-BR; the app words the alert from the other fields'),
  ad: adSummarySchema,
  daysInStock: z.int().nullable().describe('Set on idle alerts only'),
  createdAt: z.string(),
});
export type Alert = z.infer<typeof alertSchema>;

export const updateAlertRequestSchema = z.object({ state: z.literal('dismissed') });
