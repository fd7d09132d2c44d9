import { subMinutes } from 'date-fns';
import { formatDateTime } from '../../../../dev/crm/dynamics/DataverseStore.ts';
import {
  buildEventFields,
  buildTaskFields,
  HOUR_MS,
} from '../../../../dev/testing/builders.ts';
import { createTestDynamics } from '../../../../dev/testing/createTestDynamics.ts';

const OLD_TIMESTAMP = '2020-01-01T00:00:00Z';
const OTHER_USER_ID = '11111111-2222-4333-8444-555555555555';
const PRIYA = {
  firstName: 'Priya',
  lastName: 'Raman',
  company: 'Halden Medical Supply',
};
let dynamics;
let dataverse;
let connector;

beforeEach(() => {
  dynamics = createTestDynamics();
  ({ dataverse, connector } = dynamics);
});

async function pullAllPages(cursor = null) {
  const pages = [await connector.pullPage(cursor)];
  while (pages.at(-1).hasMore) {
    pages.push(await connector.pullPage(pages.at(-1).cursor));
  }
  return pages;
}

async function pullContactIds(cursor = null) {
  return (await pullAllPages(cursor)).flatMap(page =>
    page.contacts.map(contact => contact.crmId),
  );
}

function insertRows(tableName, rowCount) {
  return Array.from({ length: rowCount }, () =>
    dataverse.insertRow(tableName, { modifiedon: OLD_TIMESTAMP }),
  );
}

describe('paging', () => {
  it('delivers each of 2,100 contacts with equal timestamps once', async () => {
    const crmIds = insertRows('contact', 2100);

    expect(await pullContactIds()).toEqual(crmIds);
  });

  it('reports the number of people with the first page', async () => {
    insertRows('contact', 1200);
    insertRows('lead', 3);

    expect(await connector.pullPage(null)).toMatchObject({
      hasMore: true,
      expectedContactCount: 1203,
    });
  });

  it('stays on the service root when nextLink names another host', async () => {
    insertRows('contact', 1001);
    dynamics.interceptResponse = response => ({
      ...response,
      body: JSON.parse(
        JSON.stringify(response.body).replaceAll(
          'crm.example.com',
          'internal.example.com',
        ),
      ),
    });

    await pullAllPages();

    expect(dynamics.requests.at(-1).url).toMatch(
      /^https:\/\/crm\.example\.com\/Sales\/.*skiptoken/,
    );
  });

  it('lists more than 5,000 ids in two pages', async () => {
    insertRows('contact', 5001);
    insertRows('lead', 2);

    const firstPage = await connector.contacts.listIds(null);
    const lastPage = await connector.contacts.listIds(firstPage.nextPageToken);

    expect([
      firstPage.crmIds.length,
      lastPage.crmIds.length,
      lastPage.nextPageToken,
    ]).toEqual([5002, 1, null]);
  });

  it('reads 100 people within the query string limit of IIS', async () => {
    const crmIds = [...insertRows('contact', 60), ...insertRows('lead', 40)];

    expect(await connector.contacts.read(crmIds)).toHaveLength(100);
  });
});

describe('a delta pull', () => {
  it('omits unchanged rows', async () => {
    insertRows('contact', 1);
    const { cursor } = await connector.pullPage(null);

    expect(await pullContactIds(cursor)).toEqual([]);
  });

  it('delivers a row that was committed two minutes after its timestamp', async () => {
    const { cursor } = await connector.pullPage(null);

    const crmId = dataverse.insertRow('contact', {
      modifiedon: formatDateTime(subMinutes(new Date(), 2)),
    });

    expect(await pullContactIds(cursor)).toEqual([crmId]);
  });

  it('delivers the contacts of 100 changed accounts', async () => {
    const accountIds = insertRows('account', 100);
    const crmIds = accountIds.map(accountId =>
      dataverse.insertRow('contact', {
        modifiedon: OLD_TIMESTAMP,
        _parentcustomerid_value: accountId,
      }),
    );
    const { cursor } = await connector.pullPage(null);

    accountIds.forEach(accountId =>
      dataverse.updateRow(accountId, { name: 'Renamed' }),
    );

    expect(await pullContactIds(cursor)).toEqual(crmIds);
  });

  it.each([
    ['an inactive contact', () => dataverse.addPerson(PRIYA), 1],
    [
      'a disqualified lead',
      () => dataverse.addPerson({ ...PRIYA, crmKind: 'lead' }),
      2,
    ],
    ['a cancelled task', () => dataverse.addTask(buildTaskFields()), 2],
    [
      'a cancelled appointment',
      () => dataverse.addEvent(buildEventFields()),
      2,
    ],
  ])('removes %s', async (_name, addRecord, statecode) => {
    const crmId = addRecord();
    const { cursor } = await connector.pullPage(null);

    dataverse.updateRow(crmId, { statecode });

    expect((await connector.pullPage(cursor)).removals).toEqual([
      { crmId, mergedIntoCrmId: null },
    ]);
  });

  it('replaces a lead with the existing contact that it was qualified as', async () => {
    const contactId = dataverse.addPerson(PRIYA);
    const { cursor } = await connector.pullPage(null);

    const crmId = dataverse.insertRow('lead', {
      statecode: 1,
      _parentcontactid_value: contactId,
    });

    expect((await connector.pullPage(cursor)).removals).toEqual([
      { crmId, mergedIntoCrmId: contactId },
    ]);
  });
});

