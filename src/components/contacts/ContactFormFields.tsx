import {
  LEAD_PHONE_LABELS,
  parsePhoneNumbers,
  PHONE_LABELS,
  type ContactFormValues,
  type ContactPhone,
} from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { useCrmName } from '../../hooks/useAccount';
import { useDependencies } from '../../hooks/useDependencies';
import { FieldRow } from '../ui/FieldRow';
import { Column } from '../ui/Flex';
import { FormTextField } from '../ui/FormTextField';
import { KnownContactNotice } from './KnownContactNotice';
import { PHONE_APPEARANCE } from './phoneAppearance';
import type { ContactForm } from './useContactForm';

// Autofill would offer the user's own details, and autocorrection would change names.
const VERBATIM_INPUT = { autoComplete: 'off', autoCorrect: false } as const;
const NAME_INPUT = { ...VERBATIM_INPUT, autoCapitalize: 'words' } as const;

interface ContactFormFieldsProps {
  contactForm: ContactForm;
  emailHint?: string;
}

/** Makes the keyboard's return key move to the field `nextName`. */
function buildNextKeyProps(
  form: ContactForm['form'],
  nextName: keyof ContactFormValues,
): TextInputProps {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}

function PhoneField({
  contactForm: { form, contactId },
  label,
  nextName,
}: {
  contactForm: ContactForm;
  label: ContactPhone['label'];
  nextName: keyof ContactFormValues;
}): ReactNode {
  const { locale } = useDependencies();
  const phoneText = useWatch({ control: form.control, name: label });
  return (
    <Column gap="sm">
      <FormTextField
        {...VERBATIM_INPUT}
        {...buildNextKeyProps(form, nextName)}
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
  const { form } = contactForm;
  const { control } = form;
  const isLead = contactForm.crmKind === 'lead';
  const phoneLabels = isLead ? LEAD_PHONE_LABELS : PHONE_LABELS;
  return (
    <>
      <FieldRow>
        <FormTextField
          {...NAME_INPUT}
          {...buildNextKeyProps(form, 'lastName')}
          control={control}
          name="firstName"
          label="First name"
        />
        <FormTextField
          {...NAME_INPUT}
          {...buildNextKeyProps(form, isLead ? 'company' : 'title')}
          control={control}
          name="lastName"
          label="Last name"
          isRequired
        />
      </FieldRow>
      <FormTextField
        {...NAME_INPUT}
        {...buildNextKeyProps(form, 'title')}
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
        {...buildNextKeyProps(form, phoneLabels[0])}
        control={control}
        name="title"
        label="Title"
      />
      {phoneLabels.map((label, index) => (
        <PhoneField
          key={label}
          contactForm={contactForm}
          label={label}
          nextName={phoneLabels[index + 1] ?? 'email'}
        />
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
