import type { AlertSettings } from '@tabelou/contract';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../core/database';
import { alertSettings } from '../../models/alerts';
import type { ServiceContext } from '../context';

const DEFAULT_SETTINGS: AlertSettings = { idleDays: 60, opportunityPct: 10, pushEnabled: true };

export async function getAlertSettings(
  context: ServiceContext,
  userId: string,
  executor: Executor = context.database,
): Promise<AlertSettings> {
  const { idleDays, opportunityPct, pushEnabled } = alertSettings;
  const [settings = DEFAULT_SETTINGS] = await executor
    .select({ idleDays, opportunityPct, pushEnabled })
    .from(alertSettings)
    .where(eq(alertSettings.userId, userId));
  return settings;
}

export async function saveAlertSettings(
  { database }: ServiceContext,
  userId: string,
  settings: AlertSettings,
): Promise<AlertSettings> {
  await database
    .insert(alertSettings)
    .values({ userId, ...settings })
    .onConflictDoUpdate({ target: alertSettings.userId, set: settings });
  return settings;
}
