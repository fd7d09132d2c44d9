import type { DeviceComponents } from '../../src/services/DeviceComponents';
import type { FakeDevice } from './createFakeDevice';
import { FakeDateTimePicker } from './FakeDateTimePicker';

export function createFakeComponents(_device: FakeDevice): DeviceComponents {
  return {
    DateTimePicker: FakeDateTimePicker,
  };
}
