import { buildContact, MINUTE_MS } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { countContacts } from '../../repositories/contactRepository';
import { startForegroundWork } from '../app/startForegroundWork';

let stopForegroundWork;
afterEach(() => stopForegroundWork());

it('runs the next periodic cycle while a device integration never settles', async () => {
  const { account, clock, database, dependencies } = await createTestApp();
  const waitForContactCount = expectedCount =>
    waitUntil(async () => (await countContacts(database)) === expectedCount);
  dependencies.runWithIntegrationLock(() => new Promise(() => {}));
  account.putRecord('contact', buildContact());
  stopForegroundWork = startForegroundWork(dependencies);
  await waitForContactCount(1);
  account.putRecord('contact', buildContact());

  clock.advance(15 * MINUTE_MS);

  await expect(waitForContactCount(2)).resolves.toBe(true);
});
