import { expect, test } from './fixtures.ts';

const SUBJECT = 'R&D quote #2';
const BODY = 'Is 5% OK?\nGrüße';

async function openInMailApp(preview, subject) {
  await preview.pressButton('Add');
  await preview.pressButton(/^Compose email/);
  await preview.getField('To').fill('PRIYA.Ram');
  await preview.pressButton(/^Priya Raman priya/);
  await preview.getField('Subject').fill(subject);
  await preview.getField('Message').fill(BODY);
  await preview.pressButton('Open in mail app');
}

async function discardForm(preview) {
  await preview.pressButton('Close');
  await preview.pressButton('Discard');
}

async function expectOnlySentEmail(preview) {
  await expect(preview.getText(/^Logged$/)).toHaveCount(1);
  await expect(preview.getText('To review (0)')).toBeVisible();
  expect(preview.backend.crms.sfCloud.listLoggedActivities()).toMatchObject([
    {
      kind: 'email',
      subject: SUBJECT,
      text: expect.stringContaining(BODY),
      personCrmId: expect.any(String),
    },
  ]);
}

test('acceptance 6: Apple Mail logs the sent email and not the cancelled one', async ({
  preview,
}) => {
  await preview.switchToIos();
  await preview.signInToConnectedAccount();

  await openInMailApp(preview, SUBJECT);
  await preview.pressPanelButton('Send email');
  await openInMailApp(preview, 'Cancelled');
  await preview.pressPanelButton('Discard email');
  await discardForm(preview);

  await expectOnlySentEmail(preview);
});

test('acceptance 6: Android asks, and logs only the email that the user sent', async ({
  preview,
}) => {
  await preview.signInToConnectedAccount();

  await openInMailApp(preview, SUBJECT);
  await preview.pressPanelButton('Send email');
  await preview.pressButton('Yes, log it');
  await openInMailApp(preview, 'Cancelled');
  await preview.pressPanelButton('Discard email');
  await preview.pressButton('Not sent');
  await discardForm(preview);

  await expectOnlySentEmail(preview);
});

test('an email that was open in the mail app during a restart can still be logged', async ({
  preview,
}) => {
  await preview.signInToConnectedAccount();
  await openInMailApp(preview, SUBJECT);
  await expect(preview.panel.getByText(SUBJECT)).toBeVisible();
  await preview.page.reload();

  await preview.pressButton('Answer');
  await preview.pressButton('Yes, log it');

  await expectOnlySentEmail(preview);
});
