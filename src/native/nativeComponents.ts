import type { DeviceComponents } from '../services/DeviceComponents';
import { NativeDateTimePicker } from './NativeDateTimePicker';

export const NATIVE_COMPONENTS: DeviceComponents = {
  DateTimePicker: NativeDateTimePicker,
};
