import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.PROPERTY_TEST_SEED ?? 20261001) });

Object.assign(process.env, {
  EXPO_PUBLIC_API_URL: 'https://localhost:8443',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
});

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'pt' }] }));
