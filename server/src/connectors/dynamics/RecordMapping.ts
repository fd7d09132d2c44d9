import type { CrmConnectorContext } from '../CrmProvider.ts';
import type { TextList } from './assignListColumns.ts';
import type { ODataClient } from './createODataClient.ts';
import type { MaxLengths } from './fetchMaxLengths.ts';
import type { Metadata, PulledTableName } from './metadata.ts';
import type { Row, RowReference, RowValues } from './odata.ts';
import type { PersonReference } from './personReferences.ts';
import type { TableName } from './tables.ts';

/** What the row of one record should hold, apart from its key and its person. */
export interface RowDraft {
  values: RowValues;
  /** Sent with the create and never with an edit. */
  initialValues?: RowValues;
  /** Columns of `values` that Dynamics must receive together. */
  linkedColumns?: string[];
  textLists?: TextList[];
  /** The whole description, when `values` has only its start. */
  overflowText?: string | null;
  /** The update that completes the row, because Dynamics creates every activity open. */
  completionValues?: RowValues;
}

export interface DraftContext extends Pick<
  CrmConnectorContext,
  'crmUserId' | 'timeZone'
> {
  maxLengths: MaxLengths;
  /** Null without a person, or when an update leaves it unchanged. */
  person: PersonReference | null;
}

export interface RowWrite extends Pick<DraftContext, 'maxLengths' | 'person'> {
  row: RowReference;
  draft: RowDraft;
}

/** How the app's fields become a Dynamics row. */
export interface WriteMapping<Fields> {
  getTableName(fields: Fields): TableName;
  buildDraft(fields: Fields, context: DraftContext): RowDraft;
}

/** How the rows of one Dynamics table become the app's fields. */
export interface ReadMapping<Fields> {
  tableName: PulledTableName;
  columns: string[];
  getExpand?(metadata: Metadata): string | undefined;
  /** Selects the user's rows in every query. */
  getUserConditions(context: CrmConnectorContext, metadata: Metadata): string[];
  /** Narrows a full read to the sync scope. A delta omits these, to see rows leave the scope. */
  getScopeConditions(context: CrmConnectorContext): string[];
  /** Each completes `rows` with values from another table. */
  relatedValueLoaders?: ((
    client: ODataClient,
    rows: Row[],
  ) => Promise<Row[]>)[];
  /** Returns null for a row that is outside the sync scope. */
  parseFields(values: RowValues, context: CrmConnectorContext): Fields | null;
}
