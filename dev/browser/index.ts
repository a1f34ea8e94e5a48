import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import i18next from 'i18next';
import { createAppRoot } from '@/create-app-root';
import { FakeBilling } from '../mobile/stand-ins/fake-billing';
import { emitTestAlert, fakePush } from '../mobile/stand-ins/fake-push';
import { testIdentity } from '../mobile/stand-ins/test-identity';
import { browserPhotoFiles } from './stand-ins/browser-photo-files';
import { browserSharing } from './stand-ins/browser-sharing';
import { OutlineMap } from './stand-ins/OutlineMap';

Object.assign(globalThis, { emitTestAlert });
document.documentElement.lang = i18next.language;

registerRootComponent(
  createAppRoot({
    // The preview listens on the port after the API's.
    apiUrl: `https://${location.hostname}:${Number(location.port) - 1}`,
    secureStorage: AsyncStorage,
    identity: testIdentity,
    billing: new FakeBilling(),
    push: fakePush,
    photoFiles: browserPhotoFiles,
    sharing: browserSharing,
    CityMap: OutlineMap,
    // A page cannot clear the browser's HTTP cache.
    clearCaches: async () => undefined,
    reportError: console.info,
  }),
);
