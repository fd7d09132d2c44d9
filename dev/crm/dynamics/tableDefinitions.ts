import { mapValues } from 'es-toolkit';
import type { RowValues } from '../FakeCrm.ts';

export type Edition = 'cloud' | 'onPremises';

export interface ColumnDefinition {
  type:
    'String' | 'Memo' | 'Boolean' | 'Integer' | 'Double' | 'DateTime' | 'Guid';
  maxLength?: number;
  isReadOnly?: boolean;
  defaultValue?: RowValues[string];
  options?: number[];
}

export interface TableDefinition {
  name: string;
  keyColumn: string;
  columns: Record<string, ColumnDefinition>;
  /** The single-valued navigation properties, with the column that each one sets. */
  lookups: Record<string, { column: string; targetTableName: string }>;
  /** The `statuscode` values of each `statecode`, the default first. */
  statusCodes?: number[][];
}

type Columns = TableDefinition['columns'];

const READ_ONLY_GUID: ColumnDefinition = { type: 'Guid', isReadOnly: true };
const TIME: ColumnDefinition = { type: 'DateTime' };
const FLAG: ColumnDefinition = { type: 'Boolean', defaultValue: false };
const DIRECTION: ColumnDefinition = { type: 'Boolean', defaultValue: true };

function defineStrings(maxLengths: Record<string, number>): Columns {
  return mapValues(maxLengths, maxLength => ({ type: 'String', maxLength }));
}

function defineLookups(
  lookupName: string,
  targetTableNames: string[],
  propertySuffix = '',
): TableDefinition['lookups'] {
  return Object.fromEntries(
    targetTableNames.map(targetTableName => [
      `${lookupName}_${targetTableName}${propertySuffix}`,
      { column: `_${lookupName}_value`, targetTableName },
    ]),
  );
}

function defineTable(
  name: string,
  {
    keyColumn = `${name}id`,
    columns,
    lookups = {},
    statusCodes,
  }: Partial<TableDefinition>,
): TableDefinition {
  const stateColumns: Columns = {
    statecode: { type: 'Integer', defaultValue: 0 },
    statuscode: { type: 'Integer', defaultValue: statusCodes?.[0]?.[0] },
  };
  return {
    name,
    keyColumn,
    lookups,
    statusCodes,
    columns: {
      [keyColumn]: { type: 'Guid' },
      ...columns,
      ...(statusCodes && stateColumns),
      ...Object.fromEntries(
        Object.values(lookups).map(({ column }) => [column, READ_ONLY_GUID]),
      ),
      _ownerid_value: READ_ONLY_GUID,
      modifiedon: { ...TIME, isReadOnly: true },
      versionnumber: { type: 'Integer', isReadOnly: true },
    },
  };
}

function defineActivityTable(
  name: string,
  statusCodes: number[][],
  columns: Columns,
): TableDefinition {
  return defineTable(name, {
    keyColumn: 'activityid',
    statusCodes,
    lookups: defineLookups(
      'regardingobjectid',
      ['account', 'contact', 'lead'],
      `_${name}`,
    ),
    columns: {
      ...defineStrings({ subject: 200, category: 250 }),
      description: { type: 'Memo', maxLength: 2000 },
      scheduledstart: TIME,
      scheduledend: TIME,
      actualstart: TIME,
      actualend: TIME,
      actualdurationminutes: { type: 'Integer' },
      ...columns,
    },
  });
}

const ADDRESS_COLUMNS: Columns = {
  ...defineStrings({
    address1_line1: 250,
    address1_city: 80,
    address1_stateorprovince: 50,
    address1_country: 80,
  }),
  address1_composite: { type: 'Memo', maxLength: 1000, isReadOnly: true },
  address1_latitude: { type: 'Double' },
  address1_longitude: { type: 'Double' },
};

const NAME_COLUMNS: Columns = {
  fullname: { type: 'String', maxLength: 160, isReadOnly: true },
  ...defineStrings({ firstname: 50, lastname: 50 }),
};

const PERSON_COLUMNS: Columns = {
  ...NAME_COLUMNS,
  ...defineStrings({
    jobtitle: 100,
    emailaddress1: 100,
    emailaddress2: 100,
    emailaddress3: 100,
    telephone1: 50,
    telephone2: 50,
    telephone3: 50,
  }),
  description: { type: 'Memo', maxLength: 2000 },
  ...ADDRESS_COLUMNS,
  merged: { ...FLAG, isReadOnly: true },
  _masterid_value: READ_ONLY_GUID,
};

/** Parties are written only as part of their activity. */
export const ACTIVITY_PARTY_TABLE: TableDefinition = {
  name: 'activityparty',
  keyColumn: 'activitypartyid',
  lookups: defineLookups('partyid', [
    'account',
    'contact',
    'lead',
    'systemuser',
  ]),
  columns: {
    participationtypemask: { type: 'Integer', options: [1, 2, 3, 4, 5, 6, 7] },
    // The on-premises limit; the cloud allows 320.
    addressused: { type: 'String', maxLength: 200 },
    _partyid_value: READ_ONLY_GUID,
  },
};

/** Returns the part of the standard Dynamics schema that the connector uses. */
export function defineTables(edition: Edition): TableDefinition[] {
  return [
    defineActivityTable('phonecall', [[1], [2, 4], [3]], {
      ...defineStrings({ phonenumber: 200 }),
      directioncode: DIRECTION,
      leftvoicemail: FLAG,
    }),
    defineActivityTable('email', [[1, 8], [2, 3, 4, 6, 7], [5]], {
      ...defineStrings({ subject: edition === 'cloud' ? 800 : 400 }),
      description: { type: 'Memo', maxLength: 1_073_741_823 },
      directioncode: DIRECTION,
    }),
    defineTable('annotation', {
      columns: {
        ...defineStrings({ subject: 500 }),
        notetext: { type: 'Memo', maxLength: 100_000 },
      },
      lookups: defineLookups('objectid', [
        'appointment',
        'contact',
        'email',
        'lead',
        'phonecall',
      ]),
    }),
    defineActivityTable('task', [[2, 3, 4, 7], [5], [6]], {
      prioritycode: { type: 'Integer', options: [0, 1, 2], defaultValue: 1 },
    }),
    defineActivityTable('appointment', [[1, 2], [3], [4], [5, 6]], {
      ...defineStrings({ location: 200 }),
      description: { type: 'Memo', maxLength: 1_048_576 },
      isalldayevent: FLAG,
      instancetypecode: { type: 'Integer', isReadOnly: true, defaultValue: 0 },
    }),
    defineTable('contact', {
      statusCodes: [[1], [2]],
      columns: {
        ...PERSON_COLUMNS,
        ...defineStrings({
          mobilephone: 50,
          business2: 50,
          home2: 50,
          company: 50,
        }),
        _originatingleadid_value: READ_ONLY_GUID,
      },
      lookups: defineLookups('parentcustomerid', ['account', 'contact']),
    }),
    defineTable('lead', {
      statusCodes: [[1, 2], [3], [4, 5, 6, 7]],
      columns: {
        ...PERSON_COLUMNS,
        ...defineStrings({ mobilephone: 20, subject: 300, companyname: 100 }),
        _parentcontactid_value: READ_ONLY_GUID,
      },
    }),
    defineTable('account', {
      statusCodes: [[1], [2]],
      columns: { ...defineStrings({ name: 160 }), ...ADDRESS_COLUMNS },
    }),
    defineTable('systemuser', { columns: NAME_COLUMNS }),
  ];
}
