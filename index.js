import * as iap from 'react-native-iap';
import { API_URL } from './src/config/appConfig';
import { createNativeServices } from './src/native/createNativeServices';
import { createNativeStoreBilling } from './src/native/createNativeStoreBilling';
import { registerApp } from './registerApp';

registerApp(
  { ...createNativeServices(), storeBilling: createNativeStoreBilling(iap) },
  API_URL,
);
