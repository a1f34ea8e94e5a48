import { differenceInDays } from 'date-fns/differenceInDays';
import { readCertificateFile } from '../core/server-certificate';
import type { ServiceContext } from '../services/context';
import type { ProviderState } from '../services/fipe/provider-state';
import { getFipeStatus } from '../services/fipe/status';
import { countJobs } from '../services/job-queue/job-counts';

function describeProvider(state: ProviderState): string {
  const { lastSuccessAt, lastFailureAt, lastFailureMessage, pausedUntil } = state;
  const failure = lastFailureAt
    ? `${lastFailureAt.toISOString()} (${lastFailureMessage})`
    : 'never';
  const pause = pausedUntil ? `; paused until ${pausedUntil.toISOString()}` : '';
  return `last success ${lastSuccessAt?.toISOString() ?? 'never'}; last failure ${failure}${pause}`;
}

function describeCertificate(certFile: string, now: Date): string {
  try {
    const expiresAt = new Date(readCertificateFile('TLS_CERT_FILE', certFile)[1].validTo);
    return expiresAt > now
      ? `expires ${expiresAt.toISOString()} (in ${differenceInDays(expiresAt, now)} days)`
      : `EXPIRED ${expiresAt.toISOString()}`;
  } catch (error) {
    return (error as Error).message;
  }
}

export async function describeStatus(context: ServiceContext, certFile?: string): Promise<string> {
  const { currentTable, storedMonthCount, tableProvider, apiProvider, quota, badges } =
    await getFipeStatus(context);
  const jobs = await countJobs(context);
  const badgeShare = badges.currentBadgePercent === null ? '' : ` (${badges.currentBadgePercent}%)`;
  return [
    `Current FIPE month: ${currentTable ? `${currentTable.referenceMonth}, ${currentTable.rowCount} rows` : 'none'}`,
    `Stored months: ${storedMonthCount}`,
    `Table provider: ${describeProvider(tableProvider)}`,
    `Per-vehicle provider: ${describeProvider(apiProvider)}`,
    `Quota left: ${quota.remainingCount} of ${quota.dailyLimit} requests`,
    `Active ads with a current badge: ${badges.currentBadgeCount} of ${badges.activeAdCount}${badgeShare}`,
    `Active ads with an outdated badge: ${badges.outdatedBadgeCount}`,
    `Jobs: ${jobs.runningCount} running, ${jobs.dueCount} due, ${jobs.failedCount} failed at their last attempt`,
    `TLS certificate: ${certFile ? describeCertificate(certFile, context.getNow()) : 'TLS_CERT_FILE is not set'}`,
  ].join('\n');
}
