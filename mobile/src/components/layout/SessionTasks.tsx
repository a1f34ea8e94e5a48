import type { User } from '@tabelou/contract';
import { useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { fetchProfile, savePushToken } from '@/services/api/account.api';
import { getAppServices } from '@/services/app-services';
import { syncOfflineDrafts } from '@/services/draft-sync';
import { invalidateVehicleQueries } from '@/services/query-client';
import { useOfflineDraftStore } from '@/stores/offline-draft-store';
import { updateCurrentUser } from '@/stores/session-store';
import { showToast } from '@/stores/toast-store';

const DRAFT_SYNC_INTERVAL_MS = 10_000;

/** Runs the background work of a signed-in user. It draws nothing. */
export function SessionTasks({ user }: { user: User }): null {
  const pathname = usePathname();
  const hasOfflineDrafts = useOfflineDraftStore(({ drafts }) => drafts.length > 0);
  const hasAlerts = user.plan !== 'free';

  useQuery({
    queryKey: ['profile'],
    async queryFn() {
      const profile = await fetchProfile();
      updateCurrentUser(profile);
      return profile;
    },
  });

  useQuery({
    queryKey: ['draft-sync'],
    queryFn: syncOfflineDrafts,
    enabled: hasOfflineDrafts,
    staleTime: 0,
    retry: false,
    refetchInterval: DRAFT_SYNC_INTERVAL_MS,
  });

  useEffect(() => {
    if (!user.isOnboarded && !['/sign-in', '/onboarding'].includes(pathname))
      router.navigate('/onboarding');
  }, [user.isOnboarded, pathname]);

  useEffect(() => {
    const { push, reportError } = getAppServices();
    if (!push || !hasAlerts) return;
    // After a failed registration, alerts still show in the app.
    push.register().then(savePushToken).catch(reportError);
    return push.onReceive((message) => {
      showToast(message);
      invalidateVehicleQueries();
    });
  }, [hasAlerts]);

  return null;
}
