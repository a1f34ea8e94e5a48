import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces Android's back action while the component is mounted. `onBack` must be stable. */
export function useSystemBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
