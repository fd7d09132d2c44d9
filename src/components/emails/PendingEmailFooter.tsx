import type { ReactNode } from 'react';
import { isEmailDraft } from '../../domain/activities/isEmailDraft';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import type { LocalActivity } from '../../types/LocalActivity';
import { submitActivity } from '../../usecases/activities/submitActivity';
import { useOpenActivity } from '../activities/useOpenActivity';
import { CardFooter } from '../ui/CardFooter';
import { IconText } from '../ui/IconText';
import { InlineButton } from '../ui/InlineButton';

export function PendingEmailFooter({
  email,
}: {
  email: LocalActivity;
}): ReactNode {
  const dependencies = useDependencies();
  const openActivity = useOpenActivity();
  const logEmail = useAction(() => submitActivity(dependencies, email.id, {}));
  return isEmailDraft(email) ? (
    <CardFooter
      action={
        <InlineButton label="Answer" onPress={() => openActivity(email)} />
      }
    >
      <IconText icon="help-circle-outline" text="Did you send this?" />
    </CardFooter>
  ) : (
    <CardFooter action={<InlineButton label="Log it" onPress={logEmail.run} />}>
      <IconText icon="phone-portrait-outline" text="Only on this phone" />
    </CardFooter>
  );
}
