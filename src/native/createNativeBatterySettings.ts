import notifee from '@notifee/react-native';
import type { BatterySettings } from '../services/BatterySettings';

export function createNativeBatterySettings(): BatterySettings {
  return {
    isRestricted: () => notifee.isBatteryOptimizationEnabled(),
    openSettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
