import { randomUUID } from 'node:crypto';
import { ApiUser } from '../../../dev/testing/ApiUser.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../dev/testing/builders.ts';
import { startTestBackend } from '../../../dev/testing/startTestBackend.ts';

let backend;
let user;
let email;

beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(() => {
  email = `rep-${randomUUID()}@example.com`;
  user = new ApiUser(backend);
});
afterAll(() => backend.close());

async function requestCode() {
  await user.http.post('/auth/code', { email });
  return backend.inbox.getSignInCode(email);
}

const verifyCode = code => user.http.post('/auth/verify', { email, code });
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

describe('sign-in codes', () => {
  it('treats addresses that differ in case and spaces as one account', async () => {
    const first = await verifyCode(await requestCode());

    await user.http.post('/auth/code', { email: ` ${email} ` });
    const second = await user.http.post('/auth/verify', {
      email: email.toUpperCase(),
      code: backend.inbox.getSignInCode(email),
    });

    expect(second.data.account.user.id).toBe(first.data.account.user.id);
  });

  it('accepts a code pasted with spaces', async () => {
    const code = await requestCode();

    const response = await verifyCode(
      ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
    );

    expect(response.status).toBe(200);
  });

  it('accepts a code once, also from parallel requests', async () => {
    const code = await requestCode();

    const responses = await Promise.all([
      verifyCode(code),
      verifyCode(code),
      verifyCode(code),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 400, 400,
    ]);
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await requestCode();
    await backend.advanceClock(10 * MINUTE_MS);

    expect((await verifyCode(code)).data.error.code).toBe('expiredCode');
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'answers the right code after %i wrong ones with status %i',
    async (wrongCount, expectedStatus) => {
      const code = await requestCode();
      for (let count = 0; count < wrongCount; count++) {
        await verifyCode(getWrongCode(code));
      }

      expect((await verifyCode(code)).status).toBe(expectedStatus);
    },
  );

  it.each([
    [0, 429],
    [HOUR_MS, 204],
  ])(
    'answers a sixth request %i ms later with status %i',
    async (elapsedMs, expectedStatus) => {
      await Promise.all(Array.from({ length: 5 }, requestCode));
      await backend.advanceClock(elapsedMs);

      expect((await user.http.post('/auth/code', { email })).status).toBe(
        expectedStatus,
      );
    },
  );
});

describe('sessions', () => {
  it('refuses a request without a token', async () => {
    expect((await user.http.get('/sync')).status).toBe(401);
  });

  it('refuses a token after sign-out', async () => {
    await user.signIn();

    await user.http.delete('/auth/session');

    expect((await user.http.get('/account')).status).toBe(401);
  });

  it('ends a session that was unused for 90 days', async () => {
    await user.signIn();

    await backend.advanceClock(91 * DAY_MS);

    expect((await user.http.get('/account')).status).toBe(401);
  });

  it('extends a session that is in use', async () => {
    await user.signIn();
    await backend.advanceClock(60 * DAY_MS);
    await user.http.get('/account');

    await backend.advanceClock(60 * DAY_MS);

    expect((await user.http.get('/account')).status).toBe(200);
  });
});

describe('trial', () => {
  it('ends 30 days after the first sign-in, however often the user signs in', async () => {
    await verifyCode(await requestCode());
    await backend.advanceClock(10 * DAY_MS);

    const { account } = (await verifyCode(await requestCode())).data;

    expect(
      Date.parse(account.entitlement.trialEndsAt) -
        Date.parse(account.user.createdAt),
    ).toBe(30 * DAY_MS);
  });
});
