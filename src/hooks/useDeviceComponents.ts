import { createContext } from 'react';
import type { DeviceComponents } from '../services/DeviceComponents';
import { useRequiredContext } from './useRequiredContext';

export const DeviceComponentsContext = createContext<DeviceComponents | null>(
  null,
);

export function useDeviceComponents(): DeviceComponents {
  return useRequiredContext(DeviceComponentsContext, 'DeviceComponentsContext');
}
