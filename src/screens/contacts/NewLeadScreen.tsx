import { useEffect, type ReactNode } from 'react';
import {
  NewLeadForm,
  type NewLeadFormProps,
} from '../../components/leads/NewLeadForm';
import { RecordPlaceholder } from '../../components/ui/RecordPlaceholder';
import type { SqlReader } from '../../database/Database';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDependencies } from '../../hooks/useDependencies';
import { findActivity } from '../../repositories/activityRepository';
import { findCardScan } from '../../repositories/cardScanRepository';
import type { ScreenProps } from '../../types/navigation';
import { discardCardScan } from '../../usecases/cardScans/deleteCardImages';
import type { LeadSource } from '../../usecases/contacts/createLead';

async function loadSource(
  database: SqlReader,
  { cardScanId, activityId }: LeadSource,
): Promise<NewLeadFormProps> {
  return {
    scan: cardScanId ? await findCardScan(database, cardScanId) : null,
    call: activityId ? await findActivity(database, activityId) : null,
  };
}

export function NewLeadScreen({ route }: ScreenProps<'NewLead'>): ReactNode {
  const dependencies = useDependencies();
  const query = useDatabaseQuery(loadSource, route.params);
  const { cardScanId } = route.params;

  useEffect(
    () => () => {
      if (cardScanId) {
        discardCardScan(dependencies, cardScanId).catch(
          dependencies.reportError,
        );
      }
    },
    [dependencies, cardScanId],
  );

  return query.data ? (
    <NewLeadForm {...query.data} />
  ) : (
    <RecordPlaceholder title="New lead" query={query} />
  );
}
