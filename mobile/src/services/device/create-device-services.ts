import { Image } from 'expo-image';
import type { AppServices } from '../app-services';
import { reportError } from './crash-reporting';
import { googleIdentity } from './google-identity';
import { isMapAvailable, NativeCityMap } from './NativeCityMap';
import { photoFiles } from './photo-files';
import { secureStorage } from './secure-storage';
import { removeSharedFiles, sharing } from './sharing';

export function createDeviceServices(): AppServices {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
    secureStorage,
    identity: googleIdentity,
    billing: null,
    push: null,
    photoFiles,
    sharing,
    CityMap: isMapAvailable() ? NativeCityMap : null,
    async clearCaches() {
      removeSharedFiles();
      await Image.clearDiskCache();
    },
    reportError,
  };
}
