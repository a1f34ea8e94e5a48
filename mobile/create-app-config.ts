import type { ExpoConfig } from 'expo/config';
import path from 'node:path';
import type withTransportSecurity from './plugins/with-transport-security';

const APPLICATION_ID = 'br.com.tabelou.app';
const BRAND_COLOR = '#1549C9';

/** The dev project extends this configuration from another directory. */
function resolveProjectFile(relativePath: string): string {
  return path.join(__dirname, relativePath);
}

export function createAppConfig(
  transportSecurity: Parameters<typeof withTransportSecurity>[1],
): ExpoConfig {
  return {
    name: 'Tabelou',
    slug: 'tabelou',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    // The second scheme receives Google's sign-in redirect.
    scheme: ['tabelou', APPLICATION_ID],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveProjectFile('assets/icon.png'),
    locales: {
      en: {
        ios: {
          NSMotionUsageDescription: 'Tabelou does not use motion data.',
          NSCameraUsageDescription: 'Tabelou uses the camera to photograph your vehicle.',
          NSPhotoLibraryUsageDescription: 'Tabelou uses the photos that you choose for your ad.',
          NSLocationWhenInUseUsageDescription: 'Tabelou uses your location to find your city.',
        },
      },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: 'pt-BR' },
    },
    android: {
      package: APPLICATION_ID,
      blockedPermissions: ['android.permission.RECORD_AUDIO'],
      adaptiveIcon: {
        backgroundColor: BRAND_COLOR,
        foregroundImage: resolveProjectFile('assets/mark.png'),
        monochromeImage: resolveProjectFile('assets/mark.png'),
      },
    },
    extra: { hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY) },
    plugins: [
      [resolveProjectFile('plugins/with-transport-security'), transportSecurity],
      ['expo-router', { sitemap: false }],
      'expo-font',
      'expo-image',
      'expo-web-browser',
      // The plugin uploads source maps, and fails a release build that has no Sentry project.
      ...(process.env.SENTRY_PROJECT ? ['@sentry/react-native/expo'] : []),
      ['expo-localization', { supportedLocales: ['pt-BR', 'en'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: resolveProjectFile('assets/mark.png'),
          imageWidth: 240,
          backgroundColor: BRAND_COLOR,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'O Tabelou usa a câmera para fotografar seu veículo.',
          photosPermission: 'O Tabelou usa as fotos que você escolher para o anúncio.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'O Tabelou usa sua localização para encontrar sua cidade.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: 'O Tabelou não usa dados de movimento.',
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    ],
  };
}
