import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'foreground', size = 20 }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
