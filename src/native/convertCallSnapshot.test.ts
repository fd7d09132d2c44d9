import { convertCallSnapshot } from './convertCallSnapshot';

const START_TIME_MS = Date.parse('2027-01-14T11:00:00.000Z');

const buildEvent = (elapsedSec, overrides = {}) => ({
  callId: 'A',
  isOutgoing: false,
  hasConnected: false,
  hasEnded: false,
  isDelayed: false,
  observedAtMs: START_TIME_MS + elapsedSec * 1000,
  ...overrides,
});
const markDelayed = event => ({ ...event, isDelayed: true });
const convertEvents = (events, activeCallIds = []) =>
  convertCallSnapshot({ events, activeCallIds });

const started = buildEvent(0);
const connected = buildEvent(5, { hasConnected: true });
const held = buildEvent(60, { hasConnected: true });
const ended = buildEvent(245, { hasConnected: true, hasEnded: true });
const unanswered = buildEvent(30, { hasEnded: true });

it('converts a call that the app saw from start to end', () => {
  expect(convertEvents([started, connected, ended])).toEqual([
    {
      id: 'A',
      direction: 'in',
      startedAt: new Date('2027-01-14T11:00:00.000Z'),
      hasEnded: true,
      durationSec: 240,
    },
  ]);
});

it.each([
  ['was put on hold', 240, [started, connected, held, ended]],
  ['was not answered', 0, [started, unanswered]],
  ['ended during suspension', null, [started, connected, markDelayed(ended)]],
  [
    'connected during suspension',
    null,
    [started, markDelayed(connected), ended],
  ],
  [
    'has only a delayed end after its start',
    null,
    [started, markDelayed(unanswered)],
  ],
  ['has no connect event', null, [started, ended]],
  ['was first seen connected', null, [held, ended]],
  ['outlived the process', null, [started, connected]],
  [
    'ended after the clock was set back',
    null,
    [started, connected, { ...ended, observedAtMs: 0 }],
  ],
])(
  'gives a call that %s the durationSec %j',
  (_description, expectedSec, events) => {
    expect(convertEvents(events)[0].durationSec).toBe(expectedSec);
  },
);

it('gives no start time to a call that lay entirely within a suspension', () => {
  const [call] = convertEvents([started, connected, ended].map(markDelayed));

  expect(call.startedAt).toBeNull();
});

it('keeps a waiting call apart from the active one', () => {
  const waitingEvents = [started, unanswered].map(event => ({
    ...event,
    callId: 'B',
  }));

  expect(
    convertEvents([started, connected, ...waitingEvents], ['A']),
  ).toMatchObject([
    { id: 'A', hasEnded: false },
    { id: 'B', hasEnded: true, durationSec: 0 },
  ]);
});
