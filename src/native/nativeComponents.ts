import type { DeviceComponents } from '../services/DeviceComponents';
import { NativeCardCamera } from './NativeCardCamera';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeStreetMap } from './NativeStreetMap';
import NativeBuildSettings from './specs/NativeBuildSettings';

export const NATIVE_COMPONENTS: DeviceComponents = {
  CardCamera: NativeCardCamera,
  DateTimePicker: NativeDateTimePicker,
  StreetMap: NativeBuildSettings.hasMapsApiKey() ? NativeStreetMap : null,
};
