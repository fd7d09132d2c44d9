import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { findOpenVisit } from '../../repositories/visitRepository';
import { ListRow } from '../ui/ListRow';

export function VisitsMapRow(): ReactNode {
  const navigation = useAppNavigation();
  const openVisit = useDatabaseQuery(findOpenVisit).data;
  return (
    <ListRow
      icon="map-outline"
      title="Visits map"
      value={openVisit ? 'Checked in' : undefined}
      onPress={() => navigation.navigate('VisitsMap')}
    />
  );
}
