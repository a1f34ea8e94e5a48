import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { TINT_CLASSES, type Tone } from './Badge';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Notice({ message, tone = 'brand', icon, action }: NoticeProps): ReactNode {
  const isDanger = tone === 'danger';
  return (
    <View
      role={isDanger ? 'alert' : 'status'}
      className={`flex-row items-center gap-2 rounded-xl px-3 ${TINT_CLASSES[tone]}`}
    >
      <Icon name={icon ?? (isDanger ? 'warning' : 'information-circle')} color={tone} />
      <AppText variant="detail" className="flex-1 py-3">
        {message}
      </AppText>
      {action && <Button variant="text" className="max-w-[40%]" {...action} />}
    </View>
  );
}
