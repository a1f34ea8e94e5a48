import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/Screen';

export function SignInPrompt(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        {...props}
        action={{ label: t('signIn.title'), onPress: () => router.push('/sign-in') }}
      />
    </ScrollContent>
  );
}
