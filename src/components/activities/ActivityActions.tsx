import type { Contact } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { buildActivityUrl } from '../../domain/activities/buildActivityUrl';
import { useAccount, useCrmName } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDependencies } from '../../hooks/useDependencies';
import type { LocalActivity } from '../../types/LocalActivity';
import { submitActivity } from '../../usecases/activities/submitActivity';
import { retryWrite } from '../../usecases/sync/retryWrites';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

/** The buttons under an activity's details. */
export function ActivityActions({
  activity,
  contact,
}: {
  activity: LocalActivity;
  contact: Contact | null;
}): ReactNode {
  const { id: activityId, logState } = activity;
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const connection = useAccount()?.connection;
  const crmName = useCrmName();
  const crmUrl = connection && buildActivityUrl(connection, activity, contact);
  const submit = useAction(() => submitActivity(dependencies, activityId, {}));
  const retry = useAction(() => retryWrite(dependencies, activityId));
  const openUrl = useAction((url: string) => dependencies.browser.openUrl(url));

  if (logState === 'pending') {
    return <Button label={`Log to ${crmName}`} onPress={submit.run} />;
  }
  return (
    <ButtonRow>
      <Button
        label="Edit"
        icon="create-outline"
        variant="outlined"
        onPress={() => navigation.navigate('EditActivity', { activityId })}
      />
      {crmUrl ? (
        <Button
          label={`Open in ${crmName}`}
          icon="open-outline"
          variant="tonal"
          onPress={() => openUrl.run(crmUrl)}
        />
      ) : null}
      {logState === 'failed' && (
        <Button
          label="Retry"
          icon="refresh"
          onPress={retry.run}
          isLoading={retry.isRunning}
        />
      )}
    </ButtonRow>
  );
}
