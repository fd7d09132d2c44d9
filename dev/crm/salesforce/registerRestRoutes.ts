import { randomBytes } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { RowValues } from '../FakeCrm.ts';
import { ApiError, createNotFoundError } from './ApiError.ts';
import { assertNoDuplicate } from './assertNoDuplicate.ts';
import { executeSoql } from './executeSoql.ts';
import type { Organization } from './Organization.ts';
import { validateWrite } from './validateWrite.ts';

const API_ROOT = '/services/data/v66.0';
const QUERY_PAGE_SIZE = 2000;
const MAX_COMPOSITE_QUERY_COUNT = 5;

const compositeSchema = z.object({
  compositeRequest: z
    .array(
      z.object({
        method: z.literal('GET'),
        url: z.string().startsWith(API_ROOT),
        referenceId: z.string().regex(/^\w+$/),
      }),
    )
    .min(1)
    .max(25),
});

interface RowRoute {
  Params: { objectName: string; id: string };
  Body: Record<string, unknown>;
}

export function registerRestRoutes(
  http: FastifyInstance,
  organization: Organization,
  queryResultsByLocator: Map<string, object[]>,
): void {
  const { state } = organization;

  function buildQueryPage(
    records: object[],
    locator: string,
    offset: number,
  ): object {
    const endOffset = offset + QUERY_PAGE_SIZE;
    const done = endOffset >= records.length;
    if (!done) {
      queryResultsByLocator.set(locator, records);
    }
    return {
      totalSize: records.length,
      done,
      nextRecordsUrl: done
        ? undefined
        : `${API_ROOT}/query/${locator}-${endOffset}`,
      records: records.slice(offset, endOffset),
    };
  }

  function describeObject(objectName: string): object {
    const fields = organization.getVisibleFields(objectName);
    if (!fields) {
      throw createNotFoundError();
    }
    return {
      name: objectName,
      fields: Object.entries(fields).map(
        ([name, { type, length = 0, access }]) => ({
          name,
          type,
          length,
          createable: access !== 'readOnly',
          updateable: !access,
        }),
      ),
    };
  }

  function readResource(path: string): object {
    const url = new URL(path, 'https://salesforce.invalid');
    const [resource = '', name, action] = url.pathname
      .slice(API_ROOT.length + 1)
      .split('/');
    if (resource === 'sobjects' && name && action === 'describe') {
      return describeObject(name);
    }
    if (resource !== 'query' && resource !== 'queryAll') {
      throw createNotFoundError();
    }
    if (!name) {
      return buildQueryPage(
        executeSoql(organization, resource, url.searchParams.get('q') ?? ''),
        `01g${randomBytes(6).toString('hex')}`,
        0,
      );
    }
    const [locator = '', offset] = name.split('-');
    const records = queryResultsByLocator.get(locator);
    if (!records) {
      throw new ApiError(400, 'INVALID_QUERY_LOCATOR', 'invalid query locator');
    }
    return buildQueryPage(records, locator, Number(offset));
  }

  function getWritableRow(id: string): RowValues {
    const row = organization.findRow(id);
    if (!row || state.hiddenRowIds.includes(id)) {
      throw createNotFoundError();
    }
    if (row.IsDeleted) {
      throw new ApiError(404, 'ENTITY_IS_DELETED', 'entity is deleted', []);
    }
    return row;
  }

  http.addHook('preHandler', async request => {
    const accessToken =
      request.headers.authorization?.replace('Bearer ', '') ?? '';
    if (!state.grants.some(grant => grant.accessTokens.includes(accessToken))) {
      throw new ApiError(
        401,
        'INVALID_SESSION_ID',
        'Session expired or invalid',
      );
    }
    if (!state.isApiEnabled) {
      throw new ApiError(
        403,
        'API_DISABLED_FOR_ORG',
        'The REST API is not enabled for this Organization.',
      );
    }
  });

  http.setErrorHandler((error: Error, _request, reply) => {
    const apiError =
      error instanceof ApiError
        ? error
        : new ApiError(400, 'JSON_PARSER_ERROR', error.message);
    return reply.status(apiError.statusCode).send(apiError.getBody());
  });

  http.get(`${API_ROOT}/*`, request => readResource(request.url));

  http.post(`${API_ROOT}/composite`, request => {
    const { compositeRequest } = compositeSchema.parse(request.body);
    if (
      compositeRequest.filter(({ url }) => url.startsWith(`${API_ROOT}/query`))
        .length > MAX_COMPOSITE_QUERY_COUNT
    ) {
      throw new ApiError(
        400,
        'LIMIT_EXCEEDED',
        'Limit number of Query or Collections operations reached.',
      );
    }
    const compositeResponse = compositeRequest.map(({ url, referenceId }) => {
      try {
        return {
          body: readResource(url),
          httpHeaders: {},
          httpStatusCode: 200,
          referenceId,
        };
      } catch (error) {
        if (!(error instanceof ApiError)) {
          throw error;
        }
        return {
          body: error.getBody(),
          httpHeaders: {},
          httpStatusCode: error.statusCode,
          referenceId,
        };
      }
    });
    return { compositeResponse };
  });

  http.post<RowRoute>(
    `${API_ROOT}/sobjects/:objectName`,
    ({ params, body, headers }, reply) => {
      const values = validateWrite(organization, params.objectName, body);
      assertNoDuplicate(organization, values, headers);
      const id = organization.insertRow(params.objectName, values);
      return reply.status(201).send({ id, success: true, errors: [] });
    },
  );

  http.patch<RowRoute>(
    `${API_ROOT}/sobjects/:objectName/:id`,
    ({ params, body, headers }, reply) => {
      const row = getWritableRow(params.id);
      if (
        Date.parse(String(row.LastModifiedDate)) >
        Date.parse(headers['if-unmodified-since'] ?? '')
      ) {
        throw new ApiError(
          412,
          'PRECONDITION_FAILED',
          'The requested resource has been modified',
        );
      }
      const values = validateWrite(organization, params.objectName, body, row);
      assertNoDuplicate(organization, { ...row, ...values }, headers);
      organization.updateRow(params.id, values);
      return reply.status(204).send();
    },
  );

  http.delete<RowRoute>(
    `${API_ROOT}/sobjects/:objectName/:id`,
    ({ params }, reply) => {
      getWritableRow(params.id);
      organization.updateRow(params.id, { IsDeleted: true });
      return reply.status(204).send();
    },
  );
}
