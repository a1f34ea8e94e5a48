import path from 'node:path';
// @ts-expect-error The preset's declaration file exports nothing.
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { PALETTES } from './src/constants/theme';

export default {
  content: [path.join(__dirname, 'src/**/*.tsx')],
  presets: [nativewindPreset],
  darkMode: 'class',
  // react-native-web has its own reset, and Tailwind's overrides the placeholder colour.
  corePlugins: { preflight: false },
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((name) => [name, `var(--color-${name})`]),
      ),
    },
  },
} satisfies Config;
