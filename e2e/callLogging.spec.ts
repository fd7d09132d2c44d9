import { expect, test } from './fixtures.ts';
import { CRM_TITLES, PRIYA_NUMBER } from './PreviewPage.ts';

test('acceptance 1: a fresh install shows 30 trial days and fills the contact list', async ({
  preview,
}) => {
  await preview.completeSetup();
  await preview.openTab('More');
  await expect(preview.getText('Trial · 30 days left')).toBeVisible();

  await preview.openTab('Contacts');
  await expect(preview.getText('Hana Abe')).toBeVisible();
});

test('acceptance 4: an ignored call logs itself after 10 minutes with no note', async ({
  preview,
  backend,
}) => {
  await preview.signInToConnectedAccount();
  await preview.makeCall(PRIYA_NUMBER);
  await expect(preview.getText('Logs in 10 min')).toBeVisible();

  await preview.pressPanelButton('+10 min');

  await expect(preview.getText(/^Logged$/)).toBeVisible();
  expect(backend.crms.sfCloud.listLoggedActivities()).toMatchObject([
    { kind: 'call', text: expect.stringMatching(/· Connected$/) },
  ]);
});

test('a call saved in airplane mode survives a restart and is logged on reconnect', async ({
  preview,
  backend,
}) => {
  await preview.signInToConnectedAccount();
  await preview.panel.getByLabel('Airplane mode').check();
  await preview.makeCall(PRIYA_NUMBER);
  await preview.pressButton('Add note');
  await preview.pressButton('Save');
  await expect(preview.getText('Offline — 1 pending')).toBeVisible();
  await preview.page.reload();

  await preview.panel.getByLabel('Airplane mode').uncheck();

  await expect(preview.getText(/^Logged$/)).toBeVisible();
  expect(backend.crms.sfCloud.listLoggedActivities()).toHaveLength(1);
});

for (const [crmType, crmTitle] of Object.entries(CRM_TITLES)) {
  test(`acceptance 3: a saved two-minute call is in ${crmTitle} with 120 s`, async ({
    preview,
    backend,
  }) => {
    await preview.completeSetup(crmType);
    await preview.makeCall(PRIYA_NUMBER);
    await preview.pressPanelButton(/^Call with Priya Raman/);
    await expect(preview.getText('Log this call')).toBeVisible();
    await expect(preview.getText('Priya Raman')).toBeVisible();

    await preview.getField('Note').fill('Budget approved');
    await preview.pressButton('Save');

    await expect(preview.getText(/^Logged$/)).toBeVisible();
    expect(backend.crms[crmType].listLoggedActivities()).toMatchObject([
      {
        kind: 'call',
        subject: 'Call with Priya Raman',
        durationSec: 120,
        text: expect.stringContaining('Budget approved'),
      },
    ]);
  });

  test(`acceptance 8: a call queued while ${crmTitle} access is revoked is logged after reconnecting`, async ({
    preview,
    backend,
  }) => {
    await preview.completeSetup(crmType);
    backend.crms[crmType].revokeAccess();
    await preview.makeCall(PRIYA_NUMBER);
    await preview.pressButton('Add note');
    await preview.pressButton('Save');

    await preview.pressButton(/^Logging is paused/);
    await preview.reconnectCrm(crmType);

    await expect(preview.getText(/^Logged$/)).toBeVisible();
    expect(backend.crms[crmType].listLoggedActivities()).toHaveLength(1);
  });
}
