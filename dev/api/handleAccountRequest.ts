import {
  applySettingsChanges,
  getFieldNames,
  LOGGED_DELIVERY,
  RECORD_PATHS,
  settingsChangesSchema,
} from '@afterdial/contracts';
import { addDays } from 'date-fns';
import { z } from 'zod';
import { FAKE_PLAN } from '../billing/fakeReceipts';
import type { FakeAccount } from './FakeAccount';

export interface FakeRequest {
  /** "METHOD /path" */
  line: string;
  /** The query parameters and the JSON body together. */
  values: Record<string, unknown>;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
}

const writeSchema = z.looseObject({
  id: z.string(),
  crmConnectionId: z.string(),
  changes: z.looseObject({}).optional(),
});

function handleWrite(
  account: FakeAccount,
  { line, values }: FakeRequest,
): FakeResponse {
  const [, method, path, pathId] = /^(\w+) (\/\w+)\/?(.*)$/.exec(line) ?? [];
  const type = getFieldNames(RECORD_PATHS).find(name =>
    Object.values(RECORD_PATHS[name]).includes(path ?? ''),
  );
  if (!type) {
    return { status: 404 };
  }
  const { id, crmConnectionId, changes, ...fields } = writeSchema.parse({
    id: pathId,
    ...values,
  });
  if (crmConnectionId !== account.connection?.id) {
    return { status: 409 };
  }
  if (account.hasRecord(id)) {
    account.putRecord(type, {
      ...changes,
      ...LOGGED_DELIVERY,
      id,
      ...(method === 'DELETE' && { deleted: true }),
    });
  } else if (method === 'POST') {
    account.putRecord(type, {
      ...fields,
      ...LOGGED_DELIVERY,
      id,
      crmId: `crm-${id}`,
    });
  } else if (method === 'PATCH') {
    return { status: 404 };
  }
  return { status: 202 };
}

function handleFeatureRequest(
  account: FakeAccount,
  request: FakeRequest,
  now: Date,
): FakeResponse {
  switch (request.line) {
    case 'GET /sync':
      return {
        status: 200,
        body: account.buildSyncPage(Number(request.values.since), now),
      };
    case 'POST /crm/pull':
    case 'POST /retry':
      return { status: 202 };
    case 'POST /discard':
      account.incrementVersion(String(request.values.recordId));
      return { status: 202 };
    case 'POST /media':
      return {
        status: 201,
        body: { path: `/media/${String(request.values.id)}` },
      };
    case 'DELETE /crm/connection':
      account.connection = null;
      return { status: 204 };
    default:
      return handleWrite(account, request);
  }
}

/** Answers a request that carries a valid token. */
export function handleAccountRequest(
  account: FakeAccount,
  request: FakeRequest,
  now: Date,
): FakeResponse {
  switch (request.line) {
    case 'DELETE /auth/session':
    case 'DELETE /account':
      return { status: 204 };
    case 'POST /billing/purchases':
      account.entitlement = {
        ...account.entitlement,
        state: 'active',
        renewsAt: addDays(now, 30).toISOString(),
        willRenew: true,
        planId: FAKE_PLAN.id,
      };
      return { status: 200, body: account.buildAccount(now) };
    case 'GET /account':
      return { status: 200, body: account.buildAccount(now) };
    case 'PATCH /account/settings':
      account.user.settings = applySettingsChanges(
        account.user.settings,
        settingsChangesSchema.parse(request.values),
      );
      return { status: 200, body: account.buildAccount(now) };
    default:
      return account.entitlement.state === 'expired'
        ? { status: 403 }
        : handleFeatureRequest(account, request, now);
  }
}
