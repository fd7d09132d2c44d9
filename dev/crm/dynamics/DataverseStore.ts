import { randomUUID } from 'node:crypto';
import { compact, mapValues, omitBy } from 'es-toolkit';
import type { RowValues } from '../FakeCrm.ts';
import {
  defineTables,
  type Edition,
  type TableDefinition,
} from './tableDefinitions.ts';

/** The data and the administrator's settings of one organization. Tests change the settings directly. */
export interface DataverseState {
  organizationId: string;
  userId: string;
  /** The time zone in which the user enters and reads dates on the CRM's pages. */
  timeZone: string;
  lastVersionNumber: number;
  /** Rows by table name and id. */
  tables: Record<string, Record<string, RowValues>>;
  partiesByActivityId: Record<string, RowValues[]>;
  /** Refuses every request with this code, such as "0x80040225" for a disabled user. */
  accessErrorCode: string | null;
  /** Tables that are not installed, such as "lead". */
  missingTableNames: string[];
  /** What the user's role lacks, such as "account.Read" or "task.Delete". */
  deniedPrivileges: string[];
  /** Rows that are not shared with the user. */
  hiddenRowIds: string[];
  /** Customized limits by table and column, such as "lead.subject". */
  maxLengths: Record<string, number>;
  /** False for a version that cannot filter by a collection. */
  supportsLambdaFilters: boolean;
  /** False for a version that leaves the code of an error empty. */
  reportsErrorCodes: boolean;
  /** Plug-ins that refuse a write whose value for `column` contains `forbiddenText`. */
  validationRules: {
    tableName: string;
    column: string;
    forbiddenText: string;
    message: string;
  }[];
}

export function createDataverseState(): DataverseState {
  return {
    organizationId: randomUUID(),
    userId: randomUUID(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    lastVersionNumber: 0,
    tables: {},
    partiesByActivityId: {},
    accessErrorCode: null,
    missingTableNames: [],
    deniedPrivileges: [],
    hiddenRowIds: [],
    maxLengths: {},
    supportsLambdaFilters: true,
    reportsErrorCodes: true,
    validationRules: [],
  };
}

/** Dataverse keeps whole seconds, in UTC. */
export function formatDateTime(time: Date | string): string {
  return new Date(time).toISOString().replace(/\.\d+Z$/, 'Z');
}

/** Row storage without permission checks or validation. */
export class DataverseStore {
  readonly tables: TableDefinition[];

  constructor(
    readonly state: DataverseState,
    readonly edition: Edition,
    readonly getNow: () => Date,
  ) {
    this.tables = defineTables(edition);
  }

  getTable(tableName: string): TableDefinition {
    const table = this.tables.find(({ name }) => name === tableName);
    if (!table) {
      throw new Error(`Unknown tableName "${tableName}"`);
    }
    return table;
  }

  getMaxLength(table: TableDefinition, column: string): number | undefined {
    return (
      this.state.maxLengths[`${table.name}.${column}`] ??
      table.columns[column]?.maxLength
    );
  }

  listRows(tableName: string): RowValues[] {
    return Object.values(this.state.tables[tableName] ?? {});
  }

  findRow(tableName: string, id: string): RowValues | undefined {
    return this.state.tables[tableName]?.[id];
  }

  findTableName(id: string): string | undefined {
    return this.tables.find(({ name }) => this.findRow(name, id))?.name;
  }

  getRow(id: string): RowValues {
    const row = this.findRow(this.findTableName(id) ?? '', id);
    if (!row) {
      throw new Error(`No row has the id "${id}"`);
    }
    return row;
  }

  /** Without a key in `values`, generates one that sorts after the earlier ones, as Dataverse does. */
  insertRow(tableName: string, values: Partial<RowValues>): string {
    const { keyColumn, columns } = this.getTable(tableName);
    const { organizationId, lastVersionNumber, userId, tables } = this.state;
    const id = String(
      values[keyColumn] ??
        organizationId.slice(0, 24) +
          String(lastVersionNumber).padStart(12, '0'),
    );
    tables[tableName] ??= {};
    tables[tableName][id] = {
      ...mapValues(columns, column => column.defaultValue ?? null),
      [keyColumn]: id,
      _ownerid_value: userId,
    };
    this.updateRow(id, values);
    return id;
  }

  updateRow(id: string, values: Partial<RowValues>): void {
    const row = this.getRow(id);
    this.state.lastVersionNumber += 1;
    Object.assign(
      row,
      {
        modifiedon: formatDateTime(this.getNow()),
        versionnumber: this.state.lastVersionNumber,
      },
      omitBy(values, value => value === undefined),
    );
    if ('fullname' in row) {
      row.fullname = compact([row.firstname, row.lastname]).join(' ') || null;
    }
    if ('address1_composite' in row) {
      const cityLine = compact([
        row.address1_city,
        row.address1_stateorprovince,
      ]).join(', ');
      row.address1_composite =
        compact([row.address1_line1, cityLine, row.address1_country]).join(
          '\r\n',
        ) || null;
    }
  }

  /** Also deletes the notes, activities and contacts of the row, as the standard relationships do. */
  deleteRow(id: string): void {
    const childIds = this.tables.flatMap(({ name, keyColumn }) =>
      this.listRows(name)
        .filter(row =>
          [
            row._objectid_value,
            row._regardingobjectid_value,
            row._parentcustomerid_value,
          ].includes(id),
        )
        .map(row => String(row[keyColumn])),
    );
    for (const rowsById of Object.values(this.state.tables)) {
      delete rowsById[id];
    }
    delete this.state.partiesByActivityId[id];
    childIds.forEach(childId => this.deleteRow(childId));
  }
}
