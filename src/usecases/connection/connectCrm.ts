import {
  CRM_NAMES,
  type ConnectResponse,
  type CrmCredentials,
  type OAuthCredentials,
  type OAuthCrmType,
} from '@afterdial/contracts';
import { pick } from 'es-toolkit';
import { UserError } from '../../domain/UserError';
import { storeAccount } from '../../sync/storeAccount';
import type { AppDependencies } from '../AppDependencies';
import { runSyncCycle } from '../sync/runSyncCycle';

// Entra ID reports a missing approval as "access_denied", like the user's own refusal.
const APPROVAL_NEEDED_PATTERN = /AADSTS9009[45]/;

/** Has the user sign in on the CRM's own page, and returns the proof of it. */
export async function authorizeCrm(
  { backend, browser }: AppDependencies,
  crmType: OAuthCrmType,
  loginHost?: string,
): Promise<OAuthCredentials> {
  const { authorizationUrl } = await backend.authorizeCrm({
    crmType,
    loginHost,
    returnUrl: browser.authReturnUrl,
  });
  const parameters = await browser.openAuthSession(authorizationUrl);
  const state = parameters?.get('state');
  const code = parameters?.get('code');
  if (state && code) {
    return { crmType, state, code };
  }

  const crmName = CRM_NAMES[crmType];
  if (!parameters) {
    throw new UserError(
      `The sign-in wasn’t finished. If ${crmName} showed an error, your administrator may need to approve Afterdial first.`,
    );
  }
  const errorCode = parameters.get('error');
  if (errorCode === 'server_error' || errorCode === 'temporarily_unavailable') {
    throw new UserError(
      `The ${crmName} sign-in page is unavailable. Try again in a few minutes.`,
    );
  }
  if (
    errorCode === 'access_denied' &&
    !APPROVAL_NEEDED_PATTERN.test(parameters.get('error_description') ?? '')
  ) {
    throw new UserError(
      `Access wasn’t allowed. Connect again and allow it on the ${crmName} sign-in page.`,
    );
  }
  throw new UserError(
    `Your ${crmName} administrator needs to install or approve Afterdial before you can connect.`,
  );
}

/**
 * Has the server test and store the connection, then starts syncing. Returns "needsConfirmation"
 * when the user, asked through `confirmReplacement`, keeps their connection to another organization.
 */
export async function connectCrm(
  dependencies: AppDependencies,
  credentials: CrmCredentials,
  confirmReplacement: () => Promise<boolean>,
): Promise<ConnectResponse> {
  const { backend, locale, settingsStore } = dependencies;
  const request = {
    ...credentials,
    regionCode: locale.getRegionCode(),
    timeZone: locale.getTimeZone(),
  };
  let result = await backend.connectCrm({
    ...request,
    isReplacementConfirmed: false,
  });
  if (result.status === 'needsConfirmation' && (await confirmReplacement())) {
    result = await backend.connectCrm({
      ...request,
      isReplacementConfirmed: true,
    });
  }

  if (result.status !== 'connected') {
    return result;
  }

  const { account } = result;
  await dependencies.runWithSyncLock(() => storeAccount(dependencies, account));
  await settingsStore.saveSettings({
    onPremisesAccount:
      credentials.crmType === 'dynOnPrem'
        ? pick(credentials.login, ['domain', 'username', 'clientId'])
        : null,
  });
  runSyncCycle(dependencies).catch(dependencies.reportError);
  return result;
}
