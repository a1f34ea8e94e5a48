import { formatPhone } from '@tabelou/contract';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openDeleteAccountSheet } from '@/components/account/DeleteAccountSheet';
import type { UserScreenProps } from '@/components/account/requireUser';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { confirmAction } from '@/components/ui/prompts';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useProfileMutation } from '@/hooks/useProfileMutation';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { formatCity } from '@/lib/vehicle-text';
import { signOut } from '@/services/session';
import { useOfflineDraftStore } from '@/stores/offline-draft-store';

async function confirmSignOut(): Promise<void> {
  const hasUnsentDrafts = useOfflineDraftStore.getState().drafts.length > 0;
  const isConfirmed = await confirmAction({
    title: t('profile.signOut'),
    message: t(hasUnsentDrafts ? 'profile.signOutUnsent' : 'profile.signOutMessage'),
    confirmLabel: t('profile.signOut'),
    isDestructive: hasUnsentDrafts,
  });
  if (isConfirmed) await signOut();
}

export function ProfileScreen({ user }: UserScreenProps): ReactNode {
  const profileMutation = useProfileMutation();
  useRefetchOnFocus('profile');
  const details = [
    user.storeName,
    user.city && user.state && formatCity(user.city, user.state),
    user.contactPhone && formatPhone(user.contactPhone),
  ];

  return (
    <Screen isTab title={t('tabs.profile')}>
      <ScrollContent>
        <Card className="flex-row items-center gap-4 p-4">
          <View className="h-16 w-16 items-center justify-center rounded-full bg-brand">
            <Icon name={user.storeName ? 'storefront' : 'person'} color="on-brand" size={28} />
          </View>
          <View className="flex-1">
            <AppText variant="heading">{user.displayName}</AppText>
            <AppText variant="detail" color="muted">
              {details.filter(Boolean).join('\n')}
            </AppText>
          </View>
        </Card>
        <Card className="px-4 py-2">
          <ListRow
            icon="create-outline"
            label={t('profile.edit')}
            onPress={() => router.push('/edit-profile')}
          />
          {user.role === 'buyer' && (
            <ListRow
              icon="car-sport-outline"
              label={t('profile.becomeSeller')}
              detail={t('profile.becomeSellerHint')}
              onPress={() =>
                profileMutation.mutate(
                  { role: 'seller' },
                  { onSuccess: () => router.navigate('/inventory') },
                )
              }
            />
          )}
          <ListRow
            icon="ribbon-outline"
            label={t('plans.title')}
            detail={t(`plans.names.${user.plan}`)}
            onPress={() => router.push('/plans')}
          />
        </Card>
        <Card className="px-4 py-2">
          <ListRow icon="log-out-outline" label={t('profile.signOut')} onPress={confirmSignOut} />
          <ListRow
            icon="trash-outline"
            label={t('profile.deleteData')}
            isDestructive
            onPress={openDeleteAccountSheet}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
