import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '@/components/account/ProfileForm';
import type { UserScreenProps } from '@/components/account/requireUser';
import { Screen } from '@/components/ui/Screen';
import { useSystemBack } from '@/hooks/useSystemBack';
import { navigateBack } from '@/services/navigation';
import { signOut } from '@/services/session';

function cancelOnboarding(): void {
  void signOut().then(navigateBack);
}

export function OnboardingScreen({ user }: UserScreenProps): ReactNode {
  const { t } = useTranslation();
  useSystemBack(cancelOnboarding);
  return (
    <Screen
      title={t('profile.onboardingTitle')}
      subtitle={t('profile.onboardingSubtitle')}
      onBack={cancelOnboarding}
    >
      <ProfileForm user={user} submitLabel={t('common.continue')} />
    </Screen>
  );
}
