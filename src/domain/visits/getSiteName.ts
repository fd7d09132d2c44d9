import { getFullName, type Contact } from '@afterdial/contracts';

export function getSiteName(contact: Contact): string {
  return contact.company || getFullName(contact);
}
