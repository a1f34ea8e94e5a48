import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '@/i18n/error-messages';
import { hasErrorCode } from '@/lib/api-error';
import { openPlans } from '@/services/navigation';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

interface QueryStateProps {
  query: { error: Error | null; refetch(): unknown };
}

/** Stands in for content that has no data: a skeleton while it loads, else its error. */
export function QueryPlaceholder({
  query,
  skeletonClassName = 'h-28',
}: QueryStateProps & { skeletonClassName?: string }): ReactNode {
  const { t } = useTranslation();
  if (!query.error) {
    return (
      <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {[1, 0.7, 0.4].map((opacity) => (
          <View
            key={opacity}
            className={`rounded-2xl bg-card ${skeletonClassName}`}
            style={{ opacity }}
          />
        ))}
      </View>
    );
  }
  const isOffline = hasErrorCode(query.error, 'network_error');
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'common.offline' : 'common.loadFailed')}
      message={describeError(query.error)}
      action={
        hasErrorCode(query.error, 'plan_required')
          ? { label: t('inventory.seePlans'), onPress: openPlans }
          : { label: t('common.retry'), onPress: query.refetch }
      }
    />
  );
}

/** Says that the content on screen is old because its refresh failed. */
export function StaleNotice({ query }: QueryStateProps): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return null;
  return (
    <Notice
      tone="near"
      icon="cloud-offline-outline"
      message={t(
        hasErrorCode(query.error, 'network_error') ? 'common.offlineBanner' : 'common.staleBanner',
      )}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
