import { buildCallFields } from '../../../dev/testing/builders';
import { createActivityChangesSchema } from './activityForm.schema';
import { buildDurationInput } from './duration.schema';

const NOW = new Date('2026-03-02T12:00:00.000Z');
const FUTURE_START = '2026-03-02T12:01:00.000Z';

function parseForm(initialStart, editedValues) {
  const call = buildCallFields({
    contactId: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
    startedAt: initialStart,
  });
  return createActivityChangesSchema(call, () => NOW).safeParse({
    ...call,
    durationSec: buildDurationInput(call.durationSec),
    body: '',
    ...editedValues,
  });
}

it('rejects a start that is moved into the future', () => {
  const { error } = parseForm(NOW.toISOString(), { startedAt: FUTURE_START });

  expect(error.issues).toMatchObject([
    { path: ['startedAt'], message: 'Choose a time in the past.' },
  ]);
});

it('accepts a note on a call whose unchanged start is ahead of the clock', () => {
  const { data } = parseForm(FUTURE_START, { body: ' Budget approved ' });

  expect(data).toEqual({ body: 'Budget approved' });
});
