import type { Coordinates } from '@tabelou/contract';
import * as Location from 'expo-location';

export async function isLocationDenied(): Promise<boolean> {
  const { status } = await Location.getForegroundPermissionsAsync();
  return status === Location.PermissionStatus.DENIED;
}

/** Rounds to about 1 km, which is enough to find the city. */
export async function requestCoordinates(): Promise<Coordinates | 'denied'> {
  const { status } = await Location.requestForegroundPermissionsAsync();
  if (status !== Location.PermissionStatus.GRANTED) return 'denied';
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
  return { lat: Number(coords.latitude.toFixed(2)), lng: Number(coords.longitude.toFixed(2)) };
}
