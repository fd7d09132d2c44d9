import { createFakeClock } from '../../dev/device/createFakeClock';
import { HOUR_MS } from '../../dev/testing/builders';
import { createNativeGeolocation } from './createNativeGeolocation';

const NOW_MS = Date.parse('2027-01-14T19:00:00.000Z');

function createTestReader(platform) {
  const clock = createFakeClock(() => NOW_MS);
  const watchers = new Set();
  const library = {
    setRNConfiguration() {},
    watchPosition(onPosition) {
      watchers.add(onPosition);
      return onPosition;
    },
    clearWatch: onPosition => watchers.delete(onPosition),
  };
  function emitPosition(latitude, ageMs = 0) {
    const coords = { latitude, longitude: -122.4, accuracy: 12 };
    watchers.forEach(onPosition =>
      onPosition({ coords, timestamp: NOW_MS - ageMs }),
    );
  }
  return {
    ...createNativeGeolocation(library, clock, platform),
    clock,
    watchers,
    emitPosition,
  };
}

it('stops GPS after the first fix', async () => {
  const { getCurrentFix, emitPosition, watchers } = createTestReader('android');
  const fix = getCurrentFix();

  emitPosition(37.1);

  expect(await fix).toEqual({ lat: 37.1, lng: -122.4, accuracyM: 12 });
  expect(watchers.size).toBe(0);
});

it('stops GPS after 15 seconds without a fix', async () => {
  const { getCurrentFix, clock, watchers } = createTestReader('android');
  const fix = getCurrentFix();

  clock.advance(15_000);

  expect(await fix).toBeNull();
  expect(watchers.size).toBe(0);
});

it('shares one watch between concurrent requests', () => {
  const { getCurrentFix } = createTestReader('android');

  expect(getCurrentFix()).toBe(getCurrentFix());
});

it('reads a new fix for a later request', async () => {
  const { getCurrentFix, emitPosition } = createTestReader('android');
  const firstFix = getCurrentFix();
  emitPosition(37.1);
  await firstFix;

  const secondFix = getCurrentFix();
  emitPosition(37.2);

  expect(await secondFix).toMatchObject({ lat: 37.2 });
});

it('skips the cached position that iOS reports first', async () => {
  const { getCurrentFix, emitPosition } = createTestReader('ios');
  const fix = getCurrentFix();

  emitPosition(37.1, HOUR_MS);
  emitPosition(37.2);

  expect(await fix).toMatchObject({ lat: 37.2 });
});
