import { act, screen } from '@testing-library/react-native';
import { buildContact, DAY_MS, HOUR_MS } from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { pressText } from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';

const phone = '+12025550142';
const SUBSCRIBE_LABEL = 'Subscribe for $14.99 a month';
let testApp;

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [buildContact({ phone })] });
});

async function openAfterTrial() {
  testApp.clock.advance(30 * DAY_MS);
  testApp.account.entitlement.state = 'expired';
  await renderTestApp(testApp);
}

it('opens the tabs after a purchase', async () => {
  await openAfterTrial();

  await pressText(SUBSCRIBE_LABEL);
  await act(() => testApp.waitUntilSynced());

  expect(await screen.findByText('More')).toBeOnTheScreen();
});

it.each([
  ['cancelled', /You weren’t charged/, 0],
  ['pending', /waiting for approval/, 0],
  ['failed', /your payment method in Google Play/, 1],
])(
  'explains a %s purchase',
  async (purchaseResult, expectedText, expectedErrorCount) => {
    testApp.storeBilling.store.setState({ purchaseResult });
    await openAfterTrial();

    await pressText(SUBSCRIBE_LABEL);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(testApp.reportedErrors.splice(0)).toHaveLength(expectedErrorCount);
  },
);

it('says that there is nothing to restore', async () => {
  await openAfterTrial();

  await pressText('Restore purchase');

  expect(
    await screen.findByText(/no subscription to restore/),
  ).toBeOnTheScreen();
});

it('loads the prices again on request', async () => {
  testApp.network.setOnline(false);
  await openAfterTrial();
  await act(async () => testApp.network.setOnline(true));

  await pressText('Try again');

  expect(await screen.findByText(SUBSCRIBE_LABEL)).toBeOnTheScreen();
  expect(testApp.reportedErrors.splice(0)).toHaveLength(1);
});

it('counts the unsent items', async () => {
  await captureTestCall(testApp, { phone });

  await openAfterTrial();

  expect(await screen.findByText('1 unsent item is kept')).toBeOnTheScreen();
});

it("opens the Paywall from a call's notification", async () => {
  await captureTestCall(testApp, { phone });
  const [notification] = testApp.notifications.store.getState().shown;
  testApp.notifications.pressNotification(notification);

  await openAfterTrial();

  expect(screen.getByText('Your free trial has expired')).toBeOnTheScreen();
  expect(screen.queryByText(/Priya/)).toBeNull();
});

it('deletes the account after a confirmation', async () => {
  await openAfterTrial();

  await pressText('Delete account');
  await pressText('Delete');

  expect(
    await screen.findByText('Your account was deleted.'),
  ).toBeOnTheScreen();
  expect(testApp.backend.requests.map(request => request.line)).toContain(
    'DELETE /account',
  );
});

describe('after 73 hours offline', () => {
  beforeEach(async () => {
    testApp.network.setOnline(false);
    testApp.clock.advance(73 * HOUR_MS);
    await renderTestApp(testApp);
  });

  it('asks the user to connect, not to pay', () => {
    expect(screen.getByText('Connect to continue')).toBeOnTheScreen();
    expect(screen.queryByText(/^Subscribe/)).toBeNull();
  });

  it('opens the tabs when the phone is online again', async () => {
    await act(async () => testApp.network.setOnline(true));
    await act(() => testApp.waitUntilSynced());

    expect(await screen.findByText('More')).toBeOnTheScreen();
  });
});
