import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { buildUnknownSegmentError, DataverseError } from './DataverseError.ts';
import type { DataverseStore } from './DataverseStore.ts';
import { executeQuery, parseSelect } from './executeQuery.ts';
import { parsePayload } from './parsePayload.ts';
import { requirePrivilege } from './requirePrivilege.ts';
import type { TableDefinition } from './tableDefinitions.ts';
import {
  createRow,
  deleteRow,
  getAccessibleRow,
  updateRow,
} from './writeRows.ts';

/** The default limit of IIS, which answers a longer query string with an HTML page. */
const MAX_ON_PREMISES_QUERY_LENGTH = 2048;

const ATTRIBUTES_PATH =
  /^EntityDefinitions\(LogicalName='(\w+)'\)\/Attributes\/Microsoft\.Dynamics\.CRM\.(\w+)AttributeMetadata$/;
const DATA_PATH = /^(\w+)(?:\(([\da-f-]{36})\))?(?:\/(\w+)\/\$ref)?$/;

type WebApiRequest = FastifyRequest<{
  Params: { '*': string };
  Headers: { prefer?: string };
}>;

function getRequestUrl({ protocol, host, url }: WebApiRequest): URL {
  return new URL(`${protocol}://${host}${url}`);
}

function getInstalledTable(
  store: DataverseStore,
  entitySet: string,
): TableDefinition {
  const table = store.tables.find(({ name }) => `${name}s` === entitySet);
  if (!table || store.state.missingTableNames.includes(table.name)) {
    throw buildUnknownSegmentError(entitySet);
  }
  return table;
}

function handleRead(store: DataverseStore, request: WebApiRequest): object {
  const path = request.params['*'];
  if (path === 'WhoAmI') {
    const { userId, organizationId } = store.state;
    return {
      BusinessUnitId: organizationId,
      UserId: userId,
      OrganizationId: organizationId,
    };
  }
  const [, tableName, attributeType] = ATTRIBUTES_PATH.exec(path) ?? [];
  if (tableName) {
    requirePrivilege(store, 'attribute', 'Read');
    const table = getInstalledTable(store, `${tableName}s`);
    return {
      value: Object.entries(table.columns)
        .filter(([, { type }]) => type === attributeType)
        .map(([column]) => ({
          LogicalName: column,
          MaxLength: store.getMaxLength(table, column),
        })),
    };
  }
  const [, entitySet = path, id] = DATA_PATH.exec(path) ?? [];
  const table = getInstalledTable(store, entitySet);
  const url = getRequestUrl(request);
  requirePrivilege(store, table.name, 'Read');
  if (id) {
    const selectColumns = parseSelect(
      store,
      table,
      url.searchParams.get('$select'),
      false,
    );
    return selectColumns(getAccessibleRow(store, table, id));
  }
  return executeQuery(store, table, url, request.headers.prefer ?? '');
}

function handleWrite(
  store: DataverseStore,
  request: WebApiRequest,
  reply: FastifyReply,
): void {
  const {
    method,
    body,
    headers,
    params: { '*': path },
  } = request;
  const [, entitySet = path, id, lookupProperty] = DATA_PATH.exec(path) ?? [];
  const table = getInstalledTable(store, entitySet);
  const lookup = table.lookups[lookupProperty ?? ''];

  if (method === 'POST' && path === entitySet) {
    const newId = createRow(store, table, parsePayload(store, table, body));
    reply.header('OData-EntityId', `${getRequestUrl(request).href}(${newId})`);
  } else if (method === 'PATCH' && id && !lookupProperty) {
    const payload = parsePayload(store, table, body);
    if (headers['if-match'] || store.findRow(table.name, id)) {
      updateRow(store, table, id, payload, headers['if-match']);
    } else {
      // A PATCH without If-Match is an upsert.
      createRow(store, table, {
        ...payload,
        values: { ...payload.values, [table.keyColumn]: id },
      });
    }
  } else if (method === 'DELETE' && id && !lookupProperty) {
    deleteRow(store, table, id);
  } else if (method === 'DELETE' && id && lookup) {
    updateRow(store, table, id, { values: { [lookup.column]: null } });
  } else {
    throw buildUnknownSegmentError(path);
  }
}

/** Serves the Web API below `serviceRootPath`. `http` must be a plugin scope of its own. */
export function registerWebApiRoutes(
  http: FastifyInstance,
  store: DataverseStore,
  serviceRootPath: string,
): void {
  http.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof DataverseError)) {
      return reply.send(error);
    }
    const code = store.state.reportsErrorCodes ? error.code : '';
    return reply
      .status(error.status)
      .send({ error: { code, message: error.message } });
  });

  http.all(`${serviceRootPath}*`, async (request: WebApiRequest, reply) => {
    reply.headers({
      Date: store.getNow().toUTCString(),
      'OData-Version': '4.0',
    });
    if (
      store.edition === 'onPremises' &&
      getRequestUrl(request).search.length > MAX_ON_PREMISES_QUERY_LENGTH
    ) {
      return reply
        .status(404)
        .type('text/html')
        .send('<h1>HTTP Error 404.15 - Not Found</h1>');
    }
    if (store.state.accessErrorCode) {
      throw new DataverseError(
        store.edition === 'cloud' ? 403 : 500,
        store.state.accessErrorCode,
        'The user cannot access the organization.',
      );
    }
    if (request.method === 'GET') {
      return handleRead(store, request);
    }
    handleWrite(store, request, reply);
    return reply.status(204).send();
  });
}
