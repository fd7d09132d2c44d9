import { sql } from 'kysely';
import {
  buildCallFields,
  buildTaskFields,
  MINUTE_MS,
} from '../../../dev/testing/builders.ts';
import { startMemoryBackend } from '../../../dev/testing/startMemoryBackend.ts';
import { waitUntil } from '../../../dev/testing/waitUntil.ts';
import { createLogger } from '../http/createLogger.ts';

let backend;
let crm;
let user;
let errorLines;

beforeAll(async () => {
  backend = await startMemoryBackend({
    logger: createLogger('error', { write: line => errorLines.push(line) }),
  });
});
beforeEach(async () => {
  errorLines = [];
  ({ user, crm } = await backend.connectNewUser());
  crm.tasks.insertRow(buildTaskFields());
});
afterAll(() => backend.close());

async function logCall() {
  await user.createRecord('activity', buildCallFields());
  return (await user.waitUntilIdle()).activities[0];
}

function pullFromCrm() {
  return user.pullFromCrm();
}

/** `advanceClock` moves only the jobs that already exist. */
function waitUntilPullIsPostponed() {
  const query = sql`select from graphile_worker.jobs where task_identifier = 'pullPage' and run_at > now()`;
  return waitUntil(
    async () =>
      (await query.execute(backend.server.context.database)).rows.length > 0,
  );
}

describe('when a rate limit ends', () => {
  it('the pull that it interrupted resumes', async () => {
    crm.failNext('pullPage', 'rateLimited');
    await pullFromCrm();
    await waitUntilPullIsPostponed();

    await backend.advanceClock(MINUTE_MS);

    expect((await user.waitUntilIdle()).tasks).toHaveLength(1);
  });

  it('a pull that was requested during it starts', async () => {
    crm.failNext('activities.create', 'rateLimited');
    await logCall();
    await pullFromCrm();
    await waitUntilPullIsPostponed();

    await backend.advanceClock(MINUTE_MS);

    expect((await user.waitUntilIdle()).tasks).toHaveLength(1);
  });
});

describe('with credentials that cannot be decrypted', () => {
  beforeEach(() =>
    backend.server.context.database
      .updateTable('connections')
      .set({ encryptedCredentials: 'invalid' })
      .where('id', '=', user.crmConnectionId)
      .execute(),
  );

  it('a pull ends', async () => {
    expect((await pullFromCrm()).isCrmBusy).toBe(false);
  });

  it('a call is marked as failed', async () => {
    expect(await logCall()).toMatchObject({ logState: 'failed', attempts: 1 });
  });
});

describe('a disconnect', () => {
  /** Resolves after the interrupted job, because the revocation follows it in the same queue. */
  function disconnectDuring(operationName) {
    const { token } = crm;
    crm.runBeforeNextResponse(operationName, () =>
      user.http.delete('/crm/connection'),
    );
    return waitUntil(() => crm.token !== token);
  }

  it.each([
    ['activities.create', logCall],
    ['pullPage', pullFromCrm],
  ])(
    'during %s ends the job without an error',
    async (operationName, startJob) => {
      await Promise.all([disconnectDuring(operationName), startJob()]);

      expect(errorLines).toEqual([]);
    },
  );

  it('stops the create that a running job was about to send', async () => {
    crm.failNext('activities.create', 'transient');
    await logCall();

    await Promise.all([
      disconnectDuring('activities.recoverCreate'),
      backend.advanceClock(MINUTE_MS),
    ]);

    expect(crm.activities.listRows()).toEqual([]);
  });
});
