import { ApiUser } from '../../../dev/testing/ApiUser.ts';
import { startTestBackend } from '../../../dev/testing/startTestBackend.ts';

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

it('keeps every change of simultaneous requests', async () => {
  const { http } = await new ApiUser(backend).signIn();

  await Promise.all(
    [
      { isExcludedByNumber: { '+12025550142': true } },
      { isExcludedByNumber: { '+12025550143': true } },
      { callerId: false },
    ].map(changes => http.patch('/account/settings', changes)),
  );

  expect((await http.get('/account')).data.user.settings).toMatchObject({
    callerId: false,
    excludedNumbers: expect.arrayContaining(['+12025550142', '+12025550143']),
  });
});
