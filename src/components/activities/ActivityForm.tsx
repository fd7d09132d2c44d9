import type { ActivityFields } from '@afterdial/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { createActivityChangesSchema } from '../../domain/activities/activityForm.schema';
import { buildDurationInput } from '../../domain/activities/duration.schema';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormField } from '../../hooks/useFormField';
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
  // A sync can change `activity` while the form is open, which must not count as the user's edit.
  const [initialFields] = useState(activity);
  const { kind } = initialFields;
  const isCall = kind === 'call';
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      createActivityChangesSchema(initialFields, clock.getNow),
    ),
    defaultValues: {
      ...initialFields,
      durationSec: buildDurationInput(initialFields.durationSec),
      body: initialFields.body ?? '',
    },
  });
  const contactField = useFormField(control, 'contactId');
  const directionField = useFormField(control, 'direction');
  const startField = useFormField(control, 'startedAt');
  const durationField = useFormField(control, 'durationSec');
  const outcomeField = useFormField(control, 'outcome');
  const [isRecording, setIsRecording] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const { closeForm } = useDiscardGuard(formState.isDirty);

  const save = useAction(
    handleSubmit(
      async changes => {
        await onSave(changes);
        closeForm();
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
          {...contactField}
          isRequired={initialFields.contactId !== null}
        />
      )}
      {isCall ? (
        <>
          <DirectionChips {...directionField} />
          <StartTimeFields {...startField} />
        </>
      ) : (
        <FormTextField control={control} name="subject" label="Subject" />
      )}
      {(isCall || initialFields.durationSec !== null) && (
        <DurationField {...durationField} />
      )}
      {isCall && <OutcomeChips {...outcomeField} />}
      <DictationField
        control={control}
        name="body"
        onRecordingChange={setIsRecording}
        label={kind === 'email' ? 'Message' : 'Note'}
      />
    </PushedScreen>
  );
}
