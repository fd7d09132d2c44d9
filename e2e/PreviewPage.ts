import { expect } from '@playwright/test';
import { ApiUser } from '../dev/testing/ApiUser.ts';
import { connectCrm as connectCrmThroughApi } from '../dev/testing/connectCrm.ts';

const EMAIL = 'dana.whitlock@example.com';

export const PRIYA_NUMBER = '(415) 555-0142';

export const CRM_TITLES = {
  sfCloud: 'Salesforce',
  dynCloud: 'Dynamics 365',
  dynOnPrem: 'Dynamics 365 on-premises',
};

/** Drives the app and the control panel. */
export class PreviewPage {
  constructor(page, backend) {
    this.page = page;
    this.backend = backend;
    this.phone = page.getByTestId('phone');
    this.panel = page.getByLabel('Control panel');
  }

  /** Ignores the screens that are covered by the current one. */
  getText(text) {
    return this.phone.getByText(text).filter({ visible: true });
  }

  getField(name) {
    return this.phone.getByRole('textbox', { name, exact: true });
  }

  pressButton(name) {
    return this.phone.getByRole('button', { name, exact: true }).last().click();
  }

  openTab(name) {
    return this.phone.getByRole('tab', { name, exact: true }).last().click();
  }

  /** Also waits until the button's action has finished. */
  async pressPanelButton(name) {
    await this.panel.getByRole('button', { name }).click();
    await expect(
      this.panel.getByRole('button', { name, disabled: true }),
    ).toHaveCount(0);
  }

  async switchToIos() {
    await Promise.all([
      this.page.waitForEvent('load'),
      this.panel.getByLabel('Behaves like').selectOption('ios'),
    ]);
  }

  async signIn(email = EMAIL) {
    await this.pressButton('Sign in');
    await this.getField('Work email').fill(email);
    await this.pressButton('Send code');
    await expect(this.getText('Check your email')).toBeVisible();
    await this.getField('Code').fill(this.backend.inbox.getSignInCode(email));
  }

  selectCrmType(crmType) {
    const name = CRM_TITLES[crmType];
    return this.phone.getByRole('radio', { name, exact: true }).click();
  }

  /** Presses the connect button, then follows a link on the vendor's sign-in page. */
  async authorizeInPopup(linkName = 'Allow') {
    const [popup] = await Promise.all([
      this.page.waitForEvent('popup'),
      this.pressButton(/^Connect /),
    ]);
    await Promise.all([
      popup.waitForEvent('close'),
      popup.getByRole('link', { name: linkName }).dispatchEvent('click'),
    ]);
  }

  async completeOAuth(crmType) {
    await this.authorizeInPopup();
    if (crmType === 'dynCloud') {
      await this.pressButton('Connect Marlow Sales');
    }
  }

  async submitOnPremisesLogin({ serverUrl, domain, username, password }) {
    await this.getField('Server address').fill(serverUrl);
    await this.getField('Domain').fill(domain);
    await this.getField('Username').fill(username);
    await this.getField('Password').fill(password);
    await this.pressButton('Connect Dynamics 365');
  }

  async connectCrm(crmType = 'sfCloud') {
    await this.selectCrmType(crmType);
    if (crmType === 'dynOnPrem') {
      return this.submitOnPremisesLogin(this.backend.crms.dynOnPrem.getLogin());
    }
    await this.completeOAuth(crmType);
  }

  /** Relies on the form to preselect the CRM type and to prefill all but the password. */
  async reconnectCrm(crmType) {
    if (crmType !== 'dynOnPrem') {
      return this.completeOAuth(crmType);
    }
    await this.getField('Password').fill(
      this.backend.crms.dynOnPrem.getLogin().password,
    );
    await this.pressButton('Connect Dynamics 365');
  }

  async allowCallPermissions() {
    const allowButtons = this.phone.getByRole('button', {
      name: /^Allow: (Call log|Notifications)$/,
    });
    for (
      let remainingCount = await allowButtons.count();
      remainingCount > 0;
      remainingCount--
    ) {
      await allowButtons.first().click();
      await expect(allowButtons).toHaveCount(remainingCount - 1);
    }
  }

  async completePermissionsStep() {
    await expect(this.getText(/ connected$/)).toBeVisible();
    await this.allowCallPermissions();
    await this.pressButton('Continue');
  }

  /** Goes from a fresh install to the Activity tab, with the first sync complete. */
  async completeSetup(crmType = 'sfCloud') {
    await this.signIn();
    await this.connectCrm(crmType);
    await this.completePermissionsStep();
  }

  /** Has the result of `completeSetup`, sooner: the account is connected to Salesforce before sign-in. */
  async signInToConnectedAccount() {
    await connectCrmThroughApi(await new ApiUser(this.backend).signIn(EMAIL));
    await this.signIn();
    await this.completePermissionsStep();
  }

  async makeCall(number, buttonName = 'Place call') {
    await this.panel.getByLabel('Number', { exact: true }).fill(number);
    await this.pressPanelButton(buttonName);
  }
}
