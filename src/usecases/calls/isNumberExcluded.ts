import { getPhoneMatchKey } from '@afterdial/contracts';
import type { AppDependencies } from '../AppDependencies';
import { getUserSettings } from '../settings/getUserSettings';

export function isNumberExcluded(
  dependencies: AppDependencies,
  phone: string | null,
): boolean {
  const excludedNumbers = [
    ...getUserSettings(dependencies).excludedNumbers,
    ...dependencies.settingsStore.getState().privateExcludedNumbers,
  ];
  return (
    phone !== null &&
    excludedNumbers.map(getPhoneMatchKey).includes(getPhoneMatchKey(phone))
  );
}
