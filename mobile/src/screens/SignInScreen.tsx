import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FeatureRow } from '@/components/ui/FeatureRow';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { ActionBar, Screen, ScrollContent } from '@/components/ui/Screen';
import { useFavoriteMutation } from '@/hooks/useFavorite';
import { navigateBack } from '@/services/navigation';
import { signIn } from '@/services/session';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { favoriteId } = useLocalSearchParams<{ favoriteId?: string }>();
  const favoriteMutation = useFavoriteMutation();
  const signInMutation = useMutation({ mutationFn: signIn, meta: { showsOwnError: true } });

  function startSignIn(): void {
    signInMutation.mutate(undefined, {
      onSuccess(user) {
        if (!user) return;
        if (favoriteId) favoriteMutation.mutate({ vehicleId: favoriteId, isFavorite: true });
        if (user.isOnboarded) navigateBack();
        else router.replace('/onboarding');
      },
    });
  }

  return (
    <Screen title={t('signIn.title')}>
      <ScrollContent>
        <View className="items-center gap-4 py-6">
          <Logo size={88} />
          <AppText variant="title" className="text-center">
            {t('signIn.headline')}
          </AppText>
        </View>
        <Card>
          <FeatureRow icon="heart" label={t('signIn.benefits.favorites')} />
          <FeatureRow icon="car-sport" label={t('signIn.benefits.selling')} />
          <FeatureRow icon="pricetag" label={t('signIn.benefits.pricing')} />
        </Card>
      </ScrollContent>
      <ActionBar>
        {signInMutation.isError && (
          <Notice
            tone="danger"
            message={t('signIn.failed')}
            action={{ label: t('common.retry'), onPress: startSignIn }}
          />
        )}
        <Button
          icon="logo-google"
          label={t('signIn.google')}
          isLoading={signInMutation.isPending}
          onPress={startSignIn}
        />
      </ActionBar>
    </Screen>
  );
}
