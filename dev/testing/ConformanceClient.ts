import type {
  FieldsByRecordType,
  RecordType,
  SyncedRecordMetadata,
  SyncPage,
} from '@afterdial/contracts';
import type { AxiosResponse } from 'axios';
import type { FakeCrm } from '../crm/FakeCrm.ts';
import type { SeedPerson } from '../crm/territory.ts';
import type { ApiUser } from './ApiUser.ts';
import { MINUTE_MS } from './builders.ts';

/** Matches the request line of a write to a record. Salesforce reads through POST /composite. */
export const WRITE_REQUEST = /^(POST|PATCH|DELETE) (?!.*\/(composite|token)$)/;

/** Longer than the first retry delay and than any CRM works on one request. */
const RETRY_WAIT_MS = 11 * MINUTE_MS;

type SyncedRecord = SyncedRecordMetadata | undefined;

function assertAccepted({ status, data }: AxiosResponse<unknown>): void {
  if (status !== 202) {
    throw new Error(
      `Expected status 202, received ${status}: ${JSON.stringify(data)}`,
    );
  }
}

function listRecords({
  activities,
  contacts,
  tasks,
  events,
}: SyncPage): SyncedRecordMetadata[] {
  return [...activities, ...contacts, ...tasks, ...events];
}

/** Acts as the app on one record, and returns that record as it is synced once the CRM work has ended. */
export class ConformanceClient {
  constructor(
    readonly user: ApiUser,
    readonly crm: FakeCrm,
  ) {}

  async getRecord(id: string): Promise<SyncedRecord> {
    return listRecords(await this.user.waitUntilIdle()).find(
      record => record.id === id,
    );
  }

  async pullRecord(crmId: string): Promise<SyncedRecord> {
    return listRecords(await this.user.pullFromCrm()).find(
      record => record.crmId === crmId,
    );
  }

  /** Adds a person in the CRM and pulls it. */
  pullNewPerson(overrides: Partial<SeedPerson> = {}): Promise<SyncedRecord> {
    return this.pullRecord(
      this.crm.addPerson({
        firstName: 'Priya',
        lastName: 'Raman',
        company: 'Halden Medical Supply',
        ...overrides,
      }),
    );
  }

  async createRecord<Type extends RecordType>(
    type: Type,
    fields: FieldsByRecordType[Type],
  ): Promise<SyncedRecord> {
    return this.getRecord(await this.user.createRecord(type, fields));
  }

  async editRecord<Synced extends { id: string }>(
    type: RecordType,
    record: Synced,
    newValues: Partial<Synced>,
    editedAt?: Date,
  ): Promise<SyncedRecord> {
    assertAccepted(
      await this.user.patchRecord(type, record, newValues, editedAt),
    );
    return this.getRecord(record.id);
  }

  async deleteRecord(type: RecordType, id: string): Promise<SyncedRecord> {
    assertAccepted(await this.user.deleteRecord(type, id));
    return this.getRecord(id);
  }

  /** Moves the clock past the record's next automatic attempt. */
  async waitForRetry(id: string): Promise<SyncedRecord> {
    await this.user.backend.advanceClock(RETRY_WAIT_MS);
    return this.getRecord(id);
  }
}
