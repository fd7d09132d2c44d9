import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { findContact } from '../../repositories/contactRepository';
import { createLead } from './createLead';

const VALUES = { firstName: 'Amara', lastName: 'Lindqvist', company: 'Verran' };

it('stores a queued lead while offline', async () => {
  const testApp = await createTestApp();
  testApp.network.setOnline(false);

  const leadId = await createLead(testApp.dependencies, VALUES);

  expect(await findContact(testApp.database, leadId)).toMatchObject({
    crmKind: 'lead',
    lastName: 'Lindqvist',
    logState: 'queued',
  });
});

it('sends typed numbers in E.164 with their extensions', async () => {
  const testApp = await createTestApp();

  await createLead(testApp.dependencies, {
    ...VALUES,
    mobile: '(202) 555-0142',
    work: '202.555.0100 ext. 12',
  });
  await testApp.waitUntilSynced();

  expect(testApp.account.listRecords('contact')[0].phones).toEqual([
    {
      label: 'mobile',
      text: '+12025550142',
      e164: '+12025550142',
      extension: null,
    },
    {
      label: 'work',
      text: '+12025550100 x12',
      e164: '+12025550100',
      extension: '12',
    },
  ]);
});

it('logs the unknown call that the lead was created from', async () => {
  const testApp = await createTestApp();
  const call = await captureTestCall(testApp, { phone: '+12025550142' });

  const leadId = await createLead(testApp.dependencies, VALUES, {
    activityId: call.id,
  });
  await testApp.waitUntilSynced();

  expect(testApp.account.listRecords('activity')).toMatchObject([
    {
      contactId: leadId,
      subject: 'Call with Amara Lindqvist',
      durationSec: 120,
    },
  ]);
});
