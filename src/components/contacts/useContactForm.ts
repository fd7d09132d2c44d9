import {
  createContactFormSchema,
  isCompanyRequired,
  type Contact,
  type ContactFormValues,
} from '@afterdial/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  buildFormValues,
  EMPTY_LEAD,
} from '../../domain/contacts/contactFormValues';
import { useAccount } from '../../hooks/useAccount';
import { useDependencies } from '../../hooks/useDependencies';

export interface ContactForm {
  form: UseFormReturn<ContactFormValues>;
  /** The values when the form was opened. A later pull does not change them. */
  initialValues: ContactFormValues;
  contactId: string | null;
  crmKind: Contact['crmKind'];
  isCompanyRequired: boolean;
}

/** The state of the form that edits `contact`, or creates a lead when `contact` is null. */
export function useContactForm(
  contact: Contact | null,
  prefilledValues?: Partial<ContactFormValues>,
): ContactForm {
  const regionCode = useDependencies().locale.getRegionCode();
  // The connection is missing only during the last render of a sign-out.
  const crmType = useAccount()?.connection?.crmType ?? 'sfCloud';
  const fields = contact ?? EMPTY_LEAD;
  const { crmKind } = fields;
  const [initialValues] = useState(() => ({
    ...buildFormValues(fields, regionCode),
    ...prefilledValues,
  }));
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(
      createContactFormSchema({
        crmType,
        crmKind,
        regionCode,
        storedValues: contact ? initialValues : undefined,
      }),
    ),
  });
  return {
    form,
    initialValues,
    contactId: contact?.id ?? null,
    crmKind,
    isCompanyRequired: isCompanyRequired(crmType, crmKind),
  };
}
