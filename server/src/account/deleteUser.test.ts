import { randomUUID } from 'node:crypto';
import { createFakeReceipt } from '../../../dev/billing/fakeReceipts.ts';
import {
  getEntitlement,
  postReceipt,
} from '../../../dev/testing/billingRequests.ts';
import { buildTaskFields } from '../../../dev/testing/builders.ts';
import { startMemoryBackend } from '../../../dev/testing/startMemoryBackend.ts';
import { waitUntil } from '../../../dev/testing/waitUntil.ts';

let backend;
let user;
let crm;

beforeAll(async () => {
  backend = await startMemoryBackend();
});
afterAll(() => backend.close());

beforeEach(async () => {
  ({ user, crm } = await backend.connectNewUser());
});
afterEach(() => user.http.delete('/account'));

async function listNonEmptyTableNames() {
  const { database } = backend.server.context;
  const tableNames = [];
  for (const { name, schema } of await database.introspection.getTables()) {
    if (
      schema === 'public' &&
      (await database.selectFrom(name).selectAll().executeTakeFirst())
    ) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

it('leaves no row except the hash that records the trial', async () => {
  const form = new FormData();
  form.append(
    'file',
    new Blob([Buffer.from('ffd8ffe000104a464946', 'hex')]),
    'card.jpg',
  );
  await user.http.post('/media', form, { params: { id: randomUUID() } });
  await user.createRecord('task', buildTaskFields());
  await postReceipt(user, createFakeReceipt());
  await user.waitUntilIdle();

  await user.http.delete('/account');

  expect(await listNonEmptyTableNames()).toEqual(['used_trials']);
});

it('revokes the CRM token', async () => {
  const { token } = crm;

  await user.http.delete('/account');

  expect(await waitUntil(() => crm.token !== token)).toBe(true);
});

it('ends the session', async () => {
  await user.http.delete('/account');

  expect((await user.http.get('/account')).status).toBe(401);
});

it('gives the same address no second trial', async () => {
  const email = (await user.getSyncPage()).account.user.authProviderId;
  await user.http.delete('/account');

  await user.signIn(email);

  expect((await getEntitlement(user)).state).toBe('expired');
});

it("keeps other users' records", async () => {
  await user.createRecord('task', buildTaskFields());
  const { user: otherUser } = await backend.connectNewUser();

  await otherUser.http.delete('/account');

  expect((await user.waitUntilIdle()).tasks).toHaveLength(1);
});
