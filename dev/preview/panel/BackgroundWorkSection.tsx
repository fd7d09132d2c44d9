import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createHeadlessTask } from '../../../src/usecases/app/createHeadlessTask';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelSection } from './controls';

const WAKE_CHECK_INTERVAL_MS = 250;

/** Lists the scheduled wakes, and runs the headless task when one is due. */
export function BackgroundWorkSection({
  device: { platform, reportError, wakeScheduler },
  loadApp,
}: PreviewEnvironment): ReactNode {
  const wakes = Object.entries(useStore(wakeScheduler.store).wakes);
  useEffect(() => {
    const task = createHeadlessTask(loadApp, reportError);
    const timer = setInterval(() => {
      wakeScheduler.runDueWakes(task).catch(reportError);
    }, WAKE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [loadApp, reportError, wakeScheduler]);

  return (
    <PanelSection title="Scheduled wakes">
      {wakes.length === 0 && (
        <p>{platform === 'ios' ? 'iOS schedules none.' : 'None.'}</p>
      )}
      {wakes.map(([name, { dueAtMs, requiresNetwork }]) => (
        <p key={name}>
          {name} at {new Date(dueAtMs).toLocaleTimeString()}
          {requiresNetwork && ', once online'}
        </p>
      ))}
    </PanelSection>
  );
}
