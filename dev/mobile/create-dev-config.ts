import type { ExpoConfig } from 'expo/config';
import path from 'node:path';
import { createAppConfig } from '../../mobile/create-app-config';

/** The app's configuration, plus trust in the dev CA for debug builds. */
export function createDevConfig(): ExpoConfig {
  const stateDirectory = path.resolve(
    __dirname,
    '../..',
    process.env.DEV_STATE_DIRECTORY || '.dev',
  );
  return createAppConfig({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    pins: [],
    debugCaFile: path.join(stateDirectory, 'ca.pem'),
  });
}
