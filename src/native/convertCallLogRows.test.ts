import { convertCallLogRows } from './convertCallLogRows';

/** Converts a row with every column of react-native-call-log. The cached columns of a new row are null. */
function convertRow(overrides) {
  const row = {
    id: '71',
    phoneNumber: '+12025550142',
    formattedNumber: null,
    cachedMatchedNumber: null,
    cachedNumberType: 0,
    cachedNumberLabel: null,
    name: null,
    duration: 95,
    timestamp: '1799953200000',
    dateTime: '14 janv. 2027 11:00:00',
    type: 'OUTGOING',
    rawType: 2,
    phoneAccountId: '1',
    simDisplayName: null,
  };
  return convertCallLogRows([{ ...row, ...overrides }])[0];
}

it('converts a row whose cached columns are null', () => {
  expect(convertRow({})).toEqual({
    rawNumber: '+12025550142',
    startedAt: new Date('2027-01-14T19:00:00.000Z'),
    durationSec: 95,
    direction: 'out',
  });
});

it.each([
  ['INCOMING', 'in'],
  ['MISSED', 'in'],
  ['REJECTED', 'in'],
  ['WIFI_INCOMING', 'in'],
  ['WIFI_OUTGOING', 'out'],
  ['UNKNOWN', null],
])('gives type %s the direction %j', (type, expected) => {
  expect(convertRow({ type }).direction).toBe(expected);
});

it.each(['VOICEMAIL', 'BLOCKED', 'ANSWERED_EXTERNALLY'])(
  'omits type %s',
  type => {
    expect(convertRow({ type })).toBeUndefined();
  },
);

it.each([null, '', '-1', '-2', '-3'])(
  'treats phoneNumber %j as hidden',
  phoneNumber => {
    expect(convertRow({ phoneNumber }).rawNumber).toBeNull();
  },
);

it('does not count the ringing time of a missed call', () => {
  expect(convertRow({ type: 'MISSED', duration: 25 }).durationSec).toBe(0);
});
