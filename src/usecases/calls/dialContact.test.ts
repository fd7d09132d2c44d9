import { buildContact } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { dialContact } from './dialContact';

const contact = buildContact();

async function dialPhone(phone) {
  const { dependencies, dialer } = await createTestApp({ contacts: [contact] });
  await dialContact(dependencies, contact.id, phone);
  return dialer.store.getState().dialString;
}

it('dials the extension after a pause', async () => {
  const phone = { e164: '+12025550142', extension: '136' };

  expect(await dialPhone(phone)).toBe('+12025550142,136');
});

it.each([
  ['555-0142', '5550142'],
  ['555-0142 x136', '5550142,136'],
  ['555-0142 / 555-0143 x136', '5550142'],
  ['555-0142 or 555-0143', '5550142'],
  ['555-0142 (9-5)', '5550142'],
  ['2nd floor: 555-0142', '5550142'],
  ['030/2312/5010', '03023125010'],
])('dials the unparsed text %j as %j', async (text, expectedDialString) => {
  expect(await dialPhone({ text, e164: null, extension: null })).toBe(
    expectedDialString,
  );
});
