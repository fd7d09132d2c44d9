import {
  DEFAULT_USER_SETTINGS,
  LOGGED_DELIVERY,
  TRIAL_PLAN_ID,
  type Account,
  type RecordType,
} from '@afterdial/contracts';
import { addDays } from 'date-fns';
import { v4 as uuidv4 } from 'uuid';

interface VersionedRecord {
  type: RecordType;
  version: number;
  record: object;
}

/** One user's data in the fake backend. A stored write counts as logged at once. */
export class FakeAccount {
  readonly user: Account['user'];
  connection: Account['connection'];
  entitlement: Account['entitlement'];
  pageSize = 1000;
  isCrmBusy = false;
  private readonly recordsById = new Map<string, VersionedRecord>();
  private lastVersion = 0;

  constructor(email: string, now: Date) {
    const userId = uuidv4();
    const createdAt = now.toISOString();
    this.connection = {
      id: uuidv4(),
      userId,
      crmType: 'sfCloud',
      instanceUrl: 'https://marlow-cold.my.salesforce.com',
      crmUserName: 'Dana Whitlock',
      status: 'connected',
      error: null,
      lastSyncAt: createdAt,
      expectedContactCount: null,
    };
    this.user = {
      id: userId,
      authProviderId: email,
      crmType: 'sfCloud',
      crmConnectionId: this.connection.id,
      createdAt,
      settings: DEFAULT_USER_SETTINGS,
    };
    this.entitlement = {
      userId,
      state: 'trial',
      trialEndsAt: addDays(now, 30).toISOString(),
      renewsAt: null,
      willRenew: false,
      planId: TRIAL_PLAN_ID,
    };
  }

  /** Adds a record or changes some of its values, as a pull from the CRM would. */
  putRecord(
    type: RecordType,
    values: { id: string } & Record<string, unknown>,
  ): void {
    const defaults = {
      ...LOGGED_DELIVERY,
      crmId: `crm-${values.id}`,
      updatedAt: this.user.createdAt,
      deleted: false,
      mergedIntoId: null,
      notice: null,
    };
    const record = {
      ...(this.recordsById.get(values.id)?.record ?? defaults),
      ...values,
    };
    this.recordsById.set(values.id, {
      type,
      record,
      version: ++this.lastVersion,
    });
  }

  /** Makes the next sync page include the record again. */
  incrementVersion(id: string): void {
    const entry = this.recordsById.get(id);
    if (entry) {
      entry.version = ++this.lastVersion;
    }
  }

  hasRecord(id: string): boolean {
    return this.recordsById.has(id);
  }

  listRecords(type: RecordType): object[] {
    return [...this.recordsById.values()]
      .filter(entry => entry.type === type)
      .map(entry => entry.record);
  }

  buildAccount(now: Date): Account {
    return {
      user: this.user,
      connection: this.connection,
      entitlement: this.entitlement,
      serverTime: now.toISOString(),
    };
  }

  buildSyncPage(since: number, now: Date): object {
    const changedEntries = [...this.recordsById.values()]
      .filter(entry => entry.version > since)
      .sort((first, second) => first.version - second.version);
    const entries = changedEntries.slice(0, this.pageSize);
    const listOfType = (type: RecordType): object[] =>
      entries.filter(entry => entry.type === type).map(entry => entry.record);
    return {
      account: this.buildAccount(now),
      activities: listOfType('activity').map(activity => ({
        ...activity,
        userId: this.user.id,
      })),
      contacts: listOfType('contact'),
      tasks: listOfType('task'),
      events: listOfType('event'),
      cursor: entries.at(-1)?.version ?? since,
      hasMore: changedEntries.length > entries.length,
      isCrmBusy: this.isCrmBusy,
    };
  }
}
