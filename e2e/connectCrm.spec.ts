import { expect, test } from './fixtures.ts';

test.beforeEach(({ preview }) => preview.signIn());

test('connects the Dynamics 365 environment that the user chooses', async ({
  preview,
}) => {
  await preview.selectCrmType('dynCloud');
  await preview.authorizeInPopup();

  await preview.phone.getByRole('radio', { name: 'Marlow Training' }).click();
  await preview.pressButton('Connect Marlow Training');

  await preview.pressButton('Continue');
  await preview.openTab('More');
  await expect(
    preview.getText('marlow-training.crm.dynamics.com'),
  ).toBeVisible();
});

test('offers instructions to forward when an administrator must approve Afterdial', async ({
  preview,
}) => {
  await preview.selectCrmType('dynCloud');
  await preview.authorizeInPopup('Fail: administrator approval needed');

  await preview.pressButton('Ask your administrator');

  await expect(preview.panel.getByLabel('Share sheet')).toContainText(
    'Grant admin consent',
  );
});

test('asks for a client ID only after the server turns out to use AD FS', async ({
  preview,
  backend,
}) => {
  backend.crms.dynOnPrem.state.authentication = 'AD FS';
  const login = backend.crms.dynOnPrem.getLogin();
  await preview.selectCrmType('dynOnPrem');
  await expect(preview.phone.getByRole('textbox')).toHaveCount(4);

  await preview.submitOnPremisesLogin(login);
  await preview.getField('Client ID').fill(login.clientId);
  await preview.pressButton('Connect Dynamics 365');

  await expect(preview.getText('Dynamics 365 connected')).toBeVisible();
});
