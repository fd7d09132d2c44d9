import { differenceInSeconds } from 'date-fns';
import { unescape } from 'es-toolkit';
import { VISIT_CATEGORY } from '../../../server/src/connectors/dynamics/activityMappings.ts';
import { OVERFLOW_NOTE_SUBJECT } from '../../../server/src/connectors/dynamics/overflowNotes.ts';
import { getText, type LoggedActivity, type RowValues } from '../FakeCrm.ts';
import type { DataverseStore } from './DataverseStore.ts';

export function isVisit(appointment: RowValues): boolean {
  return appointment.category === VISIT_CATEGORY;
}

/** Returns the texts of the attached notes that continue the description of `parentId`. */
export function listOverflowTexts(
  store: DataverseStore,
  parentId: string,
): string[] {
  return store
    .listRows('annotation')
    .filter(
      note =>
        note._objectid_value === parentId &&
        note.subject === OVERFLOW_NOTE_SUBJECT,
    )
    .map(note => String(note.notetext));
}

/** Returns what a browser shows of `html`: a tag that was not escaped disappears. */
function renderHtml(html: string): string {
  return unescape(
    html
      .replaceAll('\n', ' ')
      .replaceAll('<br>', '\n')
      .replace(/<[^>]*>/g, ''),
  );
}

function parseActivity(
  store: DataverseStore,
  kind: LoggedActivity['kind'],
  row: RowValues,
): LoggedActivity {
  const crmId = String(row.activityid);
  const description = getText(row.description) ?? '';
  return {
    crmId,
    kind,
    subject: String(row.subject),
    text: [
      kind === 'email' ? renderHtml(description) : description,
      ...listOverflowTexts(store, crmId),
    ].join('\n\n'),
    durationSec:
      row.actualdurationminutes === null
        ? null
        : differenceInSeconds(String(row.actualend), String(row.actualstart)),
    personCrmId: getText(row._regardingobjectid_value),
  };
}

function parseNote(note: RowValues): LoggedActivity {
  return {
    crmId: String(note.annotationid),
    kind: 'note',
    subject: String(note.subject),
    text: String(note.notetext),
    durationSec: null,
    personCrmId: getText(note._objectid_value),
  };
}

export function listLoggedActivities(store: DataverseStore): LoggedActivity[] {
  const listCompletedRows = (tableName: string): RowValues[] =>
    store.listRows(tableName).filter(row => row.statecode === 1);
  return [
    ...listCompletedRows('phonecall').map(row =>
      parseActivity(store, 'call', row),
    ),
    ...listCompletedRows('email').map(row =>
      parseActivity(store, 'email', row),
    ),
    ...store
      .listRows('annotation')
      .filter(note => note.subject !== OVERFLOW_NOTE_SUBJECT)
      .map(parseNote),
    ...listCompletedRows('appointment')
      .filter(isVisit)
      .map(row => parseActivity(store, 'visit', row)),
  ];
}
