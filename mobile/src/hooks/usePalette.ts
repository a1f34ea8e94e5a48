import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '@/constants/theme';

/** For props that take a colour value; styles use the Tailwind classes of the same names. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
