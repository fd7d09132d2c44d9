import { v4 as uuidv4 } from 'uuid';
import {
  buildCallFields,
  buildLeadFields,
} from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { queueCreate } from '../../sync/queueWrites';
import { signOut } from '../account/signOut';
import { commitWrites } from '../sync/commitWrites';

let testApp;

beforeEach(async () => {
  testApp = await createTestApp();
});

const listWakeNames = () =>
  Object.keys(testApp.wakeScheduler.store.getState().wakes);

async function createRecord(type, fields) {
  const id = uuidv4();
  await commitWrites(testApp.dependencies, transaction =>
    queueCreate(transaction, type, id, fields),
  );
  await testApp.waitUntilSynced();
  return id;
}

it('leaves only the periodic wake once a write is sent', async () => {
  await createRecord('activity', buildCallFields());

  expect(listWakeNames()).toEqual(['periodic']);
});

it('does not wake for a write that the server has rejected', async () => {
  testApp.backend.failNext(400, /activities/);

  await createRecord('activity', buildCallFields());

  expect(listWakeNames()).toEqual(['periodic']);
});

it('does not wake for a write that waits for a rejected lead', async () => {
  testApp.backend.failNext(400, /leads/);
  const contactId = await createRecord('contact', buildLeadFields());

  await createRecord('activity', buildCallFields({ contactId }));

  expect(listWakeNames()).toEqual(['periodic']);
});

it('cancels every wake at sign-out', async () => {
  testApp.network.setOnline(false);
  await createRecord('activity', buildCallFields());

  await signOut(testApp.dependencies);

  expect(listWakeNames()).toEqual([]);
});
