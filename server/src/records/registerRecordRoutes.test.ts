import { buildCallFields, MINUTE_MS } from '../../../dev/testing/builders.ts';
import { createConnectedUser } from '../../../dev/testing/connectCrm.ts';
import { startTestBackend } from '../../../dev/testing/startTestBackend.ts';

let backend;
let user;

beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  user = await createConnectedUser(backend);
});
afterAll(() => backend.close());

async function createLoggedCall() {
  await user.createRecord('activity', buildCallFields({ body: 'First' }));
  return (await user.waitUntilIdle()).activities[0];
}

describe('bad input', () => {
  it.each([
    ['body', 'a NUL character', { body: 'a\u0000b' }],
    ['body', 'an unpaired surrogate', { body: 'a\ud83d' }],
    ['body', '5,001 characters', { body: 'x'.repeat(5001) }],
    ['durationSec', 'a negative number', { durationSec: -1 }],
    ['startedAt', 'an impossible date', { startedAt: '2027-02-30T10:00:00Z' }],
    ['contactId', 'text that is no id', { contactId: "' or 1=1" }],
    ['kind', 'nothing', { kind: undefined }],
  ])(
    'answers 400 and names %s when it holds %s',
    async (field, _description, overrides) => {
      const response = await user.postRecord(
        'activity',
        buildCallFields(overrides),
      );

      expect([response.status, response.data.error.field]).toEqual([
        400,
        field,
      ]);
    },
  );

  it.each([
    ['malformed JSON', '{"id":', 400],
    ['JSON that is not an object', 'null', 400],
    ['an oversized body', JSON.stringify({ body: 'x'.repeat(200_000) }), 413],
  ])(
    'answers %s in the common error format',
    async (_description, bodyText, expectedStatus) => {
      const response = await user.http.post(
        '/activities',
        Buffer.from(bodyText),
        { headers: { 'Content-Type': 'application/json' } },
      );

      expect([response.status, response.data.error.code]).toEqual([
        expectedStatus,
        'invalidRequest',
      ]);
    },
  );

  it.each(['abc', '-1', '1e30'])('refuses the cursor %s', async since => {
    const response = await user.http.get('/sync', { params: { since } });

    expect([response.status, response.data.error.field]).toEqual([
      400,
      'since',
    ]);
  });
});

describe('repeated and late requests', () => {
  it('keeps a later edit when the create is repeated', async () => {
    const call = await createLoggedCall();
    await user.patchRecord('activity', call, { body: 'Second' });

    await user.postRecord(
      'activity',
      buildCallFields({ body: 'First' }),
      call.id,
    );

    expect((await user.waitUntilIdle()).activities).toMatchObject([
      { body: 'Second', crmId: call.crmId },
    ]);
  });

  it('ignores an edit that is older than the stored one', async () => {
    const call = await createLoggedCall();
    const olderTime = backend.getNow();
    await backend.advanceClock(MINUTE_MS);
    await user.patchRecord('activity', call, { body: 'Newer' });

    await user.patchRecord('activity', call, { body: 'Older' }, olderTime);

    expect((await user.waitUntilIdle()).activities[0].body).toBe('Newer');
  });
});

it("returns an activity with its user's id", async () => {
  const call = await createLoggedCall();

  expect(call.userId).toBe((await user.getSyncPage()).account.user.id);
});

it('does not delete a logged activity', async () => {
  const call = await createLoggedCall();

  await user.deleteRecord('activity', call.id);

  expect((await user.waitUntilIdle()).activities).toMatchObject([
    { deleted: false, logState: 'logged' },
  ]);
});

describe("another user's record", () => {
  it('is absent from GET /sync', async () => {
    await createLoggedCall();
    const otherUser = await createConnectedUser(backend);

    expect((await otherUser.getSyncPage()).activities).toEqual([]);
  });

  it('is unchanged by writes that name its id', async () => {
    const call = await createLoggedCall();
    const otherUser = await createConnectedUser(backend);

    await otherUser.patchRecord('activity', call, { body: 'Changed' });
    await otherUser.deleteRecord('activity', call.id);
    await otherUser.postRecord(
      'activity',
      buildCallFields({ body: 'Replaced' }),
      call.id,
    );

    expect((await user.waitUntilIdle()).activities).toEqual([call]);
  });

  it('cannot be reached by naming its connection', async () => {
    const call = await createLoggedCall();
    const otherUser = await createConnectedUser(backend);
    otherUser.crmConnectionId = user.crmConnectionId;

    const response = await otherUser.patchRecord('activity', call, {
      body: 'Changed',
    });

    expect(response.status).toBe(409);
  });
});
