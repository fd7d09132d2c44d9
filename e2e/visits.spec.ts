import { expect, test } from './fixtures.ts';

test.beforeEach(({ preview }) => preview.completeSetup());

test('acceptance 10: a check-in 1 km away asks first and saves the visit with coordinates', async ({
  preview,
  backend,
}) => {
  await preview.pressPanelButton('1 km from Halden Medical');
  await preview.openTab('Contacts');
  await preview.phone.getByRole('searchbox').fill('Priya Raman');
  await preview.pressButton(/^Priya Raman/);

  await preview.pressButton('Check in');
  await expect(
    preview.getText('You’re 0.6 mi from Halden Medical Supply.'),
  ).toBeVisible();
  await preview.pressButton('Check in');

  await expect(preview.getText(/^Logged$/)).toBeVisible();
  expect(backend.crms.sfCloud.listLoggedActivities()).toMatchObject([
    {
      subject: 'Visit with Priya Raman',
      text: expect.stringContaining('37.77030, -122.40710'),
    },
  ]);
});

test('a check-out on the map after a restart adds the duration to the logged visit', async ({
  preview,
  backend,
}) => {
  await preview.openTab('More');
  await preview.pressButton('Visits map');
  await expect(preview.getText('390 ft')).toBeVisible();
  await preview.pressButton('Check in');
  await expect(preview.getText('1 check-in today')).toBeVisible();
  await preview.pressPanelButton('+1 hour');
  await preview.page.reload();

  await preview.openTab('More');
  await preview.pressButton(/^Visits map/);
  await preview.pressButton('Check out');

  await expect
    .poll(() => backend.crms.sfCloud.listLoggedActivities())
    .toMatchObject([{ text: expect.stringContaining('60 min') }]);
});
