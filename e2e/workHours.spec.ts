import { expect, test } from './fixtures.ts';

test('work hours can be set across midnight', async ({ preview }) => {
  await preview.completeSetup();
  await preview.openTab('More');
  await preview.pressButton(/^Work hours/);

  await preview.pressButton(/^End: /);
  await preview.getField('System time picker').fill('02:00');
  await preview.pressButton('Done');
  await expect(
    preview.getText('Your work hours end on the next day.'),
  ).toBeVisible();
  await preview.pressButton('Save');

  await expect(preview.getText(/8:00\sAM – 2:00\sAM/)).toBeVisible();
});
