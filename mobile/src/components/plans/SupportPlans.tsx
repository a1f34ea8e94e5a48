import { paidPlanSchema } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { openExternalLink } from '@/services/device/links';
import { PlanCard } from './PlanCard';

/** The plans without a billing vendor: the operator grants them on request. */
export function SupportPlans({
  userId,
  supportUrl,
}: {
  userId: string;
  supportUrl: string | null;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {paidPlanSchema.options.map((plan) => (
        <PlanCard key={plan} plan={plan} />
      ))}
      <AppText selectable variant="detail" color="muted">
        {t('plans.supportHint', { id: userId })}
      </AppText>
      {supportUrl ? (
        <Button
          icon="chatbubble-ellipses"
          label={t('plans.askSupport')}
          onPress={() => openExternalLink(supportUrl)}
        />
      ) : null}
    </>
  );
}
