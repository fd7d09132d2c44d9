// The entry point of debug builds on a phone: real device services and a fake store, against `npm run dev`.
import { registerApp } from '../registerApp';
import { createNativeServices } from '../src/native/createNativeServices';
import { createFakeStoreBilling } from './billing/createFakeStoreBilling';
import { createMemoryStorage } from './device/FakeStorage';
import { DEV_PORTS } from './ports';

// Right for the iOS simulator, and for Android after `adb reverse`. See docs/development.md.
const DEV_SERVER_HOST = '127.0.0.1';

const services = createNativeServices();
const storeBilling = createFakeStoreBilling(
  createMemoryStorage(),
  services.network,
);

registerApp(
  { ...services, storeBilling },
  `http://${DEV_SERVER_HOST}:${DEV_PORTS.api}`,
);
