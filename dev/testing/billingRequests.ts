import { accountSchema, type Entitlement } from '@afterdial/contracts';
import type { AxiosResponse } from 'axios';
import type { DevBackend } from '../backend/DevBackend.ts';
import { setEntitlementState } from '../billing/setEntitlementState.ts';
import { ApiUser } from './ApiUser.ts';

export async function getEntitlement(user: ApiUser): Promise<Entitlement> {
  return accountSchema.parse((await user.http.get('/account')).data)
    .entitlement;
}

export function postReceipt(
  user: ApiUser,
  receipt: string,
): Promise<AxiosResponse> {
  return user.http.post('/billing/purchases', { store: 'google', receipt });
}

export async function createExpiredUser(backend: DevBackend): Promise<ApiUser> {
  const user = await new ApiUser(backend).signIn();
  const { userId } = await getEntitlement(user);
  await setEntitlementState(backend, userId, 'expired');
  return user;
}
