import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import type { MapViewProps } from '@/modules/map/map-view-props';

import { GoogleMapView } from './google-map-view';

/** Without an API key, Android crashes when the map mounts and iOS lacks Google Maps. */
export function getDeviceMapView(): ComponentType<MapViewProps> | null {
  const hasApiKey = Constants.expoConfig?.extra?.hasGoogleMapsApiKey?.[Platform.OS] === true;
  return hasApiKey ? GoogleMapView : null;
}
