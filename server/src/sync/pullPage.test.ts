import { HOUR_MS } from '../../../dev/testing/builders.ts';
import { createConnectedUser } from '../../../dev/testing/connectCrm.ts';
import { startSalesforceBackend } from '../../../dev/testing/startSalesforceBackend.ts';

const PRIYA = {
  firstName: 'Priya',
  lastName: 'Raman',
  company: 'Halden Medical Supply',
  mobilePhone: '(415) 555-0142',
};
let backend;
let salesforce;

beforeAll(async () => {
  backend = await startSalesforceBackend();
  salesforce = backend.crms.sfCloud;
});
beforeEach(() => backend.resetSalesforce());
afterAll(() => backend.close());

async function listAllContactIds(user) {
  const ids = [];
  let page = { cursor: 0, hasMore: true };
  while (page.hasMore) {
    page = await user.getSyncPage(page.cursor);
    ids.push(...page.contacts.map(contact => contact.crmId));
  }
  return ids;
}

function addContacts(contactCount) {
  return Array.from({ length: contactCount }, (_, index) =>
    salesforce.addPerson({ firstName: 'Person', lastName: `Number ${index}` }),
  );
}

it('delivers contacts and leads with their numbers in E.164', async () => {
  salesforce.addPerson(PRIYA);
  salesforce.addPerson({
    crmKind: 'lead',
    firstName: 'Yusuf',
    lastName: 'Adeyemi',
    company: 'Kestrel Bay',
    workPhone: '415.555.0101',
  });

  const { contacts } = await (await createConnectedUser(backend)).getSyncPage();

  expect(contacts).toMatchObject([
    {
      crmKind: 'contact',
      company: 'Halden Medical Supply',
      phones: [{ label: 'mobile', e164: '+14155550142' }],
    },
    {
      crmKind: 'lead',
      company: 'Kestrel Bay',
      phones: [{ label: 'work', e164: '+14155550101' }],
    },
  ]);
});

it('delivers every record of a multi-page pull once', async () => {
  const crmIds = addContacts(2100);

  const user = await createConnectedUser(backend);

  expect(await listAllContactIds(user)).toEqual(crmIds);
});

it('delivers every record after a pull was interrupted and its query locator expired', async () => {
  const crmIds = addContacts(2100);
  let compositeCount = 0;
  // The first composite request loads the metadata and the second the first page.
  salesforce.faults.selectFault = line =>
    line.endsWith('/composite') && ++compositeCount === 3
      ? 'serverError'
      : undefined;
  const user = await createConnectedUser(backend);
  salesforce.expireQueryLocators();

  await user.pullFromCrm();

  expect(await listAllContactIds(user)).toEqual(crmIds);
});

describe('a later pull', () => {
  let user;
  let crmId;
  let cursor;

  beforeEach(async () => {
    crmId = salesforce.addPerson(PRIYA);
    await backend.advanceClock(HOUR_MS);
    user = await createConnectedUser(backend);
    ({ cursor } = await user.getSyncPage());
    salesforce.faults.requestLines.length = 0;
  });

  async function pullChanges() {
    await user.pullFromCrm();
    return user.getSyncPage(cursor);
  }

  it('costs one request when nothing has changed', async () => {
    await pullChanges();

    expect(salesforce.faults.requestLines).toEqual([
      'POST /services/data/v66.0/composite',
    ]);
  });

  it('delivers nothing when only a field that the app does not use has changed', async () => {
    salesforce.updateRow(crmId, { Description: 'Prefers mornings' });

    expect((await pullChanges()).contacts).toEqual([]);
  });

  it('continues without a field that has become hidden', async () => {
    salesforce.state.hiddenNames.push('Contact.MobilePhone');
    salesforce.updateRow(crmId, { Title: 'Director' });

    expect((await pullChanges()).contacts).toMatchObject([
      { title: 'Director', phones: [] },
    ]);
  });
});
