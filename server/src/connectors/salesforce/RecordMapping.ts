import type { CrmWrite } from '../CrmConnector.ts';
import type { CrmConnectorContext } from '../CrmProvider.ts';
import type { Metadata, ObjectName } from './metadata.ts';
import type { FieldValues, QueryRow } from './soql.ts';

/** How the app's fields become a Salesforce record. */
export interface WriteMapping<Fields> {
  getObjectName(fields: Fields): ObjectName;
  buildValues(
    write: Omit<CrmWrite<Fields>, 'contactKind'>,
    metadata: Metadata,
  ): FieldValues;
  /** The values that identify a record which has no `CallObject` key. */
  identifyingFieldNames: string[];
  /** The fields without which the write is refused. Any other hidden field is left out. */
  getEssentialFieldNames?(fields: Fields): string[];
  /** Fields that Salesforce must receive together. */
  linkedFieldNames?: string[];
}

/** How the rows of one Salesforce object become the app's fields. */
export interface ReadMapping<Fields> {
  objectName: ObjectName;
  /** The first three characters of this object's ids. */
  idPrefix: string;
  fieldPaths: string[];
  getScopeConditions(context: CrmConnectorContext): string[];
  /** Returns null for a row that is outside the sync scope. */
  parseFields(row: QueryRow, context: CrmConnectorContext): Fields | null;
}
