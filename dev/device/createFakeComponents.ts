import type { DeviceComponents } from '../../src/services/DeviceComponents';
import { createFakeCardCamera } from './createFakeCardCamera';
import type { FakeDevice } from './createFakeDevice';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeStreetMap } from './map/FakeStreetMap';

export function createFakeComponents(device: FakeDevice): DeviceComponents {
  return {
    CardCamera: createFakeCardCamera(device.camera),
    DateTimePicker: FakeDateTimePicker,
    StreetMap: device.geolocation.store.getState().hasMapsApiKey
      ? FakeStreetMap
      : null,
  };
}
