import type { RowValues } from '../FakeCrm.ts';

export interface FieldDefinition {
  type:
    | 'string'
    | 'textarea'
    | 'email'
    | 'picklist'
    | 'reference'
    | 'boolean'
    | 'int'
    | 'double'
    | 'date'
    | 'datetime';
  length?: number;
  access?: 'readOnly' | 'createOnly';
  isRequired?: boolean;
  defaultValue?: RowValues[string];
  /** The values of a restricted picklist. */
  values?: string[];
}

export interface ObjectDefinition {
  keyPrefix: string;
  fields: Record<string, FieldDefinition>;
}

const READ_ONLY_FLAG: FieldDefinition = {
  type: 'boolean',
  access: 'readOnly',
  defaultValue: false,
};
const READ_ONLY_REFERENCE: FieldDefinition = {
  type: 'reference',
  access: 'readOnly',
};
const READ_ONLY_TIME: FieldDefinition = {
  type: 'datetime',
  access: 'readOnly',
};

function defineText(length: number): FieldDefinition {
  return { type: 'string', length };
}

function defineAddress(prefix: string): ObjectDefinition['fields'] {
  return {
    [`${prefix}Street`]: defineText(255),
    [`${prefix}City`]: defineText(40),
    [`${prefix}State`]: defineText(80),
    [`${prefix}PostalCode`]: defineText(20),
    [`${prefix}Country`]: defineText(80),
    [`${prefix}Latitude`]: { type: 'double' },
    [`${prefix}Longitude`]: { type: 'double' },
  };
}

function defineObject(
  keyPrefix: string,
  fields: ObjectDefinition['fields'],
): ObjectDefinition {
  return {
    keyPrefix,
    fields: {
      Id: READ_ONLY_REFERENCE,
      IsDeleted: READ_ONLY_FLAG,
      OwnerId: { type: 'reference' },
      CreatedById: READ_ONLY_REFERENCE,
      CreatedDate: READ_ONLY_TIME,
      LastModifiedDate: READ_ONLY_TIME,
      SystemModstamp: READ_ONLY_TIME,
      ...fields,
    },
  };
}

const PERSON_FIELDS: ObjectDefinition['fields'] = {
  FirstName: defineText(40),
  LastName: { ...defineText(80), isRequired: true },
  Title: defineText(128),
  Email: { type: 'email', length: 80 },
  Phone: defineText(40),
  MobilePhone: defineText(40),
  Description: { type: 'textarea', length: 32000 },
  MasterRecordId: READ_ONLY_REFERENCE,
};

const ACTIVITY_FIELDS: ObjectDefinition['fields'] = {
  Subject: defineText(255),
  Description: { type: 'textarea', length: 32000 },
  WhoId: { type: 'reference' },
  IsRecurrence: { ...READ_ONLY_FLAG, access: 'createOnly' },
  RecurrenceActivityId: READ_ONLY_REFERENCE,
};

const PICKLIST_VALUE_FIELDS: ObjectDefinition['fields'] = {
  ApiName: defineText(255),
  IsDefault: READ_ONLY_FLAG,
  SortOrder: { type: 'int' },
};

/** The part of Salesforce's standard schema that the connector uses. */
export const OBJECT_DEFINITIONS: Record<string, ObjectDefinition> = {
  Account: defineObject('001', {
    Name: { ...defineText(255), isRequired: true },
    ...defineAddress('Billing'),
  }),
  Contact: defineObject('003', {
    ...PERSON_FIELDS,
    AccountId: { type: 'reference' },
    HomePhone: defineText(40),
    OtherPhone: defineText(40),
    ...defineAddress('Mailing'),
  }),
  Lead: defineObject('00Q', {
    ...PERSON_FIELDS,
    Company: { ...defineText(255), isRequired: true },
    IsConverted: { ...READ_ONLY_FLAG, access: 'createOnly' },
    ConvertedContactId: READ_ONLY_REFERENCE,
    ...defineAddress(''),
  }),
  Task: defineObject('00T', {
    ...ACTIVITY_FIELDS,
    TaskSubtype: {
      type: 'picklist',
      access: 'createOnly',
      defaultValue: 'Task',
      values: ['Task', 'Call', 'Email', 'ListEmail'],
    },
    Status: {
      ...defineText(255),
      isRequired: true,
      defaultValue: 'Not Started',
    },
    Priority: { ...defineText(20), isRequired: true, defaultValue: 'Normal' },
    ActivityDate: { type: 'date' },
    CallType: { type: 'picklist', values: ['Inbound', 'Outbound', 'Internal'] },
    CallDurationInSeconds: { type: 'int' },
    CallDisposition: defineText(255),
    CallObject: defineText(255),
    IsClosed: READ_ONLY_FLAG,
    IsHighPriority: READ_ONLY_FLAG,
  }),
  Event: defineObject('00U', {
    ...ACTIVITY_FIELDS,
    Location: defineText(255),
    IsAllDayEvent: { type: 'boolean', defaultValue: false },
    StartDateTime: { type: 'datetime', isRequired: true },
    EndDateTime: { type: 'datetime', isRequired: true },
    IsChild: READ_ONLY_FLAG,
    IsRecurrence2: READ_ONLY_FLAG,
  }),
  User: defineObject('005', { Name: defineText(121) }),
  TaskStatus: defineObject('01J', {
    ...PICKLIST_VALUE_FIELDS,
    IsClosed: READ_ONLY_FLAG,
  }),
  TaskPriority: defineObject('01K', {
    ...PICKLIST_VALUE_FIELDS,
    IsHighPriority: READ_ONLY_FLAG,
  }),
};