describe('scope and mapping', () => {
  it("omits another user's task", async () => {
    dataverse.insertRow('task', { _ownerid_value: OTHER_USER_ID });

    expect((await connector.pullPage(null)).tasks).toEqual([]);
  });

  it('omits an appointment in which the user is not a party', async () => {
    dataverse.insertRow('appointment', {
      _ownerid_value: OTHER_USER_ID,
      scheduledstart: '2040-01-14T21:30:00Z',
      scheduledend: '2040-01-14T23:00:00Z',
    });

    expect((await connector.pullPage(null)).events).toEqual([]);
  });

  it('gives a task that is about an account no person', async () => {
    dataverse.insertRow('task', {
      _regardingobjectid_value: dataverse.insertRow('account', {
        name: 'Halden',
      }),
    });

    expect((await connector.pullPage(null)).tasks).toMatchObject([
      { fields: { contactId: null } },
    ]);
  });

  it("prefers a contact's own coordinates to its account's", async () => {
    const crmId = dataverse.addPerson({
      ...PRIYA,
      address: {
        street: '480 Alder Street',
        city: 'Port Marlow',
        country: 'USA',
        lat: 37.7,
        lng: -122.4,
      },
    });
    dataverse.updateRow(crmId, {
      address1_latitude: 0,
      address1_longitude: 9.5,
    });

    expect((await connector.pullPage(null)).contacts).toMatchObject([
      { fields: { lat: 0, lng: 9.5 } },
    ]);
  });

  it('skips an unreadable row and delivers the others', async () => {
    dataverse.updateRow(dataverse.addEvent(buildEventFields()), {
      scheduledstart: null,
    });
    const crmId = dataverse.addEvent(buildEventFields());

    expect((await connector.pullPage(null)).events).toMatchObject([{ crmId }]);
  });
});

describe('a restricted organization', () => {
  it('delivers contacts without the lead table', async () => {
    dataverse.state.missingTableNames.push('lead');
    const crmId = dataverse.addPerson(PRIYA);

    expect(await pullContactIds()).toEqual([crmId]);
  });

  it('finishes a pull during which the user loses access to accounts', async () => {
    const crmIds = insertRows('contact', 1001);
    const { cursor } = await connector.pullPage(null);

    dataverse.state.deniedPrivileges.push('account.Read');

    expect(await pullContactIds(cursor)).toEqual(crmIds);
  });

  it('omits a contact that is no longer shared with the user from the id list', async () => {
    const [hiddenCrmId, visibleCrmId] = insertRows('contact', 2);

    dataverse.state.hiddenRowIds.push(hiddenCrmId);

    expect((await connector.contacts.listIds(null)).crmIds).toEqual([
      visibleCrmId,
    ]);
  });

  it('lists contacts again an hour after the user has regained access to them', async () => {
    const crmIds = insertRows('contact', 1);
    dataverse.state.deniedPrivileges = ['contact.Read'];
    await connector.pullPage(null);

    dataverse.state.deniedPrivileges = [];
    dynamics.advanceClock(HOUR_MS);

    expect((await connector.contacts.listIds(null)).crmIds).toEqual(crmIds);
  });

  it("delivers the user's own appointments where the filter for invitations is refused", async () => {
    dataverse.state.supportsLambdaFilters = false;
    const crmId = dataverse.addEvent(buildEventFields());

    expect((await connector.pullPage(null)).events).toMatchObject([{ crmId }]);
  });

  it('fails the connection test for a user without access to activities', async () => {
    dataverse.state.deniedPrivileges.push('task.Read');

    await expect(connector.testConnection()).rejects.toMatchObject({
      kind: 'connection',
      message:
        'Your Dynamics 365 user can’t use activities. Your Dynamics 365 administrator can grant that.',
    });
  });
});
