import {
  buildCallFields,
  buildLeadFields,
} from '../../../dev/testing/builders.ts';
import { ConformanceClient } from '../../../dev/testing/ConformanceClient.ts';
import { createConnectedUser } from '../../../dev/testing/connectCrm.ts';
import { startTestBackend } from '../../../dev/testing/startTestBackend.ts';

const LONG_TEXT = '0123456789'.repeat(300);

describe('a Dynamics row that the user may neither finish nor delete', () => {
  let backend;
  let client;

  beforeAll(async () => {
    backend = await startTestBackend();
    const { dynCloud } = backend.crms;
    dynCloud.state.dataverse.deniedPrivileges = [
      'annotation.Create',
      'lead.Delete',
      'phonecall.Delete',
    ];
    client = new ConformanceClient(
      await createConnectedUser(backend, 'dynCloud'),
      dynCloud,
    );
  });
  afterAll(() => backend.close());

  it('is one logged lead after a pull and a correction', async () => {
    const lead = await client.createRecord(
      'contact',
      buildLeadFields({ notes: LONG_TEXT }),
    );
    await client.user.pullFromCrm();

    await client.editRecord('contact', lead, { notes: 'Met at the expo' });

    expect((await client.user.pullFromCrm()).contacts).toMatchObject([
      { id: lead.id, logState: 'logged' },
    ]);
  });

  it('is reported to a user who deletes the call', async () => {
    const { id } = await client.createRecord(
      'activity',
      buildCallFields({ body: LONG_TEXT }),
    );

    const call = await client.deleteRecord('activity', id);

    expect(call.notice.message).toContain('couldn’t be deleted');
  });

  it('is still reported to that user after a refused Retry', async () => {
    const { id } = await client.createRecord(
      'activity',
      buildCallFields({ body: LONG_TEXT }),
    );
    await client.user.http.post('/retry', { recordId: id });
    await client.user.waitUntilIdle();

    const call = await client.deleteRecord('activity', id);

    expect(call.notice.message).toContain('couldn’t be deleted');
  });
});
