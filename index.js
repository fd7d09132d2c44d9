import { API_URL } from './src/config/appConfig';
import { createNativeServices } from './src/native/createNativeServices';
import { registerApp } from './registerApp';

registerApp(createNativeServices(), API_URL);
