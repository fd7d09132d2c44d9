import { createContext, useContext } from 'react';
import type { DeviceComponents } from '../services/DeviceComponents';

export const DeviceComponentsContext = createContext<DeviceComponents | null>(
  null,
);

export function useDeviceComponents(): DeviceComponents {
  const components = useContext(DeviceComponentsContext);
  if (!components) {
    throw new Error(
      'useDeviceComponents was called outside DeviceComponentsContext',
    );
  }
  return components;
}
