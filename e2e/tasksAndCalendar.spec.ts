import { expect, test } from './fixtures.ts';

/** The subject of a seeded task. */
const SUBJECT = 'Ask for a referral';
const APP_SUBJECT = 'Ask for two referrals';
const CRM_SUBJECT = 'Ask for a case study';
const EVENT_TITLE = 'Cold chain fair';
const DATE = '2027-01-19';

function findCrmTask({ backend }, subject) {
  return backend.crms.sfCloud
    .listTasks()
    .find(task => task.subject === subject);
}

async function pickDate(preview, buttonName, date) {
  await preview.pressButton(buttonName);
  await preview.getField('System date picker').fill(date);
  await preview.pressButton('Done');
}

async function editInApp(preview) {
  await preview.getText(SUBJECT).click();
  await preview.getField('Subject').fill(APP_SUBJECT);
  await preview.pressButton('Save');
  await expect(preview.getText('Queued for Salesforce')).toBeVisible();
}

function editInCrm(preview) {
  preview.backend.crms.sfCloud.updateTask(findCrmTask(preview, SUBJECT).crmId, {
    subject: CRM_SUBJECT,
  });
}

for (const deviceClock of ['correct', '1 hour fast']) {
  for (const { laterSide, edits, expectedSubject } of [
    {
      laterSide: 'app',
      edits: [editInCrm, editInApp],
      expectedSubject: APP_SUBJECT,
    },
    {
      laterSide: 'CRM',
      edits: [editInApp, editInCrm],
      expectedSubject: CRM_SUBJECT,
    },
  ]) {
    test(`acceptance 11: the later edit in the ${laterSide} wins when the device clock is ${deviceClock}`, async ({
      preview,
    }) => {
      await preview.panel.getByLabel('Device clock').selectOption(deviceClock);
      await preview.signInToConnectedAccount();
      await preview.openTab('Tasks');
      await expect(preview.getText(SUBJECT)).toBeVisible();
      const { crmId } = findCrmTask(preview, SUBJECT);
      await preview.panel.getByLabel('Airplane mode').check();

      for (const editTask of edits) {
        await preview.pressPanelButton('+1 min');
        await editTask(preview);
      }
      await preview.panel.getByLabel('Airplane mode').uncheck();

      await expect(preview.getText('Queued for Salesforce')).toHaveCount(0);
      await expect(
        preview.phone.getByRole('checkbox', { name: expectedSubject }),
      ).toBeVisible();
      expect(findCrmTask(preview, expectedSubject)).toMatchObject({ crmId });
    });
  }
}

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test.beforeEach(({ preview }) => preview.completeSetup());

    test('a due date is the same day in the app and in Salesforce', async ({
      preview,
    }) => {
      await preview.openTab('Tasks');
      await preview.getText(SUBJECT).click();
      await pickDate(preview, /^Due date/, DATE);
      await preview.pressButton('Save');
      await expect.poll(() => findCrmTask(preview, SUBJECT).dueDate).toBe(DATE);
      await expect(preview.getText('Queued for Salesforce')).toHaveCount(0);
      await expect(
        preview.phone.getByRole('button', { name: SUBJECT }),
      ).toContainText('Tue, Jan 19');
    });

    test('an all-day event is on the same day in the app, Salesforce and the phone calendar', async ({
      preview,
      backend,
    }) => {
      await preview.openTab('Calendar');
      await pickDate(preview, /^\w+ \d{4}$/, DATE);
      await preview.pressButton('New event');
      await preview.getField('Title').fill(EVENT_TITLE);
      await preview.phone.getByRole('switch', { name: 'All day' }).click();
      await preview.pressButton('Save');
      await expect
        .poll(() => backend.crms.sfCloud.listEvents())
        .toContainEqual(
          expect.objectContaining({
            title: EVENT_TITLE,
            start: DATE,
            end: DATE,
          }),
        );
      await expect(preview.getText(EVENT_TITLE)).toBeVisible();

      await preview.openTab('More');
      await preview.phone
        .getByRole('switch', { name: 'Copy events to phone calendar' })
        .click();
      await expect(
        preview.panel.getByText(`${EVENT_TITLE} (${DATE}, all day)`),
      ).toBeVisible();
    });
  });
}
