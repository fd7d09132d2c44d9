import type { ReactNode } from 'react';
import { KIND_APPEARANCE } from '../../components/activities/activityAppearance';
import { ActivityForm } from '../../components/activities/ActivityForm';
import { RecordPlaceholder } from '../../components/ui/RecordPlaceholder';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDependencies } from '../../hooks/useDependencies';
import { findActivity } from '../../repositories/activityRepository';
import type { ScreenProps } from '../../types/navigation';
import { submitActivity } from '../../usecases/activities/submitActivity';

export function EditActivityScreen({
  route,
}: ScreenProps<'EditActivity'>): ReactNode {
  const { activityId } = route.params;
  const dependencies = useDependencies();
  const query = useDatabaseQuery(findActivity, activityId);
  return query.data ? (
    <ActivityForm
      title={`Edit ${KIND_APPEARANCE[query.data.kind].label.toLowerCase()}`}
      activity={query.data}
      onSave={changes => submitActivity(dependencies, activityId, changes)}
    />
  ) : (
    <RecordPlaceholder
      title="Edit activity"
      query={query}
      missingMessage="This activity was deleted."
    />
  );
}
