import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeRoot } from '@/components/layout/ThemeRoot';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getAppServices } from '@/services/app-services';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => {
    getAppServices().reportError(error);
  }, [error]);
  return (
    <ThemeRoot>
      <Screen isTab title={t('common.appName')}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('errors.internal_error')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </Screen>
    </ThemeRoot>
  );
}
