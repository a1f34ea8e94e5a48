import type { User } from '@tabelou/contract';
import { resetBulkEntry } from '@/stores/bulk-entry-store';
import { useOfflineDraftStore } from '@/stores/offline-draft-store';
import { useSearchCacheStore } from '@/stores/search-cache-store';
import { useSessionStore } from '@/stores/session-store';
import { createSession, revokeSession } from './api/account.api';
import { getAppServices } from './app-services';
import { queryClient } from './query-client';
import { clearToken, readToken, writeToken } from './token-storage';

export async function restoreSession(): Promise<void> {
  const { photoFiles, reportError } = getAppServices();
  try {
    await Promise.all([
      useSessionStore.persist.rehydrate(),
      useOfflineDraftStore.persist.rehydrate(),
    ]);
    // The iOS keychain outlives an uninstall; a token without a stored profile is such a leftover.
    if (useSessionStore.getState().user) useSessionStore.setState({ token: await readToken() });
    if (useOfflineDraftStore.persist.hasHydrated()) {
      const { drafts } = useOfflineDraftStore.getState();
      await photoFiles.removeAllExcept(drafts.flatMap(({ photos }) => photos.map(({ id }) => id)));
    }
  } catch (error) {
    reportError(error);
  }
  useSessionStore.setState({ isRestored: true });
}

/** Resolves to null when the user cancels. */
export async function signIn(): Promise<User | null> {
  const idToken = await getAppServices().identity.requestIdToken();
  if (idToken === null) return null;
  const { token, user } = await createSession(idToken);
  const previousUser = useSessionStore.getState().user;
  if (previousUser && previousUser.id !== user.id) await clearUserData();
  await writeToken(token);
  useSessionStore.setState({ token, user });
  void queryClient.invalidateQueries();
  return user;
}

/** Removes everything that the device holds about the user. */
export async function clearUserData(): Promise<void> {
  const services = getAppServices();
  await clearToken();
  useSessionStore.setState({ user: null });
  useOfflineDraftStore.setState({ drafts: [] });
  useSearchCacheStore.setState({ ads: null });
  resetBulkEntry([]);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'search' });
  await Promise.all([services.photoFiles.removeAllExcept([]), services.clearCaches()]);
}

export async function signOut(): Promise<void> {
  // Signing out works offline too; the server's session then ends at its expiry.
  await revokeSession().catch(() => undefined);
  await clearUserData();
}
