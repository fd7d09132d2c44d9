import {
  buildCallFields,
  buildLeadFields,
} from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { createTestRecord } from '../../../dev/testing/createTestRecord';
import { signOut } from '../account/signOut';

let testApp;

beforeEach(async () => {
  testApp = await createTestApp();
});

const listWakeNames = () =>
  Object.keys(testApp.wakeScheduler.store.getState().wakes);

it('leaves only the periodic wake once a write is sent', async () => {
  await createTestRecord(testApp, 'activity', buildCallFields());

  expect(listWakeNames()).toEqual(['periodic']);
});

it('does not wake for a write that the server has rejected', async () => {
  testApp.backend.failNext(400, /activities/);

  await createTestRecord(testApp, 'activity', buildCallFields());

  expect(listWakeNames()).toEqual(['periodic']);
});

it('does not wake for a write that waits for a rejected lead', async () => {
  testApp.backend.failNext(400, /leads/);
  const contactId = await createTestRecord(
    testApp,
    'contact',
    buildLeadFields(),
  );

  await createTestRecord(testApp, 'activity', buildCallFields({ contactId }));

  expect(listWakeNames()).toEqual(['periodic']);
});

it('cancels every wake at sign-out', async () => {
  testApp.network.setOnline(false);
  await createTestRecord(testApp, 'activity', buildCallFields());

  await signOut(testApp.dependencies);

  expect(listWakeNames()).toEqual([]);
});
