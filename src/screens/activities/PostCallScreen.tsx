import type { ReactNode } from 'react';
import { PostCallForm } from '../../components/activities/PostCallForm';
import { RecordPlaceholder } from '../../components/ui/RecordPlaceholder';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { findActivity } from '../../repositories/activityRepository';
import type { ScreenProps } from '../../types/navigation';

export function PostCallScreen({ route }: ScreenProps<'PostCall'>): ReactNode {
  const query = useDatabaseQuery(findActivity, route.params.activityId);
  return query.data ? (
    <PostCallForm call={query.data} />
  ) : (
    <RecordPlaceholder
      title="Log this call"
      query={query}
      missingMessage="This call was deleted."
    />
  );
}
