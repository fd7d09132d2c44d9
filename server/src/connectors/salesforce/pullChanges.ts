import { subMinutes } from 'date-fns';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { CrmPullPage } from '../CrmConnector.ts';
import type { CrmConnectorContext } from '../CrmProvider.ts';
import { hasErrorCode } from './classifyError.ts';
import { contactReadMapping, leadReadMapping } from './contactMappings.ts';
import { getSubresponseBody } from './createRestClient.ts';
import { eventReadMapping } from './eventMappings.ts';
import { isFieldReadable, type Metadata } from './metadata.ts';
import {
  buildRecordSelect,
  getFullReadConditions,
  parseRows,
} from './readRecords.ts';
import type { ReadMapping } from './RecordMapping.ts';
import type { SalesforceSession } from './SalesforceSession.ts';
import {
  buildQueryPath,
  formatSoqlLiteral,
  queryResultSchema,
} from './soql.ts';
import { taskReadMapping } from './taskMappings.ts';

/** A row can become visible this long after its timestamp. */
const LOOKBACK_MINUTES = 10;

const cursorSchema = z.object({
  /** When the last complete pull started, on Salesforce's clock. */
  since: z.string().nullable(),
  /** The pull in progress and the next page of each unfinished query. */
  progress: z
    .object({ startedAt: z.string(), paths: z.record(z.string(), z.string()) })
    .nullable(),
});
type Cursor = z.infer<typeof cursorSchema>;

/** Returns at most five queries, which is what one composite request allows. */
function buildFirstPagePaths(
  context: CrmConnectorContext,
  metadata: Metadata,
  since: string | null,
): Record<string, string> {
  const paths: Record<string, string> = {};
  const sinceLiteral =
    since && formatSoqlLiteral(subMinutes(since, LOOKBACK_MINUTES));
  for (const mapping of [
    contactReadMapping,
    leadReadMapping,
    taskReadMapping,
    eventReadMapping,
  ]) {
    if (metadata.objects[mapping.objectName]) {
      paths[mapping.objectName] = sinceLiteral
        ? buildQueryPath(
            'queryAll',
            buildRecordSelect(mapping, metadata, [
              ...mapping.getScopeConditions(context),
              `SystemModstamp >= ${sinceLiteral}`,
            ]),
          )
        : buildQueryPath(
            'query',
            buildRecordSelect(
              mapping,
              metadata,
              getFullReadConditions(mapping, context),
            ),
          );
    }
  }
  // A change to an account does not move the timestamps of its contacts.
  if (
    sinceLiteral &&
    isFieldReadable(metadata, 'Contact', 'Account.SystemModstamp')
  ) {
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
  { rest, context }: SalesforceSession,
  metadata: Metadata,
  { since, progress }: Cursor,
): Promise<CrmPullPage> {
  const { subresponses, crmTime } = await rest.getComposite(
    progress?.paths ?? buildFirstPagePaths(context, metadata, since),
  );
  const results = subresponses.map(subresponse => ({
    queryName: subresponse.referenceId,
    ...queryResultSchema.parse(getSubresponseBody(subresponse)),
  }));

  const rows = results.flatMap(result => result.records);
  const parseObject = <Fields>(
    mapping: ReadMapping<Fields>,
  ): ReturnType<typeof parseRows<Fields>> =>
    parseRows(
      mapping,
      rows.filter(row => row.Id.startsWith(mapping.idPrefix)),
      context,
    );
  const contacts = parseObject(contactReadMapping);
  const leads = parseObject(leadReadMapping);
  const tasks = parseObject(taskReadMapping);
  const events = parseObject(eventReadMapping);

  const paths = Object.fromEntries(
    results.flatMap(({ queryName, nextRecordsUrl }) =>
      nextRecordsUrl ? [[queryName, nextRecordsUrl]] : [],
    ),
  );
  const hasMore = Object.keys(paths).length > 0;
  const startedAt = progress?.startedAt ?? crmTime.toISOString();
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
    cursor: (hasMore
      ? { since, progress: { startedAt, paths } }
      : { since: startedAt, progress: null }) satisfies Cursor,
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
    : { since: null, progress: null };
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
