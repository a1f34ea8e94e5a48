import type { LocationQuery } from '@tabelou/contract';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

let wasLastRequestRefused = false;

export async function isLocationDenied(): Promise<boolean> {
  const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
  // Android also reports an expired "Only this time" grant as denied.
  const isExpiredGrant = Platform.OS === 'android' && canAskAgain && !wasLastRequestRefused;
  return status === Location.PermissionStatus.DENIED && !isExpiredGrant;
}

/** Rounds to about 1 km, which is enough to find the city. */
export async function requestLocation(): Promise<LocationQuery | 'denied'> {
  const { status } = await Location.requestForegroundPermissionsAsync();
  wasLastRequestRefused = status !== Location.PermissionStatus.GRANTED;
  if (wasLastRequestRefused) return 'denied';
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
  // The nearest city centre can be a neighbour's, so the geocoder's name helps where there is one.
  const [address] = await Location.reverseGeocodeAsync(coords).catch(() => []);
  return {
    lat: Number(coords.latitude.toFixed(2)),
    lng: Number(coords.longitude.toFixed(2)),
    name: address?.city ?? address?.subregion ?? undefined,
  };
}
