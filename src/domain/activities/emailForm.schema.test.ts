import { range } from 'es-toolkit';
import { acceptTypedAddresses, emailFormSchema } from './emailForm.schema';

function parseRecipients(text) {
  return emailFormSchema.shape.recipients.safeParse({ addresses: [], text });
}

it.each([
  'priya@example.com, noor@example.com',
  ' Priya@Example.COM;noor@example.com; ',
  'priya@example.com\nnoor@example.com PRIYA@example.com',
  'priya@example.com, Noor Haddad <noor@example.com>',
  '"Raman, Priya" <priya@example.com>; Haddad, Noor <noor@example.com>',
  'mailto:priya@example.com <noor@example.com>',
])('reads both recipients in %j', text => {
  expect(parseRecipients(text).data).toEqual([
    'priya@example.com',
    'noor@example.com',
  ]);
});

it.each([
  ['Add who this email is for.', ' , '],
  [
    'Use addresses of at most 200 characters.',
    `${'a'.repeat(189)}@example.com`,
  ],
  [
    '“priya@example” isn’t an email address like name@company.com.',
    'priya@example',
  ],
  [
    '“priya” isn’t an email address like name@company.com.',
    'priya raman@example.com',
  ],
  [
    'Add at most 20 people.',
    range(21)
      .map(index => `buyer${index}@example.com`)
      .join(),
  ],
])('refuses recipients with the message %j', (expectedMessage, text) => {
  expect(parseRecipients(text).error.issues[0].message).toBe(expectedMessage);
});

it('leaves a name that is being typed unchanged', () => {
  expect(acceptTypedAddresses({ addresses: [], text: 'Priya ' })).toEqual({
    addresses: [],
    text: 'Priya ',
  });
});
