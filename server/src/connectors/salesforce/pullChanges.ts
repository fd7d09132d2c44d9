import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { CrmPullPage } from '../CrmConnector.ts';
import type { CrmConnectorContext } from '../CrmProvider.ts';
import { getDeltaStart } from '../pullWindows.ts';
import { hasErrorCode } from './classifySalesforceError.ts';
import { contactReadMapping, leadReadMapping } from './contactMappings.ts';
import { getSubresponseBody } from './createRestClient.ts';
import { eventReadMapping } from './eventMappings.ts';
import { isFieldReadable, type Metadata } from './metadata.ts';
import {
  buildRecordSelect,
  filterReadableMappings,
  getFullReadConditions,
  parseRows,
} from './readRecords.ts';
import type { SalesforceSession } from './SalesforceSession.ts';
import {
  buildQueryPath,
  formatSoqlLiteral,
  queryResultSchema,
} from './soql.ts';
import { taskReadMapping } from './taskMappings.ts';

const READ_MAPPINGS = [
  contactReadMapping,
  leadReadMapping,
  taskReadMapping,
  eventReadMapping,
];

const textsByNameSchema = z.record(z.string(), z.string());
const cursorSchema = z.object({
  /** When the last complete pull started, on Salesforce's clock. */
  since: z.string().nullable(),
  /** What that pull selected from each object. */
  selects: textsByNameSchema,
  /** The pull in progress and the next page of each unfinished query. */
  progress: z
    .object({
      startedAt: z.string(),
      selects: textsByNameSchema,
      paths: textsByNameSchema,
    })
    .nullable(),
});
type Cursor = z.infer<typeof cursorSchema>;

function buildSelects(metadata: Metadata): Cursor['selects'] {
  return Object.fromEntries(
    filterReadableMappings(READ_MAPPINGS, metadata).map(mapping => [
      mapping.objectName,
      buildRecordSelect(mapping, metadata, []),
    ]),
  );
}

/** Returns at most five queries, which is what one composite request allows. */
function buildFirstPagePaths(
  context: CrmConnectorContext,
  metadata: Metadata,
  { since, selects }: Cursor,
): Record<string, string> {
  const paths: Record<string, string> = {};
  if (since === null) {
    for (const mapping of filterReadableMappings(READ_MAPPINGS, metadata)) {
      const conditions = getFullReadConditions(mapping, context);
      paths[mapping.objectName] = buildQueryPath(
        'query',
        buildRecordSelect(mapping, metadata, conditions),
      );
    }
    return paths;
  }

  const sinceLiteral = formatSoqlLiteral(getDeltaStart(since));
  const currentSelects = buildSelects(metadata);
  for (const mapping of filterReadableMappings(READ_MAPPINGS, metadata)) {
    const { objectName } = mapping;
    const conditions = mapping.getScopeConditions(context);
    // Showing or hiding a field moves no timestamp, so then every row is read again.
    if (currentSelects[objectName] === selects[objectName]) {
      conditions.push(`SystemModstamp >= ${sinceLiteral}`);
    }
    paths[objectName] = buildQueryPath(
      'queryAll',
      buildRecordSelect(mapping, metadata, conditions),
    );
  }
  // A change to an account does not move the timestamps of its contacts.
  if (isFieldReadable(metadata, 'Contact', 'Account.SystemModstamp')) {
    paths.ContactByAccount = buildQueryPath(
      'query',
      buildRecordSelect(contactReadMapping, metadata, [
        `Account.SystemModstamp >= ${sinceLiteral}`,
        `SystemModstamp < ${sinceLiteral}`,
      ]),
    );
  }
  return paths;
}

async function fetchPage(
  { client, context }: SalesforceSession,
  metadata: Metadata,
  cursor: Cursor,
): Promise<CrmPullPage> {
  const { since, progress } = cursor;
  const { subresponses, crmTime } = await client.fetchComposite(
    progress?.paths ?? buildFirstPagePaths(context, metadata, cursor),
  );
  const results = subresponses.map(subresponse => ({
    queryName: subresponse.referenceId,
    ...queryResultSchema.parse(getSubresponseBody(subresponse)),
  }));

  const rows = results.flatMap(result => result.records);
  const contacts = await parseRows(context, contactReadMapping, rows);
  const leads = await parseRows(context, leadReadMapping, rows);
  const tasks = await parseRows(context, taskReadMapping, rows);
  const events = await parseRows(context, eventReadMapping, rows);

  const paths = Object.fromEntries(
    results.flatMap(({ queryName, nextRecordsUrl }) =>
      nextRecordsUrl ? [[queryName, nextRecordsUrl]] : [],
    ),
  );
  const hasMore = Object.keys(paths).length > 0;
  const startedAt = progress?.startedAt ?? crmTime.toISOString();
  const selects = progress?.selects ?? buildSelects(metadata);
  const nextCursor: Cursor = hasMore
    ? { ...cursor, progress: { startedAt, selects, paths } }
    : { since: startedAt, selects, progress: null };
  const personResults = results.filter(
    ({ queryName }) => queryName === 'Contact' || queryName === 'Lead',
  );
  return {
    contacts: [...contacts.records, ...leads.records],
    tasks: tasks.records,
    events: events.records,
    removals: [contacts, leads, tasks, events].flatMap(
      ({ removals }) => removals,
    ),
    cursor: nextCursor,
    hasMore,
    expectedContactCount:
      since || progress
        ? undefined
        : sumBy(personResults, result => result.totalSize),
  };
}

export async function pullChanges(
  session: SalesforceSession,
  storedCursor: object | null,
): Promise<CrmPullPage> {
  const cursor = storedCursor
    ? cursorSchema.parse(storedCursor)
    : { since: null, selects: {}, progress: null };
  await session.reloadExpiredMetadata();
  try {
    return await session.runWithMetadata(metadata =>
      fetchPage(session, metadata, cursor),
    );
  } catch (error) {
    if (!hasErrorCode(error, ['INVALID_QUERY_LOCATOR'])) {
      throw error;
    }
    return session.runWithMetadata(metadata =>
      fetchPage(session, metadata, { ...cursor, progress: null }),
    );
  }
}
