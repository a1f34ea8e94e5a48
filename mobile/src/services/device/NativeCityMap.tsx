import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { CityMapProps } from '../app-services';

const SPAN_DEGREES = 0.4;

/** Google Maps on Android crashes without an API key; Apple Maps needs none. */
export function isMapAvailable(): boolean {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

export function NativeCityMap({ lat, lng, label }: CityMapProps): ReactNode {
  const coordinate = { latitude: lat, longitude: lng };
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      region={{ ...coordinate, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
      liteMode
      toolbarEnabled={false}
    >
      <Marker coordinate={coordinate} title={label} />
    </MapView>
  );
}
