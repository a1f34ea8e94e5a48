import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { usePalette } from '@/hooks/usePalette';
import { queryClient } from '@/services/query-client';
import { useCurrentUser, useSessionStore } from '@/stores/session-store';
import { SessionTasks } from './SessionTasks';
import { ThemeRoot } from './ThemeRoot';

export function RootLayout(): ReactNode {
  const palette = usePalette();
  const user = useCurrentUser();
  const [areFontsLoaded, fontError] = useFonts(Ionicons.font);
  const isReady =
    useSessionStore((state) => state.isRestored) && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeRoot>
          <SheetHost>
            <Stack
              screenOptions={{
                headerShown: false,
                contentStyle: { backgroundColor: palette.background },
              }}
            >
              <Stack.Screen name="(tabs)" />
              <Stack.Screen name="onboarding" options={{ gestureEnabled: false }} />
            </Stack>
          </SheetHost>
          <ToastHost />
          {user && <SessionTasks key={user.id} user={user} />}
        </ThemeRoot>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
