import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { GoogleMapView } from './google-map-view';
import { getDeviceMapView } from './map-view';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({}));

function configureApiKeys(hasGoogleMapsApiKey: Record<string, boolean>) {
  Constants.expoConfig!.extra = { hasGoogleMapsApiKey };
}

describe('getDeviceMapView', () => {
  it('returns the Google map when this platform has an API key', () => {
    configureApiKeys({ [Platform.OS]: true });
    expect(getDeviceMapView()).toBe(GoogleMapView);
  });

  it('returns null when only the other platform has an API key', () => {
    configureApiKeys({ ios: true, android: true, [Platform.OS]: false });
    expect(getDeviceMapView()).toBeNull();
  });
});
