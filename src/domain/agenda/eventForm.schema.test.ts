import { buildEventFields } from '../../../dev/testing/builders';
import { buildEventValues, createEventFormSchema } from './eventForm.schema';
import { setAllDay } from './eventPeriod';

function parseEdit(storedEvent, changes) {
  return createEventFormSchema('sfCloud', storedEvent).safeParse({
    ...buildEventValues(storedEvent),
    ...changes,
  });
}

function buildPeriod(isAllDay, start, end) {
  return { isAllDay, start: new Date(start), end: new Date(end) };
}

it.each([
  ['title', 'Enter a title.', '   '],
  ['title', 'Use at most 200 characters.', 'x'.repeat(201)],
  ['location', 'Use at most 200 characters.', 'x'.repeat(201)],
  [
    'period',
    'The end can’t be before the start.',
    buildPeriod(false, '2027-01-14T10:00', '2027-01-14T09:00'),
  ],
  [
    'period',
    'An event in Salesforce can last at most 14 days.',
    buildPeriod(true, '2027-01-14T09:00', '2027-02-14T10:00'),
  ],
])('refuses %s with "%s"', (name, message, value) => {
  expect(
    parseEdit(buildEventFields(), { [name]: value }).error.issues,
  ).toMatchObject([{ path: [name], message }]);
});

it('accepts unchanged values that exceed the limits', () => {
  const storedEvent = buildEventFields({
    title: 'x'.repeat(255),
    start: '2027-01-14T17:00:30.000Z',
    end: '2027-03-14T17:00:30.000Z',
  });

  expect(parseEdit(storedEvent, { location: ' Dock 4 ' }).data).toEqual({
    ...storedEvent,
    location: 'Dock 4',
  });
});

it('joins the lines of a pasted title', () => {
  expect(
    parseEdit(buildEventFields(), { title: 'Plant tour \r\nDock 4\n' }).data
      .title,
  ).toBe('Plant tour Dock 4');
});

it('stores a blank location as null', () => {
  expect(
    parseEdit(buildEventFields({ location: 'Dock 4' }), { location: ' ' }).data
      .location,
  ).toBeNull();
});

it('stores the local dates of an evening event that becomes all-day', () => {
  const period = buildPeriod(true, '2027-01-14T21:00', '2027-01-14T22:00');

  expect(parseEdit(buildEventFields(), { period }).data).toMatchObject({
    start: '2027-01-14',
    end: '2027-01-14',
  });
});

it('keeps an event that ends at midnight on one day when it becomes all-day', () => {
  const period = setAllDay(
    buildPeriod(false, '2027-01-14T23:00', '2027-01-15T00:00'),
    true,
  );

  expect(parseEdit(buildEventFields(), { period }).data).toMatchObject({
    start: '2027-01-14',
    end: '2027-01-14',
  });
});

it('drops seconds without moving a time in the repeated hour', () => {
  const period = buildPeriod(
    false,
    '2027-11-07T01:15:42-08:00',
    '2027-11-07T01:45:42-08:00',
  );

  expect(parseEdit(buildEventFields(), { period }).data).toMatchObject({
    start: '2027-11-07T09:15:00.000Z',
    end: '2027-11-07T09:45:00.000Z',
  });
});
