import type { ContactFormValues } from '@afterdial/contracts';
import { pickBy } from 'es-toolkit';
import { useRef, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import type { CardScan } from '../../repositories/cardScanRepository';
import type { LocalActivity } from '../../types/LocalActivity';
import { createLead } from '../../usecases/contacts/createLead';
import { AddressBookButton } from '../addressBook/AddressBookButton';
import { ScannedCardSummary } from '../cardScans/ScannedCardSummary';
import { ContactFormFields } from '../contacts/ContactFormFields';
import { useContactForm } from '../contacts/useContactForm';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PushedScreen } from '../ui/PushedScreen';

export interface NewLeadFormProps {
  scan: CardScan | null;
  call: LocalActivity | null;
}

function wasEmailRepaired({ rawText, formValues }: CardScan): boolean {
  return !rawText.toLowerCase().includes(formValues.email ?? '');
}

export function NewLeadForm({ scan, call }: NewLeadFormProps): ReactNode {
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const { formatPhone } = useFormatter();

  function formatPhones(
    values: Partial<ContactFormValues>,
  ): Partial<ContactFormValues> {
    return {
      ...values,
      mobile: formatPhone(values.mobile ?? ''),
      work: formatPhone(values.work ?? ''),
    };
  }

  const contactForm = useContactForm(
    null,
    formatPhones(scan?.formValues ?? { mobile: call?.phone ?? '' }),
  );
  const { form } = contactForm;
  const { allowLeaving } = useDiscardGuard(
    form.formState.isDirty || scan !== null,
  );

  const entryValuesRef = useRef<Partial<ContactFormValues>>({});

  /** Keeps the text that the address book entry has no value for, unless it came from another entry. */
  function applyEntryValues(values: Partial<ContactFormValues>): void {
    const currentValues = form.getValues();
    const newValues = pickBy(
      formatPhones(values),
      (text, name) =>
        text !== '' || currentValues[name] === entryValuesRef.current[name],
    );
    entryValuesRef.current = newValues;
    form.reset({ ...currentValues, ...newValues }, { keepDefaultValues: true });
  }

  function retakePhoto(): void {
    if (!form.formState.isDirty) {
      allowLeaving();
    }
    navigation.replace('ScanCard');
  }

  const save = useAction(
    form.handleSubmit(async values => {
      const contactId = await createLead(dependencies, values, {
        cardScanId: scan?.id,
        activityId: call?.id,
      });
      allowLeaving();
      // A post-call prompt stays under this form only while it holds an unsaved note.
      if (navigation.getState().routes.at(-2)?.name === 'PostCall') {
        navigation.goBack();
      } else {
        navigation.replace('ContactDetail', { contactId });
      }
    }),
  );

  return (
    <PushedScreen
      title="New lead"
      isModal
      action={<AddressBookButton onSelect={applyEntryValues} />}
      footer={
        <Button
          label="Save lead"
          onPress={save.run}
          isLoading={save.isRunning}
        />
      }
    >
      {scan && <ScannedCardSummary scan={scan} onRetake={retakePhoto} />}
      {call && (
        <Notice
          tone="primary"
          icon="call-outline"
          text="Saving also logs the call on this lead."
        />
      )}
      <ContactFormFields
        contactForm={contactForm}
        emailHint={
          scan && wasEmailRepaired(scan)
            ? 'This address was hard to read. Check it against the card.'
            : undefined
        }
      />
    </PushedScreen>
  );
}
