import NativeGeolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { Geolocation } from '../services/Geolocation';
import { createFixReader } from './createFixReader';
import { createNativeClock } from './createNativeClock';

export function createNativeGeolocation(): Geolocation {
  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
    enableBackgroundLocationUpdates: false,
  });
  return createFixReader(NativeGeolocation, createNativeClock(), Platform.OS);
}
