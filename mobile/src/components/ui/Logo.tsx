import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import logoSource from '../../../assets/logo.svg';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Image source={logoSource} accessibilityLabel="Tabelou" style={{ width: size, height: size }} />
  );
}
