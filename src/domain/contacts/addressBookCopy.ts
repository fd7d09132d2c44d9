import type { Contact } from '@afterdial/contracts';
import { compact, uniq } from 'es-toolkit';
import { v5 as uuidv5 } from 'uuid';
import type {
  AddressBookEntry,
  AddressBookFields,
} from '../../types/AddressBookEntry';

// A copy has one URL, the marker: <prefix><contact id>/<content digest>/<numbers and emails digest>.
// The address book alone therefore tells which entries are the app's, which are outdated and which
// the user has changed, also after a crash or a reinstall.
const MARKER_PREFIX = 'afterdial://contact/';
const DIGEST_LENGTH = 8;

function computeDigest(value: object): string {
  return uuidv5(JSON.stringify(value), uuidv5.URL).slice(0, DIGEST_LENGTH);
}

/** Ignores order, labels and formatting, which a contacts account can change when it syncs. */
function computeNumbersAndEmailsDigest({
  phones,
  emails,
}: Pick<AddressBookFields, 'phones' | 'emails'>): string {
  const values = [
    ...phones.map(({ number }) => number.replace(/\D/g, '')),
    ...emails.map(email => email.toLowerCase()),
  ];
  return computeDigest(uniq(compact(values)).sort());
}

export function buildCopy(contact: Contact): AddressBookFields {
  const content = {
    firstName: contact.firstName,
    lastName: contact.lastName,
    company: contact.company ?? '',
    title: contact.title ?? '',
    phones: contact.phones.map(({ label, e164, text, extension }) => ({
      label,
      // A dialer pauses at a comma.
      number: compact([e164 ?? text, extension]).join(','),
    })),
    emails: contact.emails,
  };
  const marker = `${MARKER_PREFIX}${contact.id}/${computeDigest(content)}/${computeNumbersAndEmailsDigest(content)}`;
  return { ...content, urls: [marker] };
}

/** Returns the id of the contact that `entry` was copied from, even if the user has changed it since. */
export function findCopiedContactId({
  urls,
}: AddressBookEntry): string | undefined {
  return urls
    .find(url => url.startsWith(MARKER_PREFIX))
    ?.slice(MARKER_PREFIX.length)
    .split('/')[0];
}

/** False for a copy that the user has added to or merged with an entry of their own. */
export function isAppCopy(entry: AddressBookEntry): boolean {
  const [marker = '', ...otherUrls] = entry.urls;
  return (
    marker.startsWith(MARKER_PREFIX) &&
    marker.endsWith(computeNumbersAndEmailsDigest(entry)) &&
    otherUrls.length === 0 &&
    !entry.hasOtherDetails
  );
}
