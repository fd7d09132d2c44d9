import {
  LEAD_PHONE_LABELS,
  parsePhoneNumbers,
  PHONE_LABELS,
  type ContactPhone,
} from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useCrmName } from '../../hooks/useAccount';
import { useDependencies } from '../../hooks/useDependencies';
import { PHONE_APPEARANCE } from '../contacts/phoneAppearance';
import { FormTextField } from '../ui/FormTextField';
import { Column, Row } from '../ui/Stack';
import { KnownContactNotice } from './KnownContactNotice';
import type { ContactForm } from './useContactForm';

// Autofill would offer the user's own details, and autocorrection would change names.
const VERBATIM_INPUT = { autoComplete: 'off', autoCorrect: false } as const;
const NAME_INPUT = { ...VERBATIM_INPUT, autoCapitalize: 'words' } as const;

interface ContactFormFieldsProps {
  contactForm: ContactForm;
  emailHint?: string;
}

function PhoneField({
  contactForm: { form, contactId },
  label,
}: {
  contactForm: ContactForm;
  label: ContactPhone['label'];
}): ReactNode {
  const { locale } = useDependencies();
  const phoneText = useWatch({ control: form.control, name: label });
  return (
    <Column gap="sm">
      <FormTextField
        {...VERBATIM_INPUT}
        control={form.control}
        name={label}
        label={`${PHONE_APPEARANCE[label].label} phone`}
        inputMode="tel"
      />
      <KnownContactNotice
        phones={parsePhoneNumbers(phoneText, locale.getRegionCode())}
        contactId={contactId}
      />
    </Column>
  );
}

function EmailField({
  contactForm: { form, contactId },
  emailHint,
}: ContactFormFieldsProps): ReactNode {
  const email = useWatch({ control: form.control, name: 'email' });
  return (
    <Column gap="sm">
      <FormTextField
        {...VERBATIM_INPUT}
        control={form.control}
        name="email"
        label="Email"
        hint={emailHint}
        inputMode="email"
        autoCapitalize="none"
      />
      <KnownContactNotice emails={[email.trim()]} contactId={contactId} />
    </Column>
  );
}

export function ContactFormFields({
  contactForm,
  emailHint,
}: ContactFormFieldsProps): ReactNode {
  const crmName = useCrmName();
  const { control } = contactForm.form;
  const isLead = contactForm.crmKind === 'lead';
  return (
    <>
      <Row gap="md" style={styles.nameRow}>
        <Column isFlexible>
          <FormTextField
            {...NAME_INPUT}
            control={control}
            name="firstName"
            label="First name"
          />
        </Column>
        <Column isFlexible>
          <FormTextField
            {...NAME_INPUT}
            control={control}
            name="lastName"
            label="Last name"
            isRequired
          />
        </Column>
      </Row>
      <FormTextField
        {...NAME_INPUT}
        control={control}
        name="company"
        label="Company"
        isRequired={contactForm.isCompanyRequired}
        editable={isLead}
        hint={
          isLead
            ? undefined
            : `This is the contact’s account. Change it in ${crmName}.`
        }
      />
      <FormTextField
        {...NAME_INPUT}
        control={control}
        name="title"
        label="Title"
      />
      {(isLead ? LEAD_PHONE_LABELS : PHONE_LABELS).map(label => (
        <PhoneField key={label} contactForm={contactForm} label={label} />
      ))}
      <EmailField contactForm={contactForm} emailHint={emailHint} />
      {isLead && (
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Where you met, what they need"
          multiline
          minHeight={88}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  nameRow: { alignItems: 'flex-start' },
});
