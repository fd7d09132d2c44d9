import { expect, test } from './fixtures.ts';

const SPOKEN_TEXT = 'Needs forty units. Deliver in May';

test('acceptance 5: a note dictated in airplane mode is queued, and logged on reconnect', async ({
  preview,
  backend,
}) => {
  await preview.signInToConnectedAccount();
  await preview.panel.getByLabel('Airplane mode').check();
  await preview.panel.getByLabel('Spoken words').fill(SPOKEN_TEXT);
  await preview.openTab('Contacts');
  await preview.pressButton(/^Hana Abe/);
  await preview.pressButton('Note');

  await preview.phone.getByRole('button', { name: 'Hold to talk' }).hover();
  await preview.page.mouse.down();
  await expect(preview.getText(SPOKEN_TEXT)).toBeVisible();
  await preview.page.mouse.up();
  await expect(preview.getField('Note')).toHaveValue(SPOKEN_TEXT);
  await preview.pressButton('Save note');
  await expect(preview.getText(/^Queued$/)).toBeVisible();

  await preview.panel.getByLabel('Airplane mode').uncheck();

  await expect(preview.getText(/^Logged$/)).toBeVisible();
  expect(backend.crms.sfCloud.listLoggedActivities()).toMatchObject([
    {
      subject: 'Note about Hana Abe',
      text: expect.stringContaining(SPOKEN_TEXT),
    },
  ]);
});
