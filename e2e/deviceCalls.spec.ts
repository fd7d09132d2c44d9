import { expect, test } from './fixtures.ts';
import { PRIYA_NUMBER } from './PreviewPage.ts';

const PRIYA_LABEL = 'rings as: Priya Raman · Halden Medical Supply';

test.describe('Android', () => {
  test.beforeEach(({ preview }) => preview.signInToConnectedAccount());

  test('acceptance 9: a synced number rings with its name and company', async ({
    preview,
  }) => {
    await preview.panel
      .getByLabel('Number', { exact: true })
      .fill(PRIYA_NUMBER);

    await expect(preview.panel.getByText(PRIYA_LABEL)).toBeVisible();
  });

  test('an ignored call reaches Salesforce while the app stays in the background', async ({
    preview,
    backend,
  }) => {
    await preview.panel.getByLabel('App in background').check();
    await preview.makeCall(PRIYA_NUMBER);

    await preview.pressPanelButton('+10 min');

    await expect
      .poll(() => backend.crms.sfCloud.listLoggedActivities())
      .toMatchObject([{ subject: 'Call with Priya Raman', durationSec: 120 }]);
  });
});

test.describe('iOS', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.switchToIos();
    await preview.signInToConnectedAccount();
  });

  test('acceptance 9: a synced number rings with its name once the system setting is on', async ({
    preview,
  }) => {
    await preview.openTab('More');
    await preview.pressButton(/^Caller ID status/);
    await expect(preview.getText('Allow it in Settings')).toBeVisible();

    await preview.panel.getByLabel('On in Call Blocking').check();

    await expect(preview.getText(/numbers ready$/)).toBeVisible();
    await expect(preview.panel.getByText(PRIYA_LABEL)).toBeVisible();
  });

  test('a dialed call reaches Salesforce when the user leaves the app', async ({
    preview,
    backend,
  }) => {
    await preview.openTab('Contacts');
    await preview.pressButton('Call Hana Abe');
    await expect(
      preview.panel.getByLabel('Number', { exact: true }),
    ).not.toHaveValue('');
    await preview.pressPanelButton('Place call');
    await expect(preview.panel.getByText(/^Call with Hana Abe/)).toBeVisible();

    await preview.panel.getByLabel('App in background').check();

    await expect
      .poll(() => backend.crms.sfCloud.listLoggedActivities())
      .toMatchObject([{ subject: 'Call with Hana Abe', durationSec: 120 }]);
  });
});
