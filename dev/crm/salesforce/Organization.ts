import { randomBytes } from 'node:crypto';
import { findKey, mapValues, omitBy } from 'es-toolkit';
import type { RowValues } from '../FakeCrm.ts';
import {
  OBJECT_DEFINITIONS,
  type ObjectDefinition,
} from './objectDefinitions.ts';

export const USER_ID = '005000000000001AAA';

export interface TokenGrant {
  accessTokens: string[];
  refreshToken: string;
  replacedRefreshTokens: string[];
}

/** The data and the administrator's settings of one organization. Tests change the settings directly. */
export interface OrganizationState {
  organizationId: string;
  lastRowNumber: number;
  /** Rows by object name and id. */
  tables: Record<string, Record<string, RowValues>>;
  grants: TokenGrant[];
  isApiEnabled: boolean;
  /** Objects such as "Lead" and fields such as "Contact.MobilePhone" that the user cannot see. */
  hiddenNames: string[];
  /** Rows that are not shared with the user. */
  hiddenRowIds: string[];
  /** What happens to a person whose email address another person has. */
  duplicateRule: 'off' | 'alert' | 'block';
  validationRules: {
    objectName: string;
    fieldName: string;
    forbiddenText: string;
    message: string;
  }[];
}

export function createOrganizationState(): OrganizationState {
  return {
    organizationId: `00D${randomBytes(6).toString('hex')}AAA`,
    lastRowNumber: 1,
    tables: mapValues(OBJECT_DEFINITIONS, () => ({})),
    grants: [],
    isApiEnabled: true,
    hiddenNames: [],
    hiddenRowIds: [],
    duplicateRule: 'off',
    validationRules: [],
  };
}

/** Salesforce keeps whole seconds and writes the offset without a colon. */
export function formatDateTime(time: Date): string {
  return `${time.toISOString().slice(0, 19)}.000+0000`;
}

/** Row storage without permission checks or validation. */
export class Organization {
  constructor(
    readonly state: OrganizationState,
    readonly getNow: () => Date,
  ) {}

  /** Returns undefined for an object that does not exist or that the user cannot see. */
  getVisibleFields(objectName: string): ObjectDefinition['fields'] | undefined {
    const { hiddenNames } = this.state;
    const definition = hiddenNames.includes(objectName)
      ? undefined
      : OBJECT_DEFINITIONS[objectName];
    return (
      definition &&
      Object.fromEntries(
        Object.entries(definition.fields).filter(
          ([name]) => !hiddenNames.includes(`${objectName}.${name}`),
        ),
      )
    );
  }

  listRows(objectName: string): RowValues[] {
    return Object.values(this.state.tables[objectName] ?? {});
  }

  findRow(id: string): RowValues | undefined {
    const objectName = findKey(OBJECT_DEFINITIONS, ({ keyPrefix }) =>
      id.startsWith(keyPrefix),
    );
    return objectName === undefined
      ? undefined
      : this.state.tables[objectName]?.[id];
  }

  insertRow(objectName: string, values: Partial<RowValues>): string {
    const definition = OBJECT_DEFINITIONS[objectName];
    const table = this.state.tables[objectName];
    if (!definition || !table) {
      throw new Error(`Unknown objectName "${objectName}"`);
    }
    this.state.lastRowNumber += 1;
    const id = String(
      values.Id ??
        `${definition.keyPrefix}${String(this.state.lastRowNumber).padStart(12, '0')}AAA`,
    );
    table[id] = {
      ...mapValues(definition.fields, field => field.defaultValue ?? null),
      Id: id,
      OwnerId: USER_ID,
      CreatedById: USER_ID,
      CreatedDate: formatDateTime(this.getNow()),
    };
    this.updateRow(id, values);
    return id;
  }

  updateRow(id: string, values: Partial<RowValues>): void {
    const row = this.findRow(id);
    if (!row) {
      throw new Error(`No row has the id "${id}"`);
    }
    const timestamp = formatDateTime(this.getNow());
    Object.assign(
      row,
      { LastModifiedDate: timestamp, SystemModstamp: timestamp },
      omitBy(values, value => value === undefined),
    );
    if ('TaskSubtype' in row) {
      row.IsClosed = this.listRows('TaskStatus').some(
        status => status.ApiName === row.Status && status.IsClosed,
      );
      row.IsHighPriority = this.listRows('TaskPriority').some(
        priority =>
          priority.ApiName === row.Priority && priority.IsHighPriority,
      );
    }
  }
}
