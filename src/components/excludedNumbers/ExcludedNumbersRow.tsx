import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow } from '../ui/ListRow';
import { useExcludedNumbers } from './useExcludedNumbers';

export function ExcludedNumbersRow(): ReactNode {
  const navigation = useAppNavigation();
  const numberCount = useExcludedNumbers().length;
  return (
    <ListRow
      icon="ban-outline"
      title="Never-logged numbers"
      value={numberCount > 0 ? String(numberCount) : 'None'}
      onPress={() => navigation.navigate('ExcludedNumbers')}
    />
  );
}
