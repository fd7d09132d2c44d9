import { durationSchema } from './duration.schema';

it.each([
  ['4', '12', 252],
  [' 4 ', '', 240],
  ['', '90', 90],
  ['0', '', 0],
  ['', '', null],
])('reads %j min %j s as %j', (minutes, seconds, expectedDurationSec) => {
  expect(durationSchema.parse({ minutes, seconds })).toBe(expectedDurationSec);
});

it.each(['2.5', '-1', '1e3', 'ten', '123456'])('refuses %j min', minutes => {
  const { error } = durationSchema.safeParse({ minutes, seconds: '' });

  expect(error.issues).toMatchObject([
    { message: 'Enter whole minutes and seconds, like 4 min 30 s.' },
  ]);
});
