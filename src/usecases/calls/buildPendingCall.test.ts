import { buildContact, HOUR_MS } from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { dialContact } from './dialContact';

const SWITCHBOARD = '+12025550142';

function buildPhone(e164, extension = null) {
  return { label: 'work', text: e164 ?? '555-0142', e164, extension };
}

function buildContactWithPhones(...phones) {
  return buildContact({ phones });
}

async function findMatchedContactId(contacts, phone) {
  const testApp = await createTestApp({ contacts });
  return (await captureTestCall(testApp, { phone })).contactId;
}

it.each([
  ['*672025550142', '+12025550142'],
  ['0044 20 7946 0142', '+442079460142'],
  ['+5215555550142', '+525555550142'],
  ['+5491155550142', '+541155550142'],
  ['+554185550142', '+5541985550142'],
])('matches a call with %j to the contact with %s', async (phone, e164) => {
  const contact = buildContact({ phone: e164 });

  expect(await findMatchedContactId([contact], phone)).toBe(contact.id);
});

it('matches a contact’s second number', async () => {
  const contact = buildContactWithPhones(
    buildPhone('+12025550143'),
    buildPhone(SWITCHBOARD),
  );

  expect(await findMatchedContactId([contact], SWITCHBOARD)).toBe(contact.id);
});

it.each(['', '-1', '-2', null, '555-0142', '+442025550142'])(
  'matches a call with %j to nobody',
  async phone => {
    const contacts = [
      buildContactWithPhones(),
      buildContactWithPhones(buildPhone(null)),
      buildContactWithPhones(buildPhone(SWITCHBOARD)),
    ];

    expect(await findMatchedContactId(contacts, phone)).toBeNull();
  },
);

it('shortens a caller address to the length that the server accepts', async () => {
  const phone = `${'a'.repeat(120)}@sip.example.com`;

  const call = await captureTestCall(await createTestApp(), { phone });

  expect(call.phone).toHaveLength(100);
});

describe('a number with extensions', () => {
  const contacts = [
    buildContactWithPhones(buildPhone(SWITCHBOARD, '136')),
    buildContactWithPhones(buildPhone(SWITCHBOARD, '137')),
  ];

  it.each(['2025550142,136', '2025550142;136', '2025550142,1,136#'])(
    'matches %j to the contact with that extension',
    async phone => {
      expect(await findMatchedContactId(contacts, phone)).toBe(contacts[0].id);
    },
  );

  it.each(['2025550142,138', '2025550142'])(
    'does not match %j to the only contact, whose extension is 136',
    async phone => {
      expect(await findMatchedContactId([contacts[0]], phone)).toBeNull();
    },
  );
});

describe('a number that two contacts share', () => {
  const contacts = [
    buildContact({ phone: SWITCHBOARD }),
    buildContact({ phone: SWITCHBOARD }),
  ];

  it('is not logged when its prompt is ignored', async () => {
    const testApp = await createTestApp({ contacts });
    await captureTestCall(testApp, { phone: SWITCHBOARD, type: 'INCOMING' });

    await testApp.runBackgroundTaskAfter(HOUR_MS);

    expect(testApp.account.listRecords('activity')).toEqual([]);
  });

  it('belongs to the contact from whose page it was dialed', async () => {
    const testApp = await createTestApp({ contacts });
    const { id, phones } = contacts[1];
    await dialContact(testApp.dependencies, id, phones[0]);

    const call = await captureTestCall(testApp, { phone: SWITCHBOARD });

    expect(call.contactId).toBe(id);
  });

  it('has no contact in a second call that follows the dialed one', async () => {
    const testApp = await createTestApp({ contacts });
    const { id, phones } = contacts[1];
    await dialContact(testApp.dependencies, id, phones[0]);
    testApp.callLog.addCall({ phone: SWITCHBOARD, durationSec: 10 });
    testApp.clock.advance(30_000);

    const secondCall = await captureTestCall(testApp, { phone: SWITCHBOARD });

    expect(secondCall.contactId).toBeNull();
  });
});
