import { createTextSchema, MAX_NOTE_LENGTH } from '@afterdial/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { ContactField } from '../../components/contacts/ContactField';
import { DictationField } from '../../components/dictation/DictationField';
import { Button } from '../../components/ui/Button';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { Column } from '../../components/ui/Stack';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../types/navigation';
import { createNote } from '../../usecases/notes/createNote';

/** On a shorter screen, the large talk button would be out of view. */
const LARGE_LAYOUT_MIN_HEIGHT = 740;

const noteSchema = z.object({
  contactId: z
    .string()
    .nullable()
    .refine(Boolean, 'Choose who this note is about.'),
  body: createTextSchema(MAX_NOTE_LENGTH)
    .trim()
    .min(1, 'Dictate or type your note first.'),
});

export function DictateNoteScreen({
  navigation,
  route,
}: ScreenProps<'DictateNote'>): ReactNode {
  const dependencies = useDependencies();
  const form = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { contactId: route.params.contactId ?? null, body: '' },
  });
  const contact = useController({ control: form.control, name: 'contactId' });
  const [isRecording, setIsRecording] = useState(false);
  const [height, setHeight] = useState(LARGE_LAYOUT_MIN_HEIGHT);
  const { allowLeaving } = useDiscardGuard(
    form.formState.dirtyFields.body === true,
  );
  const save = useAction(
    form.handleSubmit(async note => {
      await createNote(dependencies, note);
      allowLeaving();
      navigation.goBack();
    }),
  );

  return (
    <Column
      isFlexible
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <PushedScreen
        title="Dictate note"
        isModal
        footer={
          <Button
            label="Save note"
            onPress={save.run}
            isLoading={save.isRunning}
            isDisabled={isRecording}
          />
        }
      >
        <ContactField
          isRequired
          contactId={contact.field.value}
          onChange={contact.field.onChange}
          error={contact.fieldState.error?.message}
        />
        <DictationField
          control={form.control}
          name="body"
          layout={height < LARGE_LAYOUT_MIN_HEIGHT ? 'inline' : 'large'}
          placeholder="Hold the button and talk, or type here"
          onRecordingChange={setIsRecording}
        />
      </PushedScreen>
    </Column>
  );
}
