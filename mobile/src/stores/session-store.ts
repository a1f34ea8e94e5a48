import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@tabelou/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SessionState {
  isRestored: boolean;
  token: string | null;
  /** Stored for an offline start. It outlasts an expired token, to identify the drafts' owner. */
  user: User | null;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ isRestored: false, token: null, user: null }), {
    name: 'profile',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ user }) => ({ user }),
    skipHydration: true,
  }),
);

/** Returns null for a guest. */
export function useCurrentUser(): User | null {
  return useSessionStore(({ token, user }) => (token ? user : null));
}

/** Ignores a response that arrives after its user has signed out. */
export function updateCurrentUser(user: User): void {
  useSessionStore.setState((state) => (state.user?.id === user.id ? { user } : state));
}
