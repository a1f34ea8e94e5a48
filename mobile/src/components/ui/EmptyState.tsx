import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 px-6 py-12">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-brand-tint">
        <Icon name={icon} color="brand" size={36} />
      </View>
      <AppText variant="heading" className="text-center">
        {title}
      </AppText>
      {message ? (
        <AppText variant="detail" color="muted" className="text-center">
          {message}
        </AppText>
      ) : null}
      {action && <Button className="mt-4 min-w-40" {...action} />}
    </View>
  );
}
