import { orderBy } from 'es-toolkit';
import { z } from 'zod';
import { CrmError } from '../../CrmError.ts';
import type { DiscoveredEnvironment } from '../../CrmProvider.ts';
import { fetchJson } from '../../fetchJson.ts';
import { DISCOVERY_HOST, type EntraApp } from './entra.ts';

const ENABLED_STATE = 0;
const PRODUCTION_ORGANIZATION_TYPES = [0, 4];

const dynamicsUrlSchema = z
  .url({ protocol: /^https$/, hostname: /\.dynamics\.com$/ })
  .transform(url => new URL(url));

const instancesSchema = z.object({
  value: z.array(
    z.object({
      Id: z.string(),
      FriendlyName: z.string(),
      Url: dynamicsUrlSchema,
      ApiUrl: dynamicsUrlSchema,
      State: z.number(),
      OrganizationType: z.number(),
    }),
  ),
});

/** Lists the account's enabled environments, production first. Throws when it has none. */
export async function discoverEnvironments(
  app: EntraApp,
  accessToken: string,
): Promise<DiscoveredEnvironment[]> {
  const { body } = await fetchJson(
    'Dynamics 365',
    `${app.getBaseUrl(DISCOVERY_HOST)}/api/discovery/v2.0/Instances`,
    {
      headers: {
        Accept: 'application/json',
        Authorization: `Bearer ${accessToken}`,
      },
    },
  );
  const instances = instancesSchema.safeParse(body).data?.value;
  if (!instances) {
    throw new CrmError(
      'transient',
      'Microsoft couldn’t list your Dynamics 365 environments. Try again in a few minutes.',
    );
  }
  const environments = instances
    .filter(instance => instance.State === ENABLED_STATE)
    .map(instance => ({
      id: instance.Id,
      name: instance.FriendlyName,
      instanceUrl: instance.Url.origin,
      apiHost: instance.ApiUrl.host,
      isProduction: PRODUCTION_ORGANIZATION_TYPES.includes(
        instance.OrganizationType,
      ),
    }));
  if (environments.length === 0) {
    throw new CrmError(
      'connection',
      'This account has no Dynamics 365 environment. Use another account, or ask your Dynamics 365 administrator to add you.',
    );
  }
  return orderBy(environments, ['isProduction', 'name'], ['desc', 'asc']);
}
