import { expect, test } from './fixtures.ts';

test.beforeEach(async ({ preview }) => {
  await preview.signInToConnectedAccount();
  await preview.openTab('Contacts');
  await preview.phone.getByRole('searchbox').fill('Priya Raman');
  await preview.pressButton(/^Priya Raman/);
});

test('acceptance 10: a check-in 1 km away asks first and saves the visit with coordinates', async ({
  preview,
  backend,
}) => {
  await preview.pressPanelButton('1 km from Halden Medical');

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
  await preview.pressButton('Check in');
  await expect(preview.getText(/^Logged$/)).toBeVisible();
  await preview.pressPanelButton('+1 hour');
  await preview.page.reload();

  await preview.openTab('More');
  await preview.pressButton(/^Visits map/);
  await preview.pressButton('Check out');

  // The preview's clock also advances in real time.
  await expect
    .poll(() => backend.crms.sfCloud.listLoggedActivities())
    .toMatchObject([{ text: expect.stringMatching(/\b6\d min/) }]);
});
