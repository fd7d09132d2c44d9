import {
  CRM_NAMES,
  type ConnectRequest,
  type OAuthCrmType,
} from '@afterdial/contracts';
import { UserError } from '../../domain/UserError';
import { storeAccount } from '../../sync/storeAccount';
import type { AppDependencies } from '../AppDependencies';
import { runSyncCycle } from '../sync/runSyncCycle';

export type CrmCredentials = Omit<
  ConnectRequest,
  'regionCode' | 'timeZone' | 'isReplacementConfirmed'
>;

/** Has the user sign in on the CRM's own page, and returns the proof of it. */
export async function authorizeCrm(
  { backend, browser }: AppDependencies,
  crmType: OAuthCrmType,
  loginHost?: string,
): Promise<CrmCredentials> {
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
  if (parameters.get('error') === 'access_denied') {
    throw new UserError(
      `Access wasn’t allowed. Connect again and choose Allow on the ${crmName} page.`,
    );
  }
  throw new UserError(
    `Your ${crmName} administrator needs to install or approve Afterdial before you can connect.`,
  );
}

/**
 * Has the server test and store the connection, then starts syncing. Returns false when the user,
 * asked through `confirmReplacement`, keeps their connection to another organization.
 */
export async function connectCrm(
  dependencies: AppDependencies,
  credentials: CrmCredentials,
  confirmReplacement: () => Promise<boolean>,
): Promise<boolean> {
  const { backend, locale } = dependencies;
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

  if (result.status === 'needsConfirmation') {
    return false;
  }
  if (result.status !== 'connected') {
    throw new UserError(result.message);
  }
  const { account } = result;
  await dependencies.runWithSyncLock(() => storeAccount(dependencies, account));
  runSyncCycle(dependencies).catch(dependencies.reportError);
  return true;
}
