import { z } from 'zod';
import {
  getEntitySet,
  getKeyColumn,
  getRowPath,
  type TableName,
} from './tables.ts';

export const ODATA_HEADERS = {
  Accept: 'application/json',
  'OData-Version': '4.0',
  'OData-MaxVersion': '4.0',
};

export type RowValues = Record<string, unknown>;

export interface Row {
  id: string;
  values: RowValues;
}

export interface RowReference<Name extends TableName = TableName> {
  tableName: Name;
  id: string;
}

export interface Query {
  tableName: TableName;
  /** The columns besides the key. */
  columns: string[];
  /** `$filter` expressions that must all hold. */
  conditions: string[];
  expand?: string;
  includeCount?: boolean;
}

/** Orders by the key, so that a row which changes between two pages keeps its position. */
export function buildQueryPath({
  tableName,
  columns,
  conditions,
  expand,
  includeCount,
}: Query): string {
  const keyColumn = getKeyColumn(tableName);
  const options = [
    `$select=${[keyColumn, ...columns].join(',')}`,
    conditions.length > 0 &&
      `$filter=${encodeURIComponent(conditions.join(' and '))}`,
    expand && `$expand=${expand}`,
    includeCount && '$count=true',
    `$orderby=${keyColumn}`,
  ];
  return `${getEntitySet(tableName)}?${options.filter(Boolean).join('&')}`;
}

/** A GUID literal has no quotes to escape, so anything else in `ids` throws. */
export function buildIdCondition(column: string, ids: string[]): string {
  return `(${ids.map(id => `${column} eq ${z.guid().parse(id)}`).join(' or ')})`;
}

/** Dynamics keeps whole seconds. */
export function formatTimestamp(time: Date | string): string {
  return `${new Date(time).toISOString().slice(0, 19)}Z`;
}

export function buildLookupBinding(
  navigationProperty: string,
  { tableName, id }: RowReference,
): RowValues {
  return {
    [`${navigationProperty}@odata.bind`]: `/${getRowPath(tableName, id)}`,
  };
}

export const dateTimeSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text));
