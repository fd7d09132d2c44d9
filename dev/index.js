// The entry point of debug builds on a phone: real device services against `npm run dev`.
import { registerApp } from '../registerApp';
import { createNativeServices } from '../src/native/createNativeServices';
import { DEV_PORTS } from './ports';

// Right for the iOS simulator, and for Android after `adb reverse`. See docs/development.md.
const DEV_SERVER_HOST = '127.0.0.1';

registerApp(
  createNativeServices(),
  `http://${DEV_SERVER_HOST}:${DEV_PORTS.api}`,
);
