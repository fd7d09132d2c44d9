import { createContactFormSchema } from './contactForm.schema.ts';

const VALID_VALUES = {
  firstName: '',
  lastName: 'Lindqvist',
  company: 'Verran',
  title: '',
  mobile: '',
  work: '',
  home: '',
  other: '',
  email: '',
  notes: '',
};

function listErrors(values, options = {}) {
  const schema = createContactFormSchema({
    crmType: 'sfCloud',
    crmKind: 'lead',
    regionCode: 'US',
    ...options,
  });
  const issues =
    schema.safeParse({ ...VALID_VALUES, ...values }).error?.issues ?? [];
  return issues.map(issue => `${issue.path.join()}: ${issue.message}`);
}

it.each([
  [{ lastName: '  ' }, 'lastName: Enter a last name.'],
  [{ company: '' }, 'company: Salesforce needs a company for every lead.'],
  [
    { email: 'amara@verran' },
    'email: Enter an email address like name@company.com.',
  ],
  [
    { work: '555-0142' },
    'work: Enter the whole number with its area code. Start with + for another country.',
  ],
  [{ firstName: 'a'.repeat(41) }, 'firstName: Use at most 40 characters.'],
])('refuses %j for a Salesforce lead', (values, expected) => {
  expect(listErrors(values)).toEqual([expected]);
});

it.each([
  [{ lastName: 'a'.repeat(51) }, 'lastName: Use at most 50 characters.'],
  [
    { mobile: '202-555-0142 / 202-555-0143' },
    'mobile: Your CRM holds 20 characters here. Remove a number or its extension.',
  ],
])('refuses %j for a Dynamics lead', (values, expected) => {
  expect(listErrors(values, { crmType: 'dynCloud' })).toEqual([expected]);
});

it.each([
  { crmType: 'dynCloud' },
  { crmType: 'dynOnPrem' },
  { crmKind: 'contact' },
])('needs no company for %j', options => {
  expect(listErrors({ company: '' }, options)).toEqual([]);
});

it('accepts an email address with capitals and surrounding spaces', () => {
  expect(listErrors({ email: ' Amara@Verran.example ' })).toEqual([]);
});

it('accepts an invalid value from the CRM while it is unchanged', () => {
  const storedValues = { ...VALID_VALUES, work: 'ask at reception' };

  expect(listErrors(storedValues, { storedValues })).toEqual([]);
});
