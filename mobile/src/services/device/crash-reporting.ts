import * as Sentry from '@sentry/react-native';
import { redactText } from '@/lib/redaction';

/** Keeps request breadcrumbs alone, without query or body. The others can quote screen text. */
function scrubBreadcrumb({
  category,
  data,
  timestamp,
  type,
}: Sentry.Breadcrumb): Sentry.Breadcrumb | null {
  if (type !== 'http') return null;
  const url = String(data?.url).split('?')[0];
  return {
    category,
    timestamp,
    type,
    data: { method: data?.method, status_code: data?.status_code, url },
  };
}

function scrubEvent({ request, user, extra, ...event }: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    message: event.message && redactText(event.message),
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => scrubBreadcrumb(breadcrumb) ?? []),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: exception.value && redactText(exception.value),
      })),
    },
  };
}

/** Installs the handlers for unhandled errors. Without `dsn` nothing is collected. */
export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn?.startsWith('https://')) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
