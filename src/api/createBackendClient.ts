import {
  accountSchema,
  authorizeResponseSchema,
  connectResponseSchema,
  mediaUploadResponseSchema,
  RECORD_PATHS,
  syncPageSchema,
  verifyResponseSchema,
  type Account,
  type AuthorizeRequest,
  type CodeRequest,
  type ConnectRequest,
  type ConnectResponse,
  type DiscardRequest,
  type MediaUploadResponse,
  type PurchaseRequest,
  type RecordEdit,
  type RecordFields,
  type RecordOf,
  type RecordType,
  type RetryRequest,
  type SyncPage,
  type SettingsChanges,
  type VerifyRequest,
  type VerifyResponse,
} from '@afterdial/contracts';
import type { z } from 'zod';
import type { UploadFile } from '../services/CardImages';
import { createServerFailure } from './BackendError';
import { createHttpClient, type HttpClientOptions } from './createHttpClient';

// The connection test waits for several CRM requests.
const CONNECT_TIMEOUT_MS = 60_000;
const UPLOAD_TIMEOUT_MS = 120_000;

/** Every method rejects with a BackendError when the request fails. */
export interface BackendClient {
  requestSignInCode(request: CodeRequest): Promise<void>;
  verifySignInCode(request: VerifyRequest): Promise<VerifyResponse>;
  deleteSession(): Promise<void>;
  getAccount(): Promise<Account>;
  deleteAccount(): Promise<void>;
  submitPurchase(request: PurchaseRequest): Promise<Account>;
  updateSettings(changes: SettingsChanges): Promise<Account>;
  authorizeCrm(
    request: AuthorizeRequest,
  ): Promise<{ authorizationUrl: string }>;
  connectCrm(request: ConnectRequest): Promise<ConnectResponse>;
  disconnectCrm(): Promise<void>;
  requestCrmPull(): Promise<void>;
  getSyncPage(since: number): Promise<SyncPage>;
  createRecord(
    crmConnectionId: string,
    type: RecordType,
    record: RecordOf<RecordType>,
  ): Promise<void>;
  updateRecord(
    crmConnectionId: string,
    type: RecordType,
    id: string,
    edit: RecordEdit<RecordFields>,
  ): Promise<void>;
  deleteRecord(
    crmConnectionId: string,
    type: RecordType,
    id: string,
  ): Promise<void>;
  retryWrites(request: RetryRequest): Promise<void>;
  discardEdit(request: DiscardRequest): Promise<void>;
  uploadMedia(id: string, file: UploadFile): Promise<MediaUploadResponse>;
}

async function parseBody<Body>(
  schema: z.ZodType<Body>,
  response: Promise<{ data: unknown }>,
): Promise<Body> {
  return schema.parse((await response).data);
}

/** A write leaves the queue when this resolves, so a proxy's page with status 200 must not count. */
async function requireAccepted(
  response: Promise<{ status: number }>,
): Promise<void> {
  if ((await response).status !== 202) {
    throw createServerFailure();
  }
}

export function createBackendClient(options: HttpClientOptions): BackendClient {
  const http = createHttpClient(options);
  return {
    requestSignInCode: request => http.post('/auth/code', request),
    verifySignInCode: request =>
      parseBody(verifyResponseSchema, http.post('/auth/verify', request)),
    deleteSession: () => http.delete('/auth/session'),
    getAccount: () => parseBody(accountSchema, http.get('/account')),
    deleteAccount: () => http.delete('/account'),
    submitPurchase: request =>
      parseBody(accountSchema, http.post('/billing/purchases', request)),
    updateSettings: changes =>
      parseBody(accountSchema, http.patch('/account/settings', changes)),
    authorizeCrm: request =>
      parseBody(authorizeResponseSchema, http.post('/crm/authorize', request)),
    connectCrm: request =>
      parseBody(
        connectResponseSchema,
        http.post('/crm/connect', request, { timeout: CONNECT_TIMEOUT_MS }),
      ),
    disconnectCrm: () => http.delete('/crm/connection'),
    requestCrmPull: () => http.post('/crm/pull', {}),
    getSyncPage: since =>
      parseBody(syncPageSchema, http.get('/sync', { params: { since } })),
    createRecord: (crmConnectionId, type, record) =>
      requireAccepted(
        http.post(RECORD_PATHS[type].create, { ...record, crmConnectionId }),
      ),
    updateRecord: (crmConnectionId, type, id, edit) =>
      requireAccepted(
        http.patch(`${RECORD_PATHS[type].update}/${id}`, {
          ...edit,
          crmConnectionId,
        }),
      ),
    deleteRecord: (crmConnectionId, type, id) =>
      requireAccepted(
        http.delete(`${RECORD_PATHS[type].delete}/${id}`, {
          params: { crmConnectionId },
        }),
      ),
    retryWrites: request => http.post('/retry', request),
    discardEdit: request => http.post('/discard', request),
    uploadMedia: (id, file) =>
      parseBody(
        mediaUploadResponseSchema,
        http.postForm(
          '/media',
          { file },
          { params: { id }, timeout: UPLOAD_TIMEOUT_MS },
        ),
      ),
  };
}
