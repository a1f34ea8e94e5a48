import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="compass-outline"
        title={t('common.pageNotFound')}
        action={{ label: t('common.goToSearch'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
