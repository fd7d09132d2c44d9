import { buildActivityUrl } from './buildActivityUrl';

const instanceUrl = 'https://crm.example.com';
const lead = { crmKind: 'lead', crmId: '7' };

it.each([
  ['sfCloud', 'note', '/42'],
  ['dynCloud', 'call', '/main.aspx?pagetype=entityrecord&etn=phonecall&id=42'],
  ['dynCloud', 'note', '/main.aspx?pagetype=entityrecord&etn=lead&id=7'],
  ['dynOnPrem', 'email', '/main.aspx?pagetype=entityrecord&etn=email&id=42'],
])('links to the %s page of a logged %s', (crmType, kind, expectedPath) => {
  expect(
    buildActivityUrl({ crmType, instanceUrl }, { kind, crmId: '42' }, lead),
  ).toBe(instanceUrl + expectedPath);
});

it('returns null for an activity that is not logged', () => {
  const connection = { crmType: 'sfCloud', instanceUrl };

  expect(
    buildActivityUrl(connection, { kind: 'call', crmId: null }, lead),
  ).toBeNull();
});
