import {
  parsePhoneNumbers,
  type ContactPhone,
  type CountryCode,
} from '@afterdial/contracts';
import { uniqBy } from 'es-toolkit';

interface CrmPhoneField {
  label: ContactPhone['label'];
  text: string | null;
}

/** Returns the distinct numbers of a CRM record. A field that cannot be parsed is kept as text. */
export function parseContactPhones(
  phoneFields: CrmPhoneField[],
  regionCode: CountryCode,
): ContactPhone[] {
  const phones = phoneFields.flatMap(({ label, text }): ContactPhone[] => {
    if (!text) {
      return [];
    }
    const numbers = parsePhoneNumbers(text, regionCode);
    if (numbers.length === 0) {
      return [{ label, text, e164: null, extension: null }];
    }
    return numbers.map(({ e164, extension = null }) => ({
      label,
      text,
      e164,
      extension,
    }));
  });
  return uniqBy(
    phones,
    phone => `${phone.e164 ?? phone.text};${phone.extension}`,
  );
}
