import { chunk } from 'es-toolkit';
import { z } from 'zod';
import type { JsonResponse } from '../fetchJson.ts';
import { classifyDynamicsError, isApiError } from './classifyDynamicsError.ts';
import type {
  DynamicsRequest,
  DynamicsTransport,
} from './DynamicsTransport.ts';
import {
  buildIdCondition,
  buildQueryPath,
  ODATA_HEADERS,
  type Query,
  type Row,
  type RowReference,
  type RowValues,
} from './odata.ts';
import {
  getEntitySet,
  getKeyColumn,
  getRowPath,
  type TableName,
} from './tables.ts';

/** The most rows that the Web API returns, or counts, in one response. */
export const MAX_PAGE_SIZE = 5000;
/** Keeps a query string within the 2,048 characters that IIS allows by default. */
export const MAX_IDS_PER_QUERY = 15;

const collectionSchema = z.object({
  value: z.array(z.record(z.string(), z.unknown())),
  '@odata.count': z.number().optional(),
  '@odata.nextLink': z.string().includes('?').optional(),
});

export interface RowPage {
  rows: Row[];
  nextPath: string | null;
  totalCount: number | undefined;
  /** The response's Date header. */
  crmTime: string | null;
}

/** Paths are relative to the service root. Every method throws a CrmError for a failed request. */
export interface ODataClient {
  fetchBody(path: string): Promise<unknown>;
  fetchPage(
    tableName: TableName,
    path: string,
    pageSize: number,
  ): Promise<RowPage>;
  /** Returns the rows of `query` whose `idColumn`, by default the key, is one of `ids`. */
  fetchRowsByIds(
    query: Query,
    ids: string[],
    idColumn?: string,
  ): Promise<Row[]>;
  /** Returns undefined for a row that is deleted or not visible to the user. */
  findRow(row: RowReference, columns: string[]): Promise<Row | undefined>;
  /** Returns whether the row exists outside the user's view. Throws when it does not exist. */
  isRowHidden(row: RowReference): Promise<boolean>;
  /** Returns false when a row with this id exists already. */
  insertRow(row: RowReference, values: RowValues): Promise<boolean>;
  /** Never creates the row. With `etag`, throws "stale" when the row has changed. */
  updateRow(row: RowReference, values: RowValues, etag?: string): Promise<void>;
  upsertRow(row: RowReference, values: RowValues): Promise<void>;
  /** Succeeds when the row is already deleted. */
  deleteRow(row: RowReference): Promise<void>;
  /** On-premises servers refuse a null lookup in an update, so clearing one is its own request. */
  clearLookup(row: RowReference, navigationProperty: string): Promise<void>;
}

export function createODataClient(transport: DynamicsTransport): ODataClient {
  async function sendRequest(
    method: DynamicsRequest['method'],
    path: string,
    {
      values,
      headers,
    }: { values?: RowValues; headers?: Record<string, string> } = {},
  ): Promise<JsonResponse> {
    const response = await transport.sendRequest({
      method,
      url: transport.serviceRoot + path,
      body: values && JSON.stringify(values),
      headers: {
        ...ODATA_HEADERS,
        ...(values && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
    // A gateway's sign-in or error page can have status 200, and must not count as a write.
    const isSuccess =
      method === 'GET'
        ? response.status === 200 && response.body !== null
        : response.status === 204;
    if (!isSuccess) {
      throw classifyDynamicsError(response);
    }
    return response;
  }

  async function fetchPage(
    tableName: TableName,
    path: string,
    pageSize: number,
  ): Promise<RowPage> {
    const { body, headers } = await sendRequest('GET', path, {
      headers: {
        Prefer: `odata.include-annotations="*",odata.maxpagesize=${pageSize}`,
      },
    });
    const collection = collectionSchema.parse(body);
    const nextLink = collection['@odata.nextLink'];
    return {
      rows: collection.value.map(values => ({
        id: z.guid().parse(values[getKeyColumn(tableName)]),
        values,
      })),
      // Only the link's query is used, so credentials never follow it to another host.
      nextPath: nextLink
        ? getEntitySet(tableName) + nextLink.slice(nextLink.indexOf('?'))
        : null,
      totalCount: collection['@odata.count'],
      crmTime: headers.get('Date'),
    };
  }

  async function fetchRowsByIds(
    query: Query,
    ids: string[],
    idColumn = getKeyColumn(query.tableName),
  ): Promise<Row[]> {
    const rows: Row[] = [];
    for (const idChunk of chunk(ids, MAX_IDS_PER_QUERY)) {
      const path = buildQueryPath({
        ...query,
        conditions: [...query.conditions, buildIdCondition(idColumn, idChunk)],
      });
      const page = await fetchPage(query.tableName, path, MAX_PAGE_SIZE);
      rows.push(...page.rows);
    }
    return rows;
  }

  return {
    fetchBody: async path => (await sendRequest('GET', path)).body,
    fetchPage,
    fetchRowsByIds,
    async findRow({ tableName, id }, columns) {
      const [row] = await fetchRowsByIds(
        { tableName, columns, conditions: [] },
        [id],
      );
      return row;
    },
    async isRowHidden({ tableName, id }) {
      try {
        await sendRequest(
          'GET',
          `${getRowPath(tableName, id)}?$select=${getKeyColumn(tableName)}`,
        );
        return false;
      } catch (error) {
        if (isApiError(error, 'rowAccessDenied')) {
          return true;
        }
        throw error;
      }
    },
    async insertRow({ tableName, id }, values) {
      try {
        await sendRequest('POST', getEntitySet(tableName), {
          values: { [getKeyColumn(tableName)]: id, ...values },
        });
        return true;
      } catch (error) {
        if (isApiError(error, 'duplicateId')) {
          return false;
        }
        throw error;
      }
    },
    async updateRow({ tableName, id }, values, etag = '*') {
      await sendRequest('PATCH', getRowPath(tableName, id), {
        values,
        headers: { 'If-Match': etag },
      });
    },
    async upsertRow({ tableName, id }, values) {
      await sendRequest('PATCH', getRowPath(tableName, id), { values });
    },
    async deleteRow({ tableName, id }) {
      try {
        await sendRequest('DELETE', getRowPath(tableName, id));
      } catch (error) {
        if (!isApiError(error, 'rowNotFound')) {
          throw error;
        }
      }
    },
    async clearLookup({ tableName, id }, navigationProperty) {
      await sendRequest(
        'DELETE',
        `${getRowPath(tableName, id)}/${navigationProperty}/$ref`,
      );
    },
  };
}
