import { runBackgroundTask } from '../../src/usecases/app/runBackgroundTask';
import type { PreviewEnvironment } from './createPreviewEnvironment';

export interface SimulatedCall {
  type: 'OUTGOING' | 'INCOMING' | 'MISSED';
  phone: string;
  durationSec: number;
  /** Whether iOS suspends the app until the call has ended. */
  suspendsApp: boolean;
}

async function simulateAndroidCall(
  { device: { callLog, clock }, advanceClocks, loadApp }: PreviewEnvironment,
  { type, phone, durationSec }: SimulatedCall,
): Promise<void> {
  const startedAt = clock.getNow();
  await advanceClocks(Math.max(1, durationSec) * 1000);
  callLog.addCall({ phone, durationSec, type, startedAt });
  await runBackgroundTask(await loadApp());
}

async function simulateIosCall(
  {
    device: { callObserver, clock, dialer, lifecycle },
    control,
  }: PreviewEnvironment,
  { type, durationSec, suspendsApp }: SimulatedCall,
): Promise<void> {
  const durationMs = Math.max(1, durationSec) * 1000;
  const previousState = lifecycle.getState();
  // The server's clock moves first, so that this request is not part of the measured duration.
  await control.post('/clock', { durationMs });

  await dialer.closeConfirmation(type === 'OUTGOING');
  lifecycle.setState('inactive');
  const call = callObserver.startCall(type === 'OUTGOING' ? 'out' : 'in');
  if (suspendsApp) {
    callObserver.suspendApp();
  }
  if (type !== 'MISSED') {
    call.connect();
  }
  clock.advance(durationMs);
  call.end();
  callObserver.resumeApp();
  lifecycle.setState(previousState);
}

/** Advances the clocks by the call's duration, and reports the call to the app as the device's system does. */
export function simulateCall(
  environment: PreviewEnvironment,
  call: SimulatedCall,
): Promise<void> {
  return environment.device.platform === 'android'
    ? simulateAndroidCall(environment, call)
    : simulateIosCall(environment, call);
}
