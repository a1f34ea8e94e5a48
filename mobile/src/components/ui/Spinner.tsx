import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

export function Spinner({ color = 'brand' }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={usePalette()[color]} />;
}
