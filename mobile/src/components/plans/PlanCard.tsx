import type { PaidPlan } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { formatMoney } from '@/i18n/format';

interface PlanCardProps {
  plan: PaidPlan;
  price?: number;
  children?: ReactNode;
}

export function PlanCard({ plan, price, children }: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText variant="heading">{t(`plans.names.${plan}`)}</AppText>
          <AppText variant="caption" color="muted">
            {t(`plans.periods.${plan}`)}
          </AppText>
        </View>
        {price !== undefined && (
          <AppText variant="figure" color="brand">
            {formatMoney(price)}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}
