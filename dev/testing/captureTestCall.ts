import { listPendingCalls } from '../../src/repositories/activityRepository';
import type { LocalActivity } from '../../src/types/LocalActivity';
import { captureCalls } from '../../src/usecases/calls/captureCalls';
import type { FakeCall } from '../device/createFakeCallLog';
import type { TestApp } from './createTestApp';

/** Makes a call on Android, advances the clock by its duration, and returns the newest pending call. */
export async function captureTestCall(
  testApp: TestApp,
  { durationSec = 120, ...call }: FakeCall,
): Promise<LocalActivity | undefined> {
  testApp.callLog.addCall({ ...call, durationSec });
  testApp.clock.advance(durationSec * 1000);
  await captureCalls(testApp.dependencies);
  return (await listPendingCalls(testApp.database)).at(-1);
}
