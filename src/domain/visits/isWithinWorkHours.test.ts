import { isWithinWorkHours } from './isWithinWorkHours';

it.each([
  ['07:59', '08:00', '18:00', false],
  ['08:00', '08:00', '18:00', true],
  ['18:00', '08:00', '18:00', false],
  ['23:30', '22:00', '06:00', true],
  ['00:00', '22:00', '06:00', true],
  ['06:00', '22:00', '06:00', false],
  ['12:00', '22:00', '06:00', false],
  ['00:00', '16:00', '00:00', false],
])('%s within %s to %s is %s', (timeOfDay, start, end, expected) => {
  expect(
    isWithinWorkHours(new Date(`2027-01-14T${timeOfDay}`), { start, end }),
  ).toBe(expected);
});
