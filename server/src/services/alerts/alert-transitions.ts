import type { Alert } from '@tabelou/contract';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { Transaction } from '../../core/database';
import { alerts } from '../../models/alerts';
import { vehicles } from '../../models/vehicles';
import { buildAlertCondition } from './alert-conditions';
import type { DealerStock } from './dealer-stock';

// Both statements skip locked rows and leave them to the next run. Waiting could deadlock with a
// seller who deletes vehicles, and with them their alerts.

/** Resolves the dealer's open alerts whose condition no longer holds, and returns their count. */
export async function resolveAlerts(transaction: Transaction, stock: DealerStock): Promise<number> {
  const staleAlertIds = transaction
    .select({ id: alerts.id })
    .from(alerts)
    .where(
      and(
        eq(alerts.userId, stock.userId),
        eq(alerts.state, 'open'),
        not(buildAlertCondition(stock, alerts)),
      ),
    )
    .for('update', { skipLocked: true });
  const { rowCount } = await transaction
    .update(alerts)
    .set({ state: 'resolved' })
    .where(inArray(alerts.id, staleAlertIds));
  return rowCount ?? 0;
}

/**
 * Opens an alert for each vehicle whose condition still holds and that has no open or dismissed
 * one, and returns their count. The list shows them in the order of `vehicleIds`.
 */
export async function raiseAlerts(
  transaction: Transaction,
  stock: DealerStock,
  { kind, vehicleIds, now }: { kind: Alert['kind']; vehicleIds: string[]; now: Date },
): Promise<number> {
  if (vehicleIds.length === 0) return 0;
  const { rowCount } = await transaction.execute(sql`
    insert into ${alerts} (user_id, vehicle_id, kind, created_at)
    select ${stock.userId}, ${vehicles.id}, ${kind}, ${now}
    from unnest(${sql.param(vehicleIds)}::uuid[]) with ordinality as ranked (id, rank)
    join ${vehicles} on ${vehicles.id} = ranked.id
    where ${buildAlertCondition(stock, { kind: sql`${kind}::alert_kind`, vehicleId: sql`ranked.id` })}
    order by ranked.rank desc
    for key share of ${vehicles} skip locked
    on conflict (vehicle_id, user_id, kind) do update
    set state = 'open', created_at = excluded.created_at, sequence_number = excluded.sequence_number
    where ${alerts.state} = 'resolved'`);
  return rowCount ?? 0;
}
