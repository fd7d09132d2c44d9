import type { Contact } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { updateContact } from '../../usecases/contacts/updateContact';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PushedScreen } from '../ui/PushedScreen';
import { ContactFormFields } from './ContactFormFields';
import { useContactForm } from './useContactForm';

export function EditContactForm({ contact }: { contact: Contact }): ReactNode {
  const dependencies = useDependencies();
  const contactForm = useContactForm(contact);
  const { form, initialValues } = contactForm;
  const { closeForm } = useDiscardGuard(form.formState.isDirty);

  const save = useAction(
    form.handleSubmit(async values => {
      await updateContact(dependencies, contact.id, initialValues, values);
      closeForm();
    }),
  );

  return (
    <PushedScreen
      title={contact.crmKind === 'lead' ? 'Edit lead' : 'Edit contact'}
      isModal
      footer={
        <Button
          label="Save changes"
          onPress={save.run}
          isLoading={save.isRunning}
        />
      }
    >
      {contact.logState === 'failed' && contact.error ? (
        <Notice tone="error" text={contact.error} />
      ) : null}
      <ContactFormFields contactForm={contactForm} />
    </PushedScreen>
  );
}
