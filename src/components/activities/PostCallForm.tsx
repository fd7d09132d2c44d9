import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { callFormSchema } from '../../domain/activities/activityForm.schema';
import { buildDurationInput } from '../../domain/activities/duration.schema';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormField } from '../../hooks/useFormField';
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
  const contactField = useFormField(form.control, 'contactId');
  const directionField = useFormField(form.control, 'direction');
  const durationField = useFormField(form.control, 'durationSec');
  const outcomeField = useFormField(form.control, 'outcome');
  const [followUp, setFollowUp] = useState<FollowUp>('none');
  const [isRecording, setIsRecording] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasUnsavedChanges = form.formState.isDirty || followUp !== 'none';
  const { closeForm } = useDiscardGuard(hasUnsavedChanges);

  const save = useAction(
    form.handleSubmit(
      async changes => {
        await submitActivity(dependencies, call.id, changes);
        await saveFollowUpTask(dependencies, call.id, followUp);
        closeForm();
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
            <SkipCallActions call={call} onSkipped={closeForm} />
          )}
        </>
      }
    >
      {contactField.error ? (
        <Notice tone="error" text={contactField.error} />
      ) : null}
      <CallPartyCard
        call={call}
        contactId={contactField.value}
        onChangeContact={contactField.onChange}
        unknownNumberAction={
          <CreateLeadButton
            activityId={call.id}
            hasUnsavedChanges={hasUnsavedChanges}
          />
        }
      />
      {call.direction === null && <DirectionChips {...directionField} />}
      {call.durationSec === null && (
        <DurationField
          {...durationField}
          hint="Your phone couldn’t time this call. You can leave this empty."
        />
      )}
      <OutcomeChips {...outcomeField} />
      <DictationField
        control={form.control}
        name="body"
        onRecordingChange={setIsRecording}
      />
      <FollowUpChips value={followUp} onChange={setFollowUp} />
    </PushedScreen>
  );
}
