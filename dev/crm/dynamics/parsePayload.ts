import { z } from 'zod';
import type { RowValues } from '../FakeCrm.ts';
import { buildRowNotFoundError, DataverseError } from './DataverseError.ts';
import { formatDateTime, type DataverseStore } from './DataverseStore.ts';
import {
  ACTIVITY_PARTY_TABLE,
  type ColumnDefinition,
  type TableDefinition,
} from './tableDefinitions.ts';

const BIND_SUFFIX = '@odata.bind';

const objectSchema = z.record(z.string(), z.unknown());
const textSchema = z.string().transform(text => text || null);

const VALUE_SCHEMAS: Record<
  ColumnDefinition['type'],
  z.ZodType<RowValues[string]>
> = {
  String: textSchema,
  Memo: textSchema,
  Boolean: z.boolean(),
  Integer: z.int32(),
  Double: z.number(),
  DateTime: z.iso.datetime({ offset: true }).transform(formatDateTime),
  Guid: z.guid().toLowerCase(),
};

export interface Payload {
  values: RowValues;
  /** Replaces all parties of the activity. */
  parties?: RowValues[];
}

function buildPayloadError(
  table: TableDefinition,
  propertyName: string,
): DataverseError {
  return new DataverseError(
    400,
    '0x80048d19',
    `Error identified in Payload provided by the user for Entity :'${table.name}s'. Invalid property or value: '${propertyName}'.`,
  );
}

function parseColumn(
  store: DataverseStore,
  table: TableDefinition,
  column: string,
  rawValue: unknown,
): RowValues[string] {
  const definition = table.columns[column];
  const value =
    definition &&
    VALUE_SCHEMAS[definition.type].nullable().safeParse(rawValue).data;
  if (value === undefined || definition?.isReadOnly) {
    throw buildPayloadError(table, column);
  }
  const maxLength = store.getMaxLength(table, column) ?? Infinity;
  if (typeof value === 'string' && value.length > maxLength) {
    throw new DataverseError(
      400,
      '0x80044331',
      `A validation error occurred.  The length of the '${column}' attribute of the '${table.name}' entity exceeded the maximum allowed length of '${maxLength}'.`,
    );
  }
  if (
    typeof value === 'number' &&
    definition?.options?.includes(value) === false
  ) {
    throw new DataverseError(
      400,
      '0x8004431a',
      'The picklist value is out of the range.',
    );
  }
  return value;
}

function parseBinding(
  store: DataverseStore,
  table: TableDefinition,
  property: string,
  target: unknown,
): RowValues {
  const lookup = table.lookups[property];
  const [, tableName, id] =
    /^\/(\w+)s\(([\da-f-]{36})\)$/.exec(String(target)) ?? [];
  if (!id || !lookup || tableName !== lookup.targetTableName) {
    throw buildPayloadError(table, property);
  }
  if (!store.findRow(tableName, id)) {
    throw buildRowNotFoundError(tableName, id);
  }
  return { [lookup.column]: id };
}

/** Validates the body of a create or update: names, types, lengths, options and lookup targets. */
export function parsePayload(
  store: DataverseStore,
  table: TableDefinition,
  body: unknown,
): Payload {
  const properties = objectSchema.safeParse(body).data;
  if (!properties) {
    throw buildPayloadError(table, 'body');
  }
  const payload: Payload = { values: {} };
  for (const [name, value] of Object.entries(properties)) {
    if (name === `${table.name}_activity_parties` && Array.isArray(value)) {
      payload.parties = value.map(
        party => parsePayload(store, ACTIVITY_PARTY_TABLE, party).values,
      );
    } else if (name.endsWith(BIND_SUFFIX)) {
      Object.assign(
        payload.values,
        parseBinding(store, table, name.slice(0, -BIND_SUFFIX.length), value),
      );
    } else {
      payload.values[name] = parseColumn(store, table, name, value);
    }
  }
  return payload;
}
