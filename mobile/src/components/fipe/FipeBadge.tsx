import type { PriceComparison } from '@tabelou/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { formatMoney, formatMonth } from '@/i18n/format';
import { formatBadgeLabel } from '@/lib/vehicle-text';

const LEVEL_ICONS = {
  below: 'arrow-down-circle',
  near: 'remove-circle',
  above: 'arrow-up-circle',
} as const;

interface FipeBadgeProps {
  comparison: Pick<
    PriceComparison,
    'differencePercent' | 'priceLevel' | 'referenceValue' | 'referenceMonth'
  > | null;
}

export function FipeBadge({ comparison }: FipeBadgeProps): ReactNode {
  const { t } = useTranslation();
  if (!comparison)
    return <Badge tone="near" icon="help-circle-outline" label={t('fipe.unavailable')} />;
  const label = formatBadgeLabel(comparison.differencePercent);
  return (
    <Badge
      tone={comparison.priceLevel}
      icon={LEVEL_ICONS[comparison.priceLevel]}
      label={label}
      description={t('fipe.badgeDescription', {
        badge: label,
        value: formatMoney(comparison.referenceValue),
        month: formatMonth(comparison.referenceMonth),
      })}
    />
  );
}
