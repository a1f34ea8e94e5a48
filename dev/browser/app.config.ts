import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createDevConfig } from '../mobile/create-dev-config';

// The plugins configure native projects, and the preview has none.
const config: ExpoConfig = {
  ...createDevConfig(),
  platforms: ['web'],
  plugins: [],
  web: { output: 'single' },
};

export default config;
