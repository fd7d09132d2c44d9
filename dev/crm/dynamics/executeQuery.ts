import { compact, pick, sortBy } from 'es-toolkit';
import type { RowValues } from '../FakeCrm.ts';
import {
  buildQueryError,
  buildUnknownPropertyError,
} from './DataverseError.ts';
import type { DataverseStore } from './DataverseStore.ts';
import { parseFilter } from './parseFilter.ts';
import { requirePrivilege } from './requirePrivilege.ts';
import type { TableDefinition } from './tableDefinitions.ts';

const MAX_PAGE_SIZE = 5000;
const OPTION_NAMES = [
  '$select',
  '$filter',
  '$expand',
  '$orderby',
  '$count',
  '$skiptoken',
];

type Projection = (row: RowValues) => object;

function buildLookupAnnotations(
  store: DataverseStore,
  column: string,
  id: string,
): RowValues {
  const tableName = store.findTableName(id);
  if (!tableName) {
    return {};
  }
  const target = store.getRow(id);
  return {
    [`${column}@Microsoft.Dynamics.CRM.lookuplogicalname`]: tableName,
    [`${column}@OData.Community.Display.V1.FormattedValue`]:
      target.name ?? target.fullname ?? target.subject ?? null,
  };
}

export function parseSelect(
  store: DataverseStore,
  table: TableDefinition,
  select: string | null,
  includeAnnotations: boolean,
): Projection {
  const columns = select?.split(',') ?? Object.keys(table.columns);
  const unknownColumn = columns.find(column => !table.columns[column]);
  if (unknownColumn !== undefined) {
    throw buildUnknownPropertyError(table.name, unknownColumn);
  }
  const annotatedColumns = columns.filter(
    column => includeAnnotations && column.endsWith('_value'),
  );
  return row => {
    const selectedValues = {
      '@odata.etag': `W/"${row.versionnumber}"`,
      ...pick(row, [...columns, table.keyColumn]),
    };
    for (const column of annotatedColumns) {
      Object.assign(
        selectedValues,
        buildLookupAnnotations(store, column, String(row[column])),
      );
    }
    return selectedValues;
  };
}

function parseExpand(
  store: DataverseStore,
  table: TableDefinition,
  expand: string | null,
): Projection {
  if (expand === null) {
    return () => ({});
  }
  const [, property = expand, select = null] =
    /^(\w+)\(\$select=([\w,]+)\)$/.exec(expand) ?? [];
  const lookup = table.lookups[property];
  if (!lookup) {
    throw buildUnknownPropertyError(table.name, property);
  }
  requirePrivilege(store, lookup.targetTableName, 'Read');
  const selectColumns = parseSelect(
    store,
    store.getTable(lookup.targetTableName),
    select,
    false,
  );
  return row => {
    const target = store.findRow(
      lookup.targetTableName,
      String(row[lookup.column]),
    );
    return { [property]: target ? selectColumns(target) : null };
  };
}

/** The paging cookie is XML, percent-encoded twice, so a client that re-encodes the link breaks it. */
function buildNextLink(url: URL, keyColumn: string, lastId: string): string {
  const cookie = `<cookie><${keyColumn} last="{${lastId.toUpperCase()}}" /></cookie>`;
  const skipToken = `<cookie pagingcookie="${encodeURIComponent(cookie)}" istracking="False" />`;
  return `${url.href.replace(/&\$skiptoken=[^&]*/, '')}&$skiptoken=${encodeURIComponent(skipToken)}`;
}

function parseLastId(skipToken: string | null): string {
  const lastId =
    skipToken === null
      ? ''
      : /last%3D%22%7B([\dA-F-]{36})%7D/.exec(skipToken)?.[1];
  if (lastId === undefined) {
    throw buildQueryError('Malformed XML in the paging cookie.');
  }
  return lastId.toLowerCase();
}

/** Finds a single key without a scan, which would dominate the benchmarks' timings. */
function listCandidateRows(
  store: DataverseStore,
  { name, keyColumn }: TableDefinition,
  filter: string | null,
): RowValues[] {
  const [, column, id = ''] =
    /^\((\w+) eq ([\da-f-]{36})\)$/.exec(filter ?? '') ?? [];
  return column === keyColumn
    ? compact([store.findRow(name, id)])
    : store.listRows(name);
}

/** Returns the body of one page of a collection. `prefer` is the request's Prefer header. */
export function executeQuery(
  store: DataverseStore,
  table: TableDefinition,
  url: URL,
  prefer: string,
): object {
  const options = url.searchParams;
  const { keyColumn } = table;
  const unsupportedName = [...options.keys()].find(
    name => !OPTION_NAMES.includes(name),
  );
  if (unsupportedName || (options.get('$orderby') ?? keyColumn) !== keyColumn) {
    throw buildQueryError(
      `The query parameter ${unsupportedName ?? '$orderby'} is not supported.`,
    );
  }
  const filter = options.get('$filter');
  const isMatch =
    filter === null ? () => true : parseFilter(store.state, table, filter);
  const selectColumns = parseSelect(
    store,
    table,
    options.get('$select'),
    prefer.includes('odata.include-annotations="*"'),
  );
  const expandLookup = parseExpand(store, table, options.get('$expand'));
  const lastId = parseLastId(options.get('$skiptoken'));
  const pageSize = Math.min(
    Number(/odata\.maxpagesize=(\d+)/.exec(prefer)?.[1] ?? Infinity),
    MAX_PAGE_SIZE,
  );

  const getId = (row: RowValues): string => String(row[keyColumn]);
  const matchingRows = listCandidateRows(store, table, filter).filter(
    row => isMatch(row) && !store.state.hiddenRowIds.includes(getId(row)),
  );
  const remainingRows = sortBy(
    matchingRows.filter(row => getId(row) > lastId),
    [getId],
  );
  const rows = remainingRows.slice(0, pageSize);
  const lastRow = remainingRows.length > pageSize ? rows.at(-1) : undefined;
  return {
    '@odata.context': new URL(`$metadata#${table.name}s`, url).href,
    '@odata.count':
      options.get('$count') === 'true'
        ? Math.min(matchingRows.length, MAX_PAGE_SIZE)
        : undefined,
    value: rows.map(row => ({ ...selectColumns(row), ...expandLookup(row) })),
    '@odata.nextLink': lastRow && buildNextLink(url, keyColumn, getId(lastRow)),
  };
}
