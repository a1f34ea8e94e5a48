import { z } from 'zod';
import { createTextSchema } from './common';

export const planSchema = z.enum(['free', 'monthly', 'annual']);
export type Plan = z.infer<typeof planSchema>;

export const paidPlanSchema = planSchema.exclude(['free']);
export type PaidPlan = z.infer<typeof paidPlanSchema>;

export const receiptRequestSchema = z.object({ receipt: createTextSchema(65_536).min(1) });

export const planOptionsSchema = z.object({
  acceptsReceipts: z.boolean().describe('Whether `POST /plan/receipt` has a billing vendor'),
  supportUrl: z.string().nullable().describe('Where to ask for a plan; carries the account id'),
});
export type PlanOptions = z.infer<typeof planOptionsSchema>;
