import {
  activityFieldsSchema,
  createTextSchema,
  MAX_NOTE_LENGTH,
} from '@afterdial/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { LocalActivity } from '../../types/LocalActivity';
import { submitActivity } from '../../usecases/activities/submitActivity';
import { DictationField } from '../dictation/DictationField';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PushedScreen } from '../ui/PushedScreen';
import { CallPartyCard } from './CallPartyCard';
import { OutcomeChips } from './OutcomeChips';
import { SkipCallActions } from './SkipCallActions';

const postCallSchema = z.object({
  contactId: z
    .string()
    .nullable()
    .refine(Boolean, 'Choose who this call was with.'),
  outcome: activityFieldsSchema.shape.outcome,
  body: createTextSchema(MAX_NOTE_LENGTH).transform(
    text => text.trim() || null,
  ),
});

export function PostCallForm({ call }: { call: LocalActivity }): ReactNode {
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const form = useForm({
    resolver: zodResolver(postCallSchema),
    // The call can gain a contact while the form is open. What the user has entered is kept.
    values: {
      contactId: call.contactId,
      outcome: call.outcome,
      body: call.body ?? '',
    },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const contact = useController({ control: form.control, name: 'contactId' });
  const outcome = useController({ control: form.control, name: 'outcome' });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function closePrompt(): void {
    allowLeaving();
    navigation.goBack();
  }

  const save = useAction(
    form.handleSubmit(async changes => {
      await submitActivity(dependencies, call.id, changes);
      closePrompt();
    }),
  );

  return (
    <PushedScreen
      title="Log this call"
      isModal
      footer={
        <>
          <Button label="Save" onPress={save.run} isLoading={save.isRunning} />
          {call.logState === 'pending' && (
            <SkipCallActions call={call} onSkipped={closePrompt} />
          )}
        </>
      }
    >
      <CallPartyCard
        call={call}
        contactId={contact.field.value}
        onChangeContact={contact.field.onChange}
      />
      {contact.fieldState.error?.message ? (
        <Notice tone="error" text={contact.fieldState.error.message} />
      ) : null}
      <OutcomeChips
        outcome={outcome.field.value}
        onChange={outcome.field.onChange}
      />
      <DictationField control={form.control} name="body" />
    </PushedScreen>
  );
}
