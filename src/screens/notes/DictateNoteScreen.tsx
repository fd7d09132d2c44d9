import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ContactField } from '../../components/contacts/ContactField';
import { DictationField } from '../../components/dictation/DictationField';
import { useNoteLayout } from '../../components/dictation/useNoteLayout';
import { Button } from '../../components/ui/Button';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { noteFormSchema } from '../../domain/activities/noteForm.schema';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormField } from '../../hooks/useFormField';
import type { ScreenProps } from '../../types/navigation';
import { createNote } from '../../usecases/notes/createNote';

export function DictateNoteScreen({
  route,
}: ScreenProps<'DictateNote'>): ReactNode {
  const dependencies = useDependencies();
  const form = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { contactId: route.params.contactId ?? null, body: '' },
  });
  const contactField = useFormField(form.control, 'contactId');
  const [isRecording, setIsRecording] = useState(false);
  const noteLayout = useNoteLayout();
  const { closeForm } = useDiscardGuard(
    form.formState.dirtyFields.body === true,
  );
  const save = useAction(
    form.handleSubmit(async note => {
      await createNote(dependencies, note);
      closeForm();
    }),
  );

  return (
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
      <ContactField isRequired {...contactField} />
      <DictationField
        control={form.control}
        name="body"
        {...noteLayout}
        placeholder="Hold the button and talk, or type here"
        onRecordingChange={setIsRecording}
      />
    </PushedScreen>
  );
}
