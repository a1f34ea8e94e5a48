import type { User } from '@tabelou/contract';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { useSessionStore } from '@/stores/session-store';
import { SignInPrompt } from './SignInPrompt';

export interface UserScreenProps {
  user: User;
}

/**
 * Shows a guest the way to Sign-in instead of `UserScreen`. When a session expires the screen is
 * hidden but stays mounted, so that a half-filled form is still there after signing in again.
 */
export function requireUser(
  UserScreen: ComponentType<UserScreenProps>,
  { isTab = false } = {},
): ComponentType {
  return function GuardedScreen(): ReactNode {
    const { t } = useTranslation();
    const { token, user } = useSessionStore();
    return (
      <>
        {user && (
          <View key={user.id} className={token ? 'flex-1' : 'hidden'}>
            <UserScreen user={user} />
          </View>
        )}
        {!token && (
          <Screen isTab={isTab} title={t('tabs.profile')}>
            <SignInPrompt icon="person-outline" title={t('profile.guestTitle')} />
          </Screen>
        )}
      </>
    );
  };
}
