import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { callFormSchema } from '../../domain/activityForm.schema';
import { buildDurationInput } from '../../domain/duration.schema';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { LocalActivity } from '../../types/LocalActivity';
import { submitActivity } from '../../usecases/activities/submitActivity';
import {
  saveFollowUpTask,
  type FollowUp,
} from '../../usecases/tasks/saveFollowUpTask';
import { DictationField } from '../dictation/DictationField';
import { CreateLeadButton } from '../leads/CreateLeadButton';
import { FollowUpChips } from '../tasks/FollowUpChips';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PushedScreen } from '../ui/PushedScreen';
import { CallPartyCard } from './CallPartyCard';
import { DirectionChips } from './DirectionChips';
import { DurationField } from './DurationField';
import { OutcomeChips } from './OutcomeChips';
import { SkipCallActions } from './SkipCallActions';

const postCallSchema = callFormSchema.omit({ subject: true, startedAt: true });

export function PostCallForm({ call }: { call: LocalActivity }): ReactNode {
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const form = useForm({
    resolver: zodResolver(postCallSchema),
    // The call can gain a contact while the form is open. What the user has entered is kept.
    values: {
      contactId: call.contactId,
      direction: call.direction,
      durationSec: buildDurationInput(call.durationSec),
      outcome: call.outcome,
      body: call.body ?? '',
    },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const contact = useController({ control: form.control, name: 'contactId' });
  const direction = useController({ control: form.control, name: 'direction' });
  const duration = useController({
    control: form.control,
    name: 'durationSec',
  });
  const outcome = useController({ control: form.control, name: 'outcome' });
  const [followUp, setFollowUp] = useState<FollowUp>('none');
  const [isRecording, setIsRecording] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasUnsavedChanges = form.formState.isDirty || followUp !== 'none';
  const { allowLeaving } = useDiscardGuard(hasUnsavedChanges);

  function closePrompt(): void {
    allowLeaving();
    navigation.goBack();
  }

  const save = useAction(
    form.handleSubmit(
      async changes => {
        await submitActivity(dependencies, call.id, changes);
        await saveFollowUpTask(dependencies, call.id, followUp);
        closePrompt();
      },
      () => scrollViewRef.current?.scrollTo({ y: 0 }),
    ),
  );

  return (
    <PushedScreen
      title="Log this call"
      isModal
      scrollViewRef={scrollViewRef}
      footer={
        <>
          <Button
            label="Save"
            onPress={save.run}
            isLoading={save.isRunning}
            isDisabled={isRecording}
          />
          {call.logState === 'pending' && !isKeyboardVisible && (
            <SkipCallActions call={call} onSkipped={closePrompt} />
          )}
        </>
      }
    >
      {contact.fieldState.error?.message ? (
        <Notice tone="error" text={contact.fieldState.error.message} />
      ) : null}
      <CallPartyCard
        call={call}
        contactId={contact.field.value}
        onChangeContact={contact.field.onChange}
        unknownNumberAction={
          <CreateLeadButton
            activityId={call.id}
            hasUnsavedChanges={hasUnsavedChanges}
          />
        }
      />
      {call.direction === null && (
        <DirectionChips
          direction={direction.field.value}
          onChange={direction.field.onChange}
          error={direction.fieldState.error?.message}
        />
      )}
      {call.durationSec === null && (
        <DurationField
          duration={duration.field.value}
          onChange={duration.field.onChange}
          hint="Your phone couldn’t time this call. You can leave this empty."
          error={duration.fieldState.error?.message}
        />
      )}
      <OutcomeChips
        outcome={outcome.field.value}
        onChange={outcome.field.onChange}
      />
      <DictationField
        control={form.control}
        name="body"
        onRecordingChange={setIsRecording}
      />
      <FollowUpChips followUp={followUp} onChange={setFollowUp} />
    </PushedScreen>
  );
}
