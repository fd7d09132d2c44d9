import { createEdit, mergeEdits } from '@afterdial/contracts';
import {
  buildEventFields,
  buildTaskFields,
} from '../../../dev/testing/builders.ts';
import { resolveConflict } from './resolveConflict.ts';

const getTime = hour => `2027-01-14T${hour}:00:00.000Z`;
const task = buildTaskFields({ subject: 'Original' });
const subjectEdit = createEdit(task, { subject: 'From the app' }, getTime(11));

function resolveAtHour(crmHour, edit, crmFields) {
  return resolveConflict(edit, crmFields, new Date(getTime(crmHour)), null);
}

it.each([
  [10, { subject: 'From the app' }],
  [12, {}],
])(
  'sends, for an edit at 11 and a CRM edit of the same field at %i, %j',
  (crmHour, expectedChanges) => {
    const result = resolveAtHour(crmHour, subjectEdit, {
      ...task,
      subject: 'From the CRM',
    });

    expect(result.winningChanges).toEqual(expectedChanges);
  },
);

it('keeps an edit when the CRM later changed another field', () => {
  const result = resolveAtHour(12, subjectEdit, { ...task, priority: 'high' });

  expect(result.winningChanges).toEqual({ subject: 'From the app' });
});

it('reports no loss when both sides made the same change', () => {
  const result = resolveAtHour(12, subjectEdit, {
    ...task,
    subject: 'From the app',
  });

  expect(result.lostFieldNames).toEqual([]);
});

it('judges each field of a merged edit by its own time', () => {
  const mergedEdit = mergeEdits(
    subjectEdit,
    createEdit(task, { status: 'done' }, getTime(13)),
  );

  const result = resolveAtHour(12, mergedEdit, {
    ...task,
    subject: 'From the CRM',
  });

  expect(result.winningChanges).toEqual({ status: 'done' });
});

it("treats an event's start and end as one field", () => {
  const event = buildEventFields({ start: getTime(15), end: getTime(17) });
  const edit = createEdit(event, { end: getTime(16) }, getTime(11));

  const result = resolveAtHour(12, edit, { ...event, start: getTime(16) });

  expect(result.winningChanges).toEqual({});
});
