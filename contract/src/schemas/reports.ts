import { z } from 'zod';
import { MAX_REPORT_DAY_COUNT } from '../limits';
import { countDaysBetween } from '../rules/calendar';
import { dateSchema } from './common';

export const dashboardSchema = z.object({
  activeCount: z.int(),
  stockValue: z.number().describe('Purchase and extra costs of the active vehicles'),
  idleCapital: z.number(),
  averageDaysInStock: z.int().nullable().describe('Of the active vehicles; null without any'),
  monthProfit: z.number(),
  openAlertCount: z.int(),
  missingCostCount: z.int().describe('Active vehicles without a purchase cost'),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const reportPeriodSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'too_small' })
  .refine(({ from, to }) => !(countDaysBetween(from, to) > MAX_REPORT_DAY_COUNT), {
    path: ['to'],
    error: 'too_big',
  });
export type ReportPeriod = z.infer<typeof reportPeriodSchema>;

/** Both dates are inclusive. `to` defaults to today and `from` to the first day of its month. */
export const reportQuerySchema = z.object(reportPeriodSchema.shape).partial();
export type ReportQuery = z.infer<typeof reportQuerySchema>;

const costedSaleCountSchema = z.int().describe('Sales with a purchase cost');

export const reportSchema = z.object({
  from: z.string(),
  to: z.string(),
  totalProfit: z.number(),
  soldCount: z.int().describe('All sales of the period, those with a missing cost included'),
  missingCostCount: z.int(),
  profitByBrand: z.array(
    z.object({
      brand: z.string().nullable(),
      profit: z.number(),
      soldCount: costedSaleCountSchema,
    }),
  ),
  weeklyProfit: z.array(
    z.object({
      week: z.string().describe('ISO week, such as 2026-W53'),
      startDate: z.string().describe("The week's Monday"),
      profit: z.number(),
      soldCount: costedSaleCountSchema,
    }),
  ),
  idleDays: z.int(),
  idleCapital: z.number().describe('As of today, whatever the period'),
  idleVehicles: z.array(
    z.object({
      vehicleId: z.string(),
      title: z.string(),
      daysInStock: z.int(),
      cost: z.number(),
      isCostMissing: z.boolean(),
    }),
  ),
});
export type Report = z.infer<typeof reportSchema>;
