import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '@/components/account/ProfileForm';
import type { UserScreenProps } from '@/components/account/requireUser';
import { Screen } from '@/components/ui/Screen';

export function EditProfileScreen({ user }: UserScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.edit')}>
      <ProfileForm user={user} submitLabel={t('common.save')} />
    </Screen>
  );
}
