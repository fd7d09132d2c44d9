import { randomInt, randomUUID } from 'node:crypto';
import {
  createEdit,
  RECORD_PATHS,
  syncPageSchema,
  verifyResponseSchema,
  type FieldsByRecordType,
  type RecordType,
  type SyncPage,
} from '@afterdial/contracts';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import type { DevBackend } from '../backend/DevBackend.ts';
import { waitUntil } from './waitUntil.ts';

/** A client of the real HTTP API, for server tests. */
export class ApiUser {
  /** Resolves for every status, so that tests can assert on it. */
  readonly http: AxiosInstance;
  crmConnectionId: string | undefined;

  constructor(
    readonly backend: Pick<
      DevBackend,
      'advanceClock' | 'apiUrl' | 'crms' | 'getNow' | 'inbox'
    >,
  ) {
    this.http = axios.create({
      baseURL: backend.apiUrl,
      validateStatus: null,
      maxRedirects: 0,
      proxy: false,
      // The sign-in routes are rate-limited by client address.
      headers: {
        'X-Forwarded-For': `127.1.${randomInt(256)}.${randomInt(256)}`,
      },
    });
  }

  async signIn(email = `rep-${randomUUID()}@example.com`): Promise<this> {
    await this.http.post('/auth/code', { email });
    const response = await this.http.post('/auth/verify', {
      email,
      code: this.backend.inbox.getSignInCode(email),
    });
    const { token, account } = verifyResponseSchema.parse(response.data);
    this.http.defaults.headers.Authorization = `Bearer ${token}`;
    this.crmConnectionId = account.connection?.id;
    return this;
  }

  postRecord<Type extends RecordType>(
    type: Type,
    fields: FieldsByRecordType[Type],
    id: string = randomUUID(),
  ): Promise<AxiosResponse> {
    return this.http.post(RECORD_PATHS[type].create, {
      ...fields,
      id,
      crmConnectionId: this.crmConnectionId,
      updatedAt: this.backend.getNow(),
    });
  }

  /** Returns the new record's id, and throws unless the server accepts it. */
  async createRecord<Type extends RecordType>(
    type: Type,
    fields: FieldsByRecordType[Type],
  ): Promise<string> {
    const id = randomUUID();
    const response = await this.postRecord(type, fields, id);
    if (response.status !== 202) {
      throw new Error(
        `Creating a ${type} returned status ${response.status}: ${JSON.stringify(response.data)}`,
      );
    }
    return id;
  }

  /** Sends the edit that turns `record`, as it was synced, into one with `newValues`. */
  patchRecord<Synced extends { id: string }>(
    type: RecordType,
    record: Synced,
    newValues: Partial<Synced>,
    editedAt = this.backend.getNow(),
  ): Promise<AxiosResponse> {
    return this.http.patch(`${RECORD_PATHS[type].update}/${record.id}`, {
      ...createEdit(record, newValues, editedAt.toISOString()),
      crmConnectionId: this.crmConnectionId,
    });
  }

  deleteRecord(type: RecordType, id: string): Promise<AxiosResponse> {
    return this.http.delete(`${RECORD_PATHS[type].delete}/${id}`, {
      params: { crmConnectionId: this.crmConnectionId },
    });
  }

  async getSyncPage(since = 0): Promise<SyncPage> {
    return syncPageSchema.parse(
      (await this.http.get('/sync', { params: { since } })).data,
    );
  }

  /** Returns the first sync page once the server has no CRM work that is due. */
  waitUntilIdle(): Promise<SyncPage> {
    return waitUntil(async () => {
      const page = await this.getSyncPage();
      return page.isCrmBusy ? undefined : page;
    });
  }

  async pullFromCrm(): Promise<SyncPage> {
    await this.http.post('/crm/pull', {});
    return this.waitUntilIdle();
  }
}
