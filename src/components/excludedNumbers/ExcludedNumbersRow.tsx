import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExcludedNumbers } from '../../hooks/useExcludedNumbers';
import { ListRow } from '../ui/ListRow';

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
