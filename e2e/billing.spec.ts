import { expect, test } from './fixtures.ts';

test('acceptance 2: an expired entitlement leaves only the Paywall, and restore works', async ({
  preview,
  page,
}) => {
  await preview.signInToConnectedAccount();
  await preview.pressPanelButton('Set expired');
  await preview.pressPanelButton('Add purchase to restore');

  await page.reload();

  await expect(preview.getText('Your free trial has expired')).toBeVisible();
  await expect(preview.phone.getByRole('tab')).toHaveCount(0);
  await expect(preview.phone.getByRole('button')).toHaveText([
    'Subscribe for $14.99 a month',
    'Restore purchase',
    'Terms of use',
    'Privacy policy',
    'Sign out',
    'Delete account',
  ]);

  await preview.pressButton('Restore purchase');

  await preview.openTab('More');
  await expect(
    preview.phone.getByRole('button', { name: /^Subscription/ }),
  ).toContainText('Active');
});
