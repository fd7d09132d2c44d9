import { chunk, isEqual, sum } from 'es-toolkit';
import { z } from 'zod';
import type { CrmChanges, CrmPullPage } from '../CrmConnector.ts';
import type { CrmConnectorContext } from '../CrmProvider.ts';
import type { ParsedRows } from '../parseEachRow.ts';
import { getDeltaStart } from '../pullWindows.ts';
import { contactReadMapping, leadReadMapping } from './contactMappings.ts';
import {
  MAX_IDS_PER_QUERY,
  MAX_PAGE_SIZE,
  type RowPage,
} from './createODataClient.ts';
import type { DynamicsSession } from './DynamicsSession.ts';
import { eventReadMapping } from './eventMappings.ts';
import {
  metadataSchema,
  type Metadata,
  type PulledTableName,
} from './metadata.ts';
import { buildIdCondition, buildQueryPath, formatTimestamp } from './odata.ts';
import {
  buildRecordQuery,
  filterReadableMappings,
  parseRows,
  pendingPageSchema,
  type PendingPage,
} from './readRecords.ts';
import type { ReadMapping } from './RecordMapping.ts';
import { taskReadMapping } from './taskMappings.ts';

const ROWS_PER_REQUEST = 1000;
const QUERIES_PER_PAGE = 5;

const READ_MAPPINGS = [
  contactReadMapping,
  leadReadMapping,
  taskReadMapping,
  eventReadMapping,
];

const cursorSchema = z.object({
  /** When the last complete pull started, on the clock of Dynamics. */
  since: z.string().nullable(),
  /** The pull in progress. */
  progress: z
    .object({
      startedAt: z.string(),
      readableTableNames: metadataSchema.shape.readableTableNames,
      pendingPages: z.array(pendingPageSchema),
    })
    .nullable(),
});
type Cursor = z.infer<typeof cursorSchema>;

interface TablePage extends RowPage {
  tableName: PulledTableName;
}

function planFullPull(
  context: CrmConnectorContext,
  metadata: Metadata,
): PendingPage[] {
  return filterReadableMappings(READ_MAPPINGS, metadata).map(mapping => ({
    tableName: mapping.tableName,
    path: buildQueryPath({
      ...buildRecordQuery(
        mapping,
        context,
        metadata,
        mapping.getScopeConditions(context),
      ),
      includeCount: true,
    }),
  }));
}

function planDeltaPull(
  context: CrmConnectorContext,
  metadata: Metadata,
  since: string,
): PendingPage[] {
  const conditions = [`modifiedon ge ${formatTimestamp(getDeltaStart(since))}`];
  const pendingPages = filterReadableMappings(READ_MAPPINGS, metadata).map(
    mapping => ({
      tableName: mapping.tableName,
      path: buildQueryPath(
        buildRecordQuery(mapping, context, metadata, conditions),
      ),
    }),
  );
  const { readableTableNames } = metadata;
  if (
    readableTableNames.includes('account') &&
    readableTableNames.includes('contact')
  ) {
    pendingPages.push({
      tableName: 'account',
      path: buildQueryPath({ tableName: 'account', columns: [], conditions }),
    });
  }
  return pendingPages;
}

/** A change to an account does not move the `modifiedon` of its contacts, so they are read again. */
function planNextPages(
  context: CrmConnectorContext,
  metadata: Metadata,
  { tableName, rows, nextPath }: TablePage,
): PendingPage[] {
  const accountIds = tableName === 'account' ? rows.map(row => row.id) : [];
  const contactPages = chunk(accountIds, MAX_IDS_PER_QUERY).map(
    (ids): PendingPage => ({
      tableName: 'contact',
      path: buildQueryPath(
        buildRecordQuery(contactReadMapping, context, metadata, [
          buildIdCondition('_parentcustomerid_value', ids),
        ]),
      ),
    }),
  );
  return nextPath
    ? [...contactPages, { tableName, path: nextPath }]
    : contactPages;
}

async function parseChanges(
  session: DynamicsSession,
  pages: TablePage[],
): Promise<CrmChanges> {
  const parseTable = <Fields>(
    mapping: ReadMapping<Fields>,
  ): Promise<ParsedRows<Fields>> =>
    parseRows(
      session,
      mapping,
      pages
        .filter(page => page.tableName === mapping.tableName)
        .flatMap(page => page.rows),
    );
  const contacts = await parseTable(contactReadMapping);
  const leads = await parseTable(leadReadMapping);
  const tasks = await parseTable(taskReadMapping);
  const events = await parseTable(eventReadMapping);
  return {
    contacts: [...contacts.records, ...leads.records],
    tasks: tasks.records,
    events: events.records,
    removals: [contacts, leads, tasks, events].flatMap(table => table.removals),
  };
}

/** Returns undefined when a table has more rows than Dynamics counts. */
function countPeople(pages: TablePage[]): number | undefined {
  const counts = pages
    .filter(({ tableName }) => tableName === 'contact' || tableName === 'lead')
    .map(page => page.totalCount ?? MAX_PAGE_SIZE);
  return counts.every(count => count < MAX_PAGE_SIZE) ? sum(counts) : undefined;
}

export async function pullChanges(
  session: DynamicsSession,
  metadata: Metadata,
  storedCursor: object | null,
): Promise<CrmPullPage> {
  const { client, context } = session;
  const { readableTableNames } = metadata;
  const { since, progress: storedProgress } = cursorSchema.parse(
    storedCursor ?? { since: null, progress: null },
  );
  // Pending queries were built for the user's privileges, so a change of those restarts the pull.
  const progress = isEqual(
    storedProgress?.readableTableNames,
    readableTableNames,
  )
    ? storedProgress
    : null;
  const plannedPages =
    progress?.pendingPages ??
    (since
      ? planDeltaPull(context, metadata, since)
      : planFullPull(context, metadata));

  const pages: TablePage[] = [];
  for (const { tableName, path } of plannedPages.slice(0, QUERIES_PER_PAGE)) {
    pages.push({
      tableName,
      ...(await client.fetchPage(tableName, path, ROWS_PER_REQUEST)),
    });
  }

  const pendingPages = [
    ...pages.flatMap(page => planNextPages(context, metadata, page)),
    ...plannedPages.slice(QUERIES_PER_PAGE),
  ];
  const hasMore = pendingPages.length > 0;
  const startedAt =
    progress?.startedAt ??
    new Date(pages[0]?.crmTime ?? context.getNow()).toISOString();
  const cursor: Cursor = hasMore
    ? { since, progress: { startedAt, readableTableNames, pendingPages } }
    : { since: startedAt, progress: null };
  return {
    ...(await parseChanges(session, pages)),
    cursor,
    hasMore,
    expectedContactCount: since || progress ? undefined : countPeople(pages),
  };
}
