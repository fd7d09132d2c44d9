import type { ActivityFields } from '@afterdial/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { createActivityChangesSchema } from '../../domain/activityForm.schema';
import { buildDurationInput } from '../../domain/duration.schema';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { ContactField } from '../contacts/ContactField';
import { DictationField } from '../dictation/DictationField';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { PushedScreen } from '../ui/PushedScreen';
import { DirectionChips } from './DirectionChips';
import { DurationField } from './DurationField';
import { OutcomeChips } from './OutcomeChips';
import { StartTimeFields } from './StartTimeFields';

interface ActivityFormProps {
  title: string;
  activity: ActivityFields;
  /** Receives only the fields that the user changed. */
  onSave: (changes: Partial<ActivityFields>) => Promise<void>;
}

export function ActivityForm({
  title,
  activity,
  onSave,
}: ActivityFormProps): ReactNode {
  const { clock } = useDependencies();
  const navigation = useAppNavigation();
  // A sync can change `activity` while the form is open, which must not count as the user's edit.
  const [initialFields] = useState(activity);
  const { kind } = initialFields;
  const isCall = kind === 'call';
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      createActivityChangesSchema(initialFields, () => clock.getNow()),
    ),
    defaultValues: {
      ...initialFields,
      durationSec: buildDurationInput(initialFields.durationSec),
      body: initialFields.body ?? '',
    },
  });
  const contact = useController({ control, name: 'contactId' });
  const direction = useController({ control, name: 'direction' });
  const start = useController({ control, name: 'startedAt' });
  const duration = useController({ control, name: 'durationSec' });
  const outcome = useController({ control, name: 'outcome' });
  const [isRecording, setIsRecording] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  const save = useAction(
    handleSubmit(
      async changes => {
        await onSave(changes);
        allowLeaving();
        navigation.goBack();
      },
      () => scrollViewRef.current?.scrollTo({ y: 0 }),
    ),
  );

  return (
    <PushedScreen
      title={title}
      isModal
      scrollViewRef={scrollViewRef}
      footer={
        <Button
          label="Save"
          onPress={save.run}
          isLoading={save.isRunning}
          isDisabled={isRecording}
        />
      }
    >
      {kind !== 'visit' && (
        <ContactField
          contactId={contact.field.value}
          onChange={contact.field.onChange}
          isRequired={initialFields.contactId !== null}
          error={contact.fieldState.error?.message}
        />
      )}
      {isCall ? (
        <>
          <DirectionChips
            direction={direction.field.value}
            onChange={direction.field.onChange}
            error={direction.fieldState.error?.message}
          />
          <StartTimeFields
            startedAt={start.field.value}
            onChange={start.field.onChange}
            error={start.fieldState.error?.message}
          />
        </>
      ) : (
        <FormTextField control={control} name="subject" label="Subject" />
      )}
      {(isCall || initialFields.durationSec !== null) && (
        <DurationField
          duration={duration.field.value}
          onChange={duration.field.onChange}
          error={duration.fieldState.error?.message}
        />
      )}
      {isCall && (
        <OutcomeChips
          outcome={outcome.field.value}
          onChange={outcome.field.onChange}
        />
      )}
      <DictationField
        control={control}
        name="body"
        onRecordingChange={setIsRecording}
        label={kind === 'email' ? 'Message' : 'Note'}
      />
    </PushedScreen>
  );
}
