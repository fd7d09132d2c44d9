import { expect, test } from './fixtures.ts';

test.beforeEach(async ({ preview }) => {
  await preview.signInToConnectedAccount();
  await preview.openTab('Contacts');
});

async function scanCard(preview, cardName) {
  await preview.panel.getByLabel('Business card').selectOption(cardName);
  await preview.pressButton('Scan card');
  await preview.pressButton('Take photo');
}

function listPeople(backend, lastName) {
  return backend.crms.sfCloud
    .listPeople()
    .filter(person => person.lastName === lastName);
}

test('acceptance 7: a scanned card prefills the form, and its lead is in Salesforce and the list', async ({
  preview,
  backend,
}) => {
  await scanCard(preview, 'Amara Lindqvist');
  await expect(preview.getField('Last name')).toHaveValue('Lindqvist');
  const upload = preview.page.waitForResponse(/\/media/);

  await preview.pressButton('Save lead');

  await expect
    .poll(() => listPeople(backend, 'Lindqvist'))
    .toMatchObject([
      {
        crmKind: 'lead',
        firstName: 'Amara',
        company: 'Verran Cold Chain',
        title: 'Head of Operations',
        mobilePhone: '+15105550171',
        email: 'amara.l@verran.example',
      },
    ]);
  expect((await upload).status()).toBe(201);
  await preview.pressButton('Back');
  await preview.phone.getByRole('searchbox').fill('verran');
  await expect(preview.getText('Amara Lindqvist')).toBeVisible();
});

test('a card and a dictated note from airplane mode become one lead with one note after a restart', async ({
  preview,
  backend,
}) => {
  await preview.panel.getByLabel('Airplane mode').check();
  await preview.panel.getByLabel('Spoken words').fill('Needs six units');
  await scanCard(preview, 'Amara Lindqvist');
  await preview.pressButton('Save lead');
  await preview.pressButton('Note');
  await preview.pressButton('Hold to talk');
  await expect(preview.getText('Needs six units')).toBeVisible();
  await preview.pressButton('Tap to stop');
  await preview.pressButton('Save note');
  await expect(preview.getText(/^Queued$/)).toBeVisible();
  await preview.page.reload();

  await preview.panel.getByLabel('Airplane mode').uncheck();

  await expect(preview.getText(/^Logged$/)).toBeVisible();
  const leads = listPeople(backend, 'Lindqvist');
  expect(leads).toHaveLength(1);
  expect(backend.crms.sfCloud.listLoggedActivities()).toMatchObject([
    {
      personCrmId: leads[0].crmId,
      text: expect.stringContaining('Needs six units'),
    },
  ]);
});

test('a search in a scrolled list starts at its first result', async ({
  preview,
}) => {
  await preview.getText('Priya Raman').scrollIntoViewIfNeeded();

  await preview.phone.getByRole('searchbox').fill('555');

  await expect(preview.getText('Hana Abe')).toBeInViewport();
});

test('the return key moves through the fields of a new lead', async ({
  preview,
}) => {
  await preview.pressButton('New lead');
  await preview.getField('First name').focus();

  for (const label of [
    'Last name',
    'Company',
    'Title',
    'Mobile phone',
    'Work phone',
    'Email',
  ]) {
    await preview.page.keyboard.press('Enter');

    await expect(preview.getField(label)).toBeFocused();
  }
});

test.describe('a lead that Salesforce refuses', () => {
  test.beforeEach(async ({ preview, backend }) => {
    backend.crms.sfCloud.state.validationRules.push({
      objectName: 'Lead',
      fieldName: 'Company',
      forbiddenText: 'Halden',
      message: 'This company is already a customer.',
    });
    await scanCard(preview, 'Known number');
    await preview.pressButton('Save lead');
    await expect(
      preview.getText('This company is already a customer.'),
    ).toBeVisible();
    await preview.pressButton('Note');
    await preview.getField('Note').fill('Needs six units');
    await preview.pressButton('Save note');
  });

  test('is created with its note once it is corrected', async ({
    preview,
    backend,
  }) => {
    await preview.pressButton('Correct');
    await preview.getField('Company').fill('Wexford Clinics');
    await preview.pressButton('Save changes');

    await expect(preview.getText(/^Logged$/)).toBeVisible();
    expect(backend.crms.sfCloud.listLoggedActivities()).toMatchObject([
      { personCrmId: listPeople(backend, 'Wexford')[0].crmId },
    ]);
  });

  test('gives its note to the existing contact that replaces it', async ({
    preview,
    backend,
  }) => {
    await preview.pressButton('Use Owen Pryce');
    await preview.pressButton('Move');

    await expect(preview.getText(/^Logged$/)).toBeVisible();
    expect(backend.crms.sfCloud.listLoggedActivities()).toMatchObject([
      {
        subject: 'Note about Owen Pryce',
        personCrmId: listPeople(backend, 'Pryce')[0].crmId,
      },
    ]);
  });
});

test('discarding an edit that Salesforce refuses restores the contact', async ({
  preview,
  backend,
}) => {
  backend.crms.sfCloud.state.validationRules.push({
    objectName: 'Contact',
    fieldName: 'LastName',
    forbiddenText: 'Sato',
    message: 'Only the owner can rename a contact.',
  });
  await preview.getText('Hana Abe').click();
  await preview.pressButton('More actions');
  await preview.getText(/^Edit$/).click();
  await preview.getField('Last name').fill('Sato');
  await preview.pressButton('Save changes');

  await preview.pressButton('Discard change');
  await preview.pressButton('Discard');

  await expect(preview.getText('Hana Abe')).toBeVisible();
  await expect(preview.getText(/Sato|Only the owner|Queued/)).toHaveCount(0);
});
