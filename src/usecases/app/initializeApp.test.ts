import { buildContact } from '../../../dev/testing/builders';
import { createTestApp, TEST_EMAIL } from '../../../dev/testing/createTestApp';
import { countContacts } from '../../repositories/contactRepository';
import { signIn } from '../account/signIn';

const keychainError = new Error('The keychain is unavailable');
const rejectWithKeychainError = () => Promise.reject(keychainError);

it("never uses an earlier installation's token for the next user's account", async () => {
  const testApp = await createTestApp({ isSignedIn: false });
  await testApp.tokenStorage.setToken('earlier.user@example.com');
  const { dependencies } = await testApp.restart();
  testApp.tokenStorage.setToken = rejectWithKeychainError;
  await expect(
    signIn(dependencies, { email: TEST_EMAIL, code: '000000' }),
  ).rejects.toBe(keychainError);

  const restartedApp = await testApp.restart();

  expect(restartedApp.dependencies.authStore.getState().token).toBeNull();
});

describe('when the stored token cannot be read', () => {
  let restartedApp;
  let reportedErrors;

  beforeEach(async () => {
    const testApp = await createTestApp({ contacts: [buildContact()] });
    testApp.tokenStorage.getToken = rejectWithKeychainError;
    restartedApp = await testApp.restart();
    reportedErrors = testApp.reportedErrors.splice(0);
  });

  it('starts signed out', () => {
    expect(restartedApp.dependencies.authStore.getState().token).toBeNull();
  });

  it('keeps the local data', async () => {
    expect(await countContacts(restartedApp.database)).toBe(1);
  });

  it('reports the error', () => {
    expect(reportedErrors).toEqual([keychainError]);
  });
});
