import type { AdSummary, Alert, Page } from '@tabelou/contract';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { createNotFoundError } from '../../core/errors';
import { buildPage, decodeCursor } from '../../core/pagination';
import { alerts } from '../../models/alerts';
import { vehicles } from '../../models/vehicles';
import type { ServiceContext } from '../context';
import { AD_SUMMARY_COLUMNS, buildAdSummaries } from '../vehicles/ad-summaries';
import { buildAlertCondition } from './alert-conditions';
import { formatIdleMessage, formatOpportunityMessage } from './alert-messages';
import { getDealerStock, type DealerStock } from './dealer-stock';

const PAGE_SIZE = 50;

/** The daily job resolves alerts; between its runs, reads check each condition themselves. */
function buildOpenCondition(stock: DealerStock): SQL | undefined {
  return and(
    eq(alerts.userId, stock.userId),
    eq(alerts.state, 'open'),
    buildAlertCondition(stock, alerts),
  );
}

export async function countOpenAlerts(
  context: ServiceContext,
  stock: DealerStock,
): Promise<number> {
  return context.database.$count(alerts, buildOpenCondition(stock));
}

export async function listOpenAlerts(
  context: ServiceContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Alert>> {
  const lastSequenceNumber = decodeCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const stock = await getDealerStock(context, userId);
  const rows = await context.database
    .select({ alert: alerts, vehicle: AD_SUMMARY_COLUMNS })
    .from(alerts)
    .innerJoin(vehicles, and(eq(vehicles.id, alerts.vehicleId), eq(vehicles.status, 'active')))
    .where(and(buildOpenCondition(stock), lt(alerts.sequenceNumber, lastSequenceNumber)))
    .orderBy(desc(alerts.sequenceNumber))
    .limit(PAGE_SIZE + 1);
  const page = buildPage(rows, PAGE_SIZE, ({ alert }) => alert.sequenceNumber);
  const vehicleRows = page.items.map(({ vehicle }) => vehicle);
  const ads = await buildAdSummaries(context, context.database, vehicleRows);
  const items = page.items.map(({ alert: { id, vehicleId, kind, state, createdAt } }, index) => {
    const ad = ads[index] as AdSummary;
    const daysInStock =
      stock.idleVehicles.find((idle) => idle.id === vehicleId)?.daysInStock ?? null;
    const message =
      daysInStock === null ? formatOpportunityMessage(ad) : formatIdleMessage(ad, daysInStock);
    return {
      id,
      vehicleId,
      kind,
      state,
      message,
      ad,
      daysInStock,
      createdAt: createdAt.toISOString(),
    };
  });
  return { items, nextCursor: page.nextCursor };
}

export async function dismissAlert(
  { database }: ServiceContext,
  userId: string,
  alertId: string,
): Promise<void> {
  const { rowCount } = await database
    .update(alerts)
    .set({ state: 'dismissed' })
    .where(and(eq(alerts.id, alertId), eq(alerts.userId, userId)));
  if (rowCount === 0) throw createNotFoundError('alert', alertId);
}
