import { act, screen } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { pressText } from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';
import { PLAN_IDS } from '../../config/appConfig';

let testApp;

beforeEach(async () => {
  testApp = await createTestApp({ platform: 'ios' });
});

async function openMore() {
  await renderTestApp(testApp);
  await pressText('More');
}

it.each([
  ['Log calls automatically', 'autoLogCalls'],
  ['Log emails automatically', 'autoLogEmails'],
  ['Caller ID', 'callerId'],
])('saves the switch "%s" as %s', async (title, settingName) => {
  await openMore();

  await pressText(title);
  await act(() => testApp.waitUntilSynced());

  expect(testApp.account.user.settings[settingName]).toBe(false);
});

it('sells the subscription during the trial', async () => {
  await openMore();
  await pressText('Trial · 30 days left');

  await pressText('Subscribe for $14.99 a month');

  expect(await screen.findByText('Sat, Feb 13')).toBeOnTheScreen();
});

describe('with a subscription', () => {
  beforeEach(async () => {
    await testApp.dependencies.billing.purchase(PLAN_IDS[0]);
    await openMore();
  });

  it("opens the store's subscription settings", async () => {
    await pressText('Subscription');

    await pressText('Manage subscription');

    expect(testApp.storeBilling.store.getState().settingsOpenCount).toBe(1);
  });

  it('warns that deleting the account does not stop the charges', async () => {
    await pressText('Delete account');

    expect(
      await screen.findByText(/You keep paying until you cancel/),
    ).toBeOnTheScreen();
  });
});

describe('with the camera blocked', () => {
  beforeEach(async () => {
    testApp.permissions.setPermission('camera', 'blocked');
    await openMore();
  });

  it('opens system settings from its row', async () => {
    await pressText('Camera is off');

    expect(testApp.permissions.store.getState().settingsOpenCount).toBe(1);
  });

  it('removes the row when the user returns with the camera allowed', async () => {
    await act(async () => testApp.lifecycle.setState('background'));
    testApp.permissions.setPermission('camera', 'granted');

    await act(async () => testApp.lifecycle.setState('active'));

    expect(screen.queryByText('Camera is off')).toBeNull();
  });
});
