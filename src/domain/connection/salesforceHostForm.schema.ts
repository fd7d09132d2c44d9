import { salesforceLoginHostSchema } from '@afterdial/contracts';
import { z } from 'zod';

const STANDARD_HOSTS = {
  production: 'login.salesforce.com',
  sandbox: 'test.salesforce.com',
};

export const salesforceHostFormSchema = z
  .object({
    hostKind: z.enum(['production', 'sandbox', 'custom']),
    loginHost: z.string(),
  })
  .transform(({ hostKind, loginHost }) => ({
    loginHost: hostKind === 'custom' ? loginHost : STANDARD_HOSTS[hostKind],
  }))
  .pipe(z.object({ loginHost: salesforceLoginHostSchema }));
