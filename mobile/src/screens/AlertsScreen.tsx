import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertCard } from '@/components/alerts/AlertCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { dismissAlert, fetchAlerts } from '@/services/api/alerts.api';

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const alerts = usePagedQuery(['alerts'], fetchAlerts);
  const dismissal = useMutation({
    mutationFn: dismissAlert,
    onSettled: () => alerts.query.refetch(),
  });
  return (
    <Screen
      title={t('alerts.title')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('alerts.settings')}
          onPress={() => router.push('/alert-settings')}
        />
      }
    >
      <PagedList
        {...alerts}
        getKey={(alert) => alert.id}
        renderItem={(alert) => (
          <AlertCard
            alert={alert}
            isDismissing={dismissal.isPending && dismissal.variables === alert.id}
            onDismiss={() => dismissal.mutate(alert.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('alerts.empty')}
            message={t('alerts.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
