import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useCurrentUser } from '@/stores/session-store';

const TABS = [
  { routeName: 'index', labelKey: 'search', icon: 'search' },
  { routeName: 'favorites', labelKey: 'favorites', icon: 'heart' },
  { routeName: 'inventory', labelKey: 'inventory', icon: 'car-sport' },
  { routeName: 'dashboard', labelKey: 'dashboard', icon: 'stats-chart' },
  { routeName: 'profile', labelKey: 'profile', icon: 'person' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const hasPaidPlan = user !== null && user.plan !== 'free';
  const visibility: Record<string, boolean> = {
    inventory: user?.role === 'seller' || hasPaidPlan,
    dashboard: hasPaidPlan,
  };

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.filter(({ routeName }) => visibility[routeName] ?? true).map(
        ({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'brand' : 'muted';
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              className="flex-1 items-center gap-1 py-2 active:opacity-70"
            >
              <View
                collapsable={false}
                className={`h-8 w-14 items-center justify-center rounded-full ${isSelected ? 'bg-brand-tint' : 'bg-background'}`}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={22} />
              </View>
              <AppText variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`tabs.${labelKey}`)}
              </AppText>
            </Pressable>
          );
        },
      )}
    </View>
  );
}

export function TabLayout(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
