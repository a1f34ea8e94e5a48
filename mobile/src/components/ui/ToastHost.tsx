import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '@/stores/toast-store';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 4500;

/** Shows the toast at the top, where neither the keyboard nor a main action is. */
export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      role="status"
      className="pointer-events-none absolute inset-x-4 min-h-14 justify-center rounded-xl bg-foreground px-4 py-2"
      style={{ top: insets.top + 8 }}
    >
      <AppText variant="label" color="background">
        {toast.message}
      </AppText>
    </View>
  );
}
