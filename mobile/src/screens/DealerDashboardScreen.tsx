import type { Dashboard } from '@tabelou/contract';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import type { UserScreenProps } from '@/components/account/requireUser';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryPlaceholder, StaleNotice } from '@/components/ui/QueryState';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { StatCard, StatCardGroup } from '@/components/ui/StatCard';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { formatMoney, formatNumber } from '@/i18n/format';
import { fetchDashboard } from '@/services/api/reports.api';

function openReports(): void {
  router.push('/reports');
}

function openAlerts(): void {
  router.push('/alerts');
}

function DashboardCards({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <StatCardGroup>
        <StatCard
          icon="car-sport"
          label={t('dashboard.activeCount')}
          value={formatNumber(dashboard.activeCount)}
          onPress={openReports}
        />
        <StatCard
          icon="wallet"
          label={t('dashboard.stockValue')}
          value={formatMoney(dashboard.stockValue)}
          onPress={openReports}
        />
        <StatCard
          icon="hourglass"
          label={t('dashboard.idleCapital')}
          value={formatMoney(dashboard.idleCapital)}
          onPress={openReports}
        />
        <StatCard
          icon="calendar"
          label={t('dashboard.averageDays')}
          value={formatNumber(dashboard.averageDaysInStock) || '–'}
          onPress={openReports}
        />
        <StatCard
          icon="trending-up"
          label={t('dashboard.monthProfit')}
          value={formatMoney(dashboard.monthProfit)}
          color={dashboard.monthProfit < 0 ? 'danger' : undefined}
          onPress={() => router.push({ pathname: '/reports', params: { period: 'thisMonth' } })}
        />
        <StatCard
          icon="notifications"
          label={t('dashboard.openAlerts')}
          value={formatNumber(dashboard.openAlertCount)}
          onPress={openAlerts}
        />
      </StatCardGroup>
      <Button icon="bar-chart" label={t('reports.title')} onPress={openReports} />
      {dashboard.missingCostCount > 0 && (
        <Notice message={t('dashboard.missingCost', { count: dashboard.missingCostCount })} />
      )}
    </>
  );
}

export function DealerDashboardScreen({ user }: UserScreenProps): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['dashboard'], queryFn: fetchDashboard });
  const refreshProps = usePullToRefresh(query.refetch);
  useRefetchOnFocus('dashboard');
  return (
    <Screen
      isTab
      title={t('tabs.dashboard')}
      subtitle={user.storeName ?? user.displayName}
      actions={
        <IconButton
          icon="notifications-outline"
          label={t('alerts.title')}
          count={query.data?.openAlertCount}
          onPress={openAlerts}
        />
      }
    >
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        {query.data && <StaleNotice query={query} />}
        {query.data ? (
          <DashboardCards dashboard={query.data} />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
}
