import type { ComponentType } from 'react';
import type { CardCameraProps } from './CardCamera';
import type { StreetMapProps } from './StreetMapProps';

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  /** Receives `value` with its date or its time replaced. */
  onPick: (value: Date) => void;
  onCancel: () => void;
}

/** The views that only a phone can draw. An entry point passes them in. */
export interface DeviceComponents {
  CardCamera: ComponentType<CardCameraProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null when the app was built without a Google Maps key. */
  StreetMap: ComponentType<StreetMapProps> | null;
}
