import { useState, type ReactNode } from 'react';
import { ActivityForm } from '../../components/activities/ActivityForm';
import { buildActivityFields } from '../../domain/activities/buildActivityFields';
import { useDependencies } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../types/navigation';
import { logCall } from '../../usecases/activities/logCall';

export function LogCallScreen({ route }: ScreenProps<'LogCall'>): ReactNode {
  const dependencies = useDependencies();
  const [call] = useState(() =>
    buildActivityFields(dependencies.clock.getNow(), {
      kind: 'call',
      subject: 'Call',
      contactId: route.params.contactId,
      direction: 'out',
      outcome: 'Connected',
    }),
  );
  return (
    <ActivityForm
      title="Log a call"
      activity={call}
      onSave={changes => logCall(dependencies, { ...call, ...changes })}
    />
  );
}
