import { buildCallFields, MINUTE_MS } from '../../../dev/testing/builders.ts';
import {
  connectCrm,
  createConnectedUser,
} from '../../../dev/testing/connectCrm.ts';
import { startSalesforceBackend } from '../../../dev/testing/startSalesforceBackend.ts';

const CREATE_TASK = /^POST .*\/sobjects\/Task$/;
let backend;
let salesforce;
let user;
let contact;

beforeAll(async () => {
  backend = await startSalesforceBackend();
  salesforce = backend.crms.sfCloud;
});
beforeEach(async () => {
  await backend.resetSalesforce();
  salesforce.addPerson({ firstName: 'Priya', lastName: 'Raman' });
  user = await createConnectedUser(backend);
  [contact] = (await user.getSyncPage()).contacts;
  salesforce.faults.requestLines.length = 0;
});
afterAll(() => backend.close());

async function getCall() {
  return (await user.waitUntilIdle()).activities.at(-1);
}

async function logCall(overrides = {}) {
  await user.createRecord(
    'activity',
    buildCallFields({ contactId: contact.id, ...overrides }),
  );
  return getCall();
}

async function advanceMinutes(minutes) {
  await backend.advanceClock(minutes * MINUTE_MS);
  return getCall();
}

describe('a call', () => {
  it('becomes a completed Call task on the contact', async () => {
    await logCall();

    expect(salesforce.listRows('Task')).toMatchObject([
      {
        values: {
          TaskSubtype: 'Call',
          Status: 'Completed',
          CallType: 'Outbound',
          CallDurationInSeconds: 120,
          CallDisposition: 'Connected',
          WhoId: contact.crmId,
        },
      },
    ]);
  });

  it('is dated in the time zone of the phone', async () => {
    await logCall({
      startedAt: '2026-03-10T17:30:00-07:00',
      utcOffsetMinutes: -420,
    });

    expect(salesforce.listRows('Task')[0].values.ActivityDate).toBe(
      '2026-03-10',
    );
  });

  it('costs one Salesforce request', async () => {
    await logCall({ body: 'Short note' });

    expect(salesforce.faults.requestLines).toEqual([
      'POST /services/data/v66.0/sobjects/Task',
    ]);
  });
});

describe('an unanswered create', () => {
  it('is linked when the CRM commits it after the first lookup', async () => {
    salesforce.faults.failNext('dropRequest', CREATE_TASK);
    const { id } = await logCall();
    await advanceMinutes(1);
    const crmId = salesforce.insertRow('Task', {
      CallObject: `afterdial:activity:${id}`,
    });

    expect(await advanceMinutes(10)).toMatchObject({
      crmId,
      logState: 'logged',
    });
  });

  it('is found by its quoted subject when CallObject is hidden', async () => {
    salesforce.state.hiddenNames.push('Task.CallObject');
    await connectCrm(user);
    salesforce.faults.failNext('dropResponse', CREATE_TASK);
    await logCall({ subject: "Call with O'Brien \\ ' OR Subject != '" });

    const call = await advanceMinutes(1);

    expect(salesforce.listLoggedActivities()).toMatchObject([
      { crmId: call.crmId },
    ]);
  });

  it.each([
    [9, 0],
    [10, 1],
  ])(
    'that never arrived has, after %i minutes, %i CRM records',
    async (elapsedMinutes, expectedCount) => {
      salesforce.faults.failNext('dropRequest', CREATE_TASK);
      await logCall();

      await advanceMinutes(elapsedMinutes);

      expect(salesforce.listLoggedActivities()).toHaveLength(expectedCount);
    },
  );
});

describe('failures', () => {
  it('retries a transient error after 1, 5, 30 and 120 minutes, then stops', async () => {
    salesforce.faults.selectFault = () => 'serverError';
    const delaysMinutes = [];

    let call = await logCall();
    while (call.nextAttemptAt) {
      delaysMinutes.push(
        Math.ceil(
          (Date.parse(call.nextAttemptAt) - backend.getNow()) / MINUTE_MS,
        ),
      );
      call = await advanceMinutes(delaysMinutes.at(-1));
    }

    expect(delaysMinutes).toEqual([1, 5, 30, 120]);
  });

  it('logs a failed call at once on Retry', async () => {
    salesforce.faults.failNext('htmlErrorPage');
    const call = await logCall();

    await user.http.post('/retry', { recordId: call.id });

    expect((await getCall()).logState).toBe('logged');
  });

  it("fails at once with the CRM's reason when a validation rule refuses the call", async () => {
    salesforce.state.validationRules.push({
      objectName: 'Task',
      fieldName: 'Description',
      forbiddenText: 'discount',
      message: 'Discounts need approval.',
    });

    expect(await logCall({ body: 'discount' })).toMatchObject({
      logState: 'failed',
      error: 'Discounts need approval.',
      nextAttemptAt: null,
    });
  });

  it('uses no attempt while the CRM is rate-limited', async () => {
    salesforce.faults.failNext('rateLimit');

    expect(await logCall()).toMatchObject({ logState: 'queued', attempts: 0 });
  });

  it('resumes by itself when the rate limit ends', async () => {
    salesforce.faults.failNext('rateLimit');
    await logCall();

    expect((await advanceMinutes(1)).logState).toBe('logged');
  });
});

describe('tokens', () => {
  it('refreshes once when a pull and three writes have an expired token', async () => {
    salesforce.expireAccessTokens();

    await Promise.all([user.pullFromCrm(), logCall(), logCall(), logCall()]);

    expect(
      salesforce.faults.requestLines.filter(line => line.endsWith('/token')),
    ).toHaveLength(1);
  });

  it('uses the rotated refresh token for the next refresh', async () => {
    salesforce.expireAccessTokens();
    await logCall();
    salesforce.expireAccessTokens();

    expect((await logCall()).logState).toBe('logged');
  });

  it('pauses with the queue kept when the refresh is refused', async () => {
    salesforce.revokeAccess();

    await logCall();

    expect(await user.getSyncPage()).toMatchObject({
      account: { connection: { status: 'needsReauth' } },
      activities: [{ logState: 'queued', attempts: 0 }],
    });
  });

  it('sends the kept queue after a reconnect', async () => {
    salesforce.revokeAccess();
    await logCall();

    await connectCrm(user);

    expect((await getCall()).logState).toBe('logged');
  });
});
