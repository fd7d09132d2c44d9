import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { v4 as uuidv4 } from 'uuid';
import {
  emailFormSchema,
  type EmailFormInput,
} from '../../domain/activities/emailForm.schema';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFeedback } from '../../hooks/useFeedback';
import { findActivity } from '../../repositories/activityRepository';
import { deleteActivity } from '../../usecases/activities/deleteActivity';
import { composeEmail } from '../../usecases/emails/composeEmail';
import { findEmailContact } from '../../usecases/emails/findEmailContact';
import { markEmailSent } from '../../usecases/emails/markEmailSent';
import { ContactField } from '../contacts/ContactField';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { PushedScreen } from '../ui/PushedScreen';
import { EmailSentDialog } from './EmailSentDialog';
import { RecipientField } from './RecipientField';

/** The form reads these once, when it opens. */
export interface ComposeEmailFormProps {
  initialValues: EmailFormInput;
  initialContactId: string | null;
  /** A saved draft, for which the user has not yet said whether it was sent. */
  draftId?: string;
}

export function ComposeEmailForm({
  initialValues,
  initialContactId,
  draftId,
}: ComposeEmailFormProps): ReactNode {
  const dependencies = useDependencies();
  const { showMessage } = useFeedback();
  const [activityId] = useState(() => draftId ?? uuidv4());
  const [wasDraft] = useState(draftId !== undefined);
  const [chosenContactId, setChosenContactId] = useState(initialContactId);
  const [isDialogOpen, setIsDialogOpen] = useState(wasDraft);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: initialValues,
  });
  const recipients = useController({ control, name: 'recipients' });
  const { addresses } = recipients.field.value;
  const savedDraft = useDatabaseQuery(findActivity, activityId).data;
  const matchedContact = useDatabaseQuery(
    findEmailContact,
    addresses,
    null,
  ).data;
  const { closeForm } = useDiscardGuard(formState.isDirty || wasDraft);

  function changeRecipients(input: EmailFormInput['recipients']): void {
    // The chosen contact may be the one whose address was removed.
    if (input.addresses.length < addresses.length) {
      setChosenContactId(null);
    }
    recipients.field.onChange(input);
  }

  const openMailApp = useAction(
    handleSubmit(async message => {
      const contact = await findEmailContact(
        dependencies.database,
        message.recipients,
        chosenContactId,
      );
      const result = await composeEmail(dependencies, {
        ...message,
        activityId,
        contactId: contact?.id ?? chosenContactId,
      });
      if (result === 'sent') {
        closeForm();
      } else if (result === 'unknown') {
        setIsDialogOpen(true);
      }
    }),
  );
  const answerDialog = useAction(async (wasSent: boolean) => {
    setIsDialogOpen(false);
    if (wasSent) {
      await markEmailSent(dependencies, activityId);
      closeForm();
    } else {
      await deleteActivity(dependencies, activityId);
    }
  });

  return (
    <PushedScreen
      title="Compose email"
      isModal
      footer={
        <Button
          label="Open in mail app"
          icon="open-outline"
          onPress={openMailApp.run}
          isLoading={openMailApp.isRunning || answerDialog.isRunning}
        />
      }
    >
      <RecipientField
        ref={recipients.field.ref}
        input={recipients.field.value}
        onChange={changeRecipients}
        onChooseContact={id => setChosenContactId(chosenContactId ?? id)}
        error={recipients.fieldState.error?.message}
      />
      {addresses.length > 0 && matchedContact === null && (
        <ContactField value={chosenContactId} onChange={setChosenContactId} />
      )}
      <FormTextField
        control={control}
        name="subject"
        label="Subject"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        label="Message"
        multiline
        minHeight={280}
      />
      {isDialogOpen && savedDraft && (
        <EmailSentDialog
          contactId={savedDraft.contactId}
          onAnswer={answerDialog.run}
          onDismiss={() => {
            setIsDialogOpen(false);
            showMessage('This email waits under To review.');
            closeForm();
          }}
        />
      )}
    </PushedScreen>
  );
}
