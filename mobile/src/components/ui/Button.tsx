import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { classes: 'min-h-12 px-4 bg-brand', color: 'on-brand' },
  secondary: { classes: 'min-h-12 px-3 bg-brand-tint', color: 'brand' },
  danger: { classes: 'min-h-12 px-4 bg-danger', color: 'on-brand' },
  text: { classes: 'min-h-11 min-w-11 px-2', color: 'brand' },
} as const;

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  className = '',
}: ButtonProps): ReactNode {
  const { classes, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70 ${classes} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText
        variant={variant === 'text' ? 'label' : 'strong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
