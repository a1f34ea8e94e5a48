import { ACTIVE_AD_LIMITS, type User } from '@tabelou/contract';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserScreenProps } from '@/components/account/requireUser';
import { StorePlans } from '@/components/plans/StorePlans';
import { SupportPlans } from '@/components/plans/SupportPlans';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FeatureRow } from '@/components/ui/FeatureRow';
import { Notice } from '@/components/ui/Notice';
import { QueryPlaceholder } from '@/components/ui/QueryState';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { formatDate } from '@/i18n/format';
import { fetchPlanOptions } from '@/services/api/account.api';
import { getAppServices } from '@/services/app-services';

function PlanOffers({ user }: { user: User }): ReactNode {
  const { billing } = getAppServices();
  const query = useQuery({ queryKey: ['plan-options'], queryFn: fetchPlanOptions });
  if (!query.data) return <QueryPlaceholder query={query} />;
  if (billing && query.data.acceptsReceipts)
    return <StorePlans billing={billing} currentPlan={user.plan} />;
  return <SupportPlans userId={user.id} supportUrl={query.data.supportUrl} />;
}

export function PlansScreen({ user }: UserScreenProps): ReactNode {
  const { t } = useTranslation();
  const { reason } = useLocalSearchParams<{ reason?: 'limit' }>();
  useRefetchOnFocus('profile');
  const isFree = user.plan === 'free';
  return (
    <Screen title={t('plans.title')}>
      <ScrollContent>
        {reason === 'limit' && isFree && <Notice message={t('plans.limitPrompt')} />}
        <Card className="items-center p-4">
          <AppText variant="caption" color="muted">
            {t('plans.current')}
          </AppText>
          <AppText variant="figure" color="brand">
            {t(`plans.names.${user.plan}`)}
          </AppText>
          <AppText variant="detail" color="muted">
            {!isFree && user.planExpiresAt
              ? t('plans.validUntil', { date: formatDate(user.planExpiresAt) })
              : t('plans.adLimit', { limit: ACTIVE_AD_LIMITS[user.plan] })}
          </AppText>
        </Card>
        <Card className="gap-1 p-4">
          <AppText variant="label" color="muted">
            {t('plans.included')}
          </AppText>
          <FeatureRow
            icon="car-sport"
            label={t('plans.adLimit', { limit: ACTIVE_AD_LIMITS.monthly })}
          />
          <FeatureRow icon="grid" label={t('plans.features.bulk')} />
          <FeatureRow icon="stats-chart" label={t('plans.features.reports')} />
          <FeatureRow icon="notifications" label={t('plans.features.alerts')} />
        </Card>
        <PlanOffers user={user} />
      </ScrollContent>
    </Screen>
  );
}
