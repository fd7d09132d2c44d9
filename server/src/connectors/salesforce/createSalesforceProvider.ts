import type { OAuthCrmProvider } from '../CrmProvider.ts';
import { createSalesforceConnector } from './createSalesforceConnector.ts';
import {
  buildAuthorizationUrl,
  credentialsSchema,
  exchangeCode,
  revokeTokens,
  type SalesforceApp,
} from './oauth.ts';

export function createSalesforceProvider(app: SalesforceApp): OAuthCrmProvider {
  return {
    buildAuthorizationUrl: parameters => buildAuthorizationUrl(app, parameters),
    exchangeCode: parameters => exchangeCode(app, parameters),
    createConnector: context => createSalesforceConnector(app, context),
    revokeCredentials: credentials =>
      revokeTokens(app, credentialsSchema.parse(credentials)),
  };
}
