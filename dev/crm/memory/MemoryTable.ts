import { randomUUID } from 'node:crypto';
import type { CrmRecord } from '../../../server/src/connectors/CrmConnector.ts';

export interface MemoryRow<Fields> extends CrmRecord<Fields> {
  /** The app's id of a row that the app created. */
  appId: string | null;
  isDeleted: boolean;
  isVisible: boolean;
  /** False for a row that `listIds` includes but `read` and pulls omit. */
  isInScope: boolean;
  mergedIntoCrmId: string | null;
}

/** The records of one type, as another user of the CRM reads and changes them. */
export class MemoryTable<Fields> {
  readonly rowsByCrmId = new Map<string, MemoryRow<Fields>>();

  constructor(
    private readonly createStamp: () => Pick<
      CrmRecord<Fields>,
      'updatedAt' | 'revision'
    >,
  ) {}

  insertRow(fields: Fields, appId: string | null = null): string {
    const crmId = randomUUID();
    this.rowsByCrmId.set(crmId, {
      ...this.createStamp(),
      crmId,
      appId,
      fields,
      isDeleted: false,
      isVisible: true,
      isInScope: true,
      mergedIntoCrmId: null,
    });
    return crmId;
  }

  updateRow(crmId: string, changes: Partial<Fields>): void {
    const fields = { ...this.getRow(crmId).fields, ...changes };
    this.setRowState(crmId, { ...this.createStamp(), fields });
  }

  deleteRow(crmId: string, mergedIntoCrmId: string | null = null): void {
    this.setRowState(crmId, {
      ...this.createStamp(),
      isDeleted: true,
      mergedIntoCrmId,
    });
  }

  /** Changes a row without moving its timestamp, so no delta pull sees the change. */
  setRowState(crmId: string, state: Partial<MemoryRow<Fields>>): void {
    this.rowsByCrmId.set(crmId, { ...this.getRow(crmId), ...state });
  }

  getRow(crmId: string): MemoryRow<Fields> {
    const row = this.rowsByCrmId.get(crmId);
    if (!row) {
      throw new Error(`No row has the crmId "${crmId}"`);
    }
    return row;
  }

  /** Lists the rows that are not deleted. */
  listRows(): MemoryRow<Fields>[] {
    return [...this.rowsByCrmId.values()].filter(row => !row.isDeleted);
  }
}
