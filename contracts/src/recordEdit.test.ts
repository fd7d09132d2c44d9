import { createEdit, mergeEdits, subtractEdit } from './recordEdit.ts';

const firstEdit = createEdit(
  { subject: 'A', status: 'open' },
  { subject: 'B', status: 'done' },
  '2027-01-14T10:00:00.000Z',
);
const secondEdit = createEdit(
  { subject: 'B', status: 'done' },
  { subject: 'C' },
  '2027-01-14T11:00:00.000Z',
);

it('creates no edit when no value differs', () => {
  expect(
    createEdit(
      { emails: ['a@example.com'] },
      { emails: ['a@example.com'] },
      '2027-01-14T10:00:00.000Z',
    ),
  ).toBeNull();
});

it('merges two edits into one from the first previous value to the last new one', () => {
  expect(mergeEdits(firstEdit, secondEdit)).toMatchObject({
    changes: { subject: 'C', status: 'done' },
    previous: { subject: 'A', status: 'open' },
  });
});

it('leaves nothing when the sent edit is the current one', () => {
  expect(subtractEdit(firstEdit, firstEdit)).toBeNull();
});

it('bases a change made during a send on the value that was sent', () => {
  expect(subtractEdit(mergeEdits(firstEdit, secondEdit), firstEdit)).toEqual(
    secondEdit,
  );
});
