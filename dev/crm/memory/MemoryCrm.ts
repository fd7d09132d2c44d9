import { randomUUID } from 'node:crypto';
import type {
  ActivityFields,
  ContactFields,
  EventFields,
  TaskFields,
} from '@afterdial/contracts';
import {
  CrmError,
  type CrmErrorKind,
} from '../../../server/src/connectors/CrmError.ts';
import { MemoryTable } from './MemoryTable.ts';

/** One CRM organization without a vendor protocol. An operation is named like "tasks.update". */
export class MemoryCrm {
  readonly organizationId: string = randomUUID();
  readonly activities = this.createTable<ActivityFields>();
  readonly contacts = this.createTable<ContactFields>();
  readonly tasks = this.createTable<TaskFields>();
  readonly events = this.createTable<EventFields>();
  /** The operations that the server has requested, oldest first. */
  readonly operationNames: string[] = [];
  token: string = randomUUID();
  lastRevision = 0;
  idPageSize = 5000;

  private readonly plannedFailures = new Map<string, CrmErrorKind[]>();
  private readonly responseHooks = new Map<string, () => Promise<unknown>>();

  constructor(private readonly getNow: () => Date) {}

  revokeToken(): void {
    this.token = randomUUID();
  }

  /** Makes the next `failureCount` calls of `operationName` fail without effect. */
  failNext(operationName: string, kind: CrmErrorKind, failureCount = 1): void {
    this.plannedFailures.set(
      operationName,
      Array.from({ length: failureCount }, () => kind),
    );
  }

  /** Runs `hook` after the next `operationName` has taken effect and before the server learns of it. */
  runBeforeNextResponse(
    operationName: string,
    hook: () => Promise<unknown>,
  ): void {
    this.responseHooks.set(operationName, hook);
  }

  dropNextResponse(operationName: string): void {
    this.runBeforeNextResponse(operationName, () =>
      Promise.reject(new CrmError('unanswered', 'The CRM didn’t respond.')),
    );
  }

  async runOperation<Result>(
    operationName: string,
    token: string,
    operation: () => Result,
  ): Promise<Result> {
    this.operationNames.push(operationName);
    if (token !== this.token) {
      throw new CrmError('needsReauth', 'Your CRM sign-in was revoked.');
    }
    const failureKind = this.plannedFailures.get(operationName)?.pop();
    if (failureKind) {
      throw new CrmError(failureKind, 'The CRM refused the request.');
    }

    const result = operation();
    const hook = this.responseHooks.get(operationName);
    this.responseHooks.delete(operationName);
    await hook?.();
    return result;
  }

  private createTable<Fields>(): MemoryTable<Fields> {
    return new MemoryTable<Fields>(() => {
      this.lastRevision += 1;
      return { updatedAt: this.getNow(), revision: String(this.lastRevision) };
    });
  }
}
