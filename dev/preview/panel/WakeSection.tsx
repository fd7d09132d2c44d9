import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelSection } from './controls';

export function WakeSection({
  device: { platform, wakeScheduler },
}: PreviewEnvironment): ReactNode {
  const wakes = Object.entries(useStore(wakeScheduler.store).wakes);
  return (
    <PanelSection title="Scheduled background work">
      {wakes.length === 0 && (
        <p className="hint">
          {platform === 'ios' ? 'iOS schedules none' : 'None'}
        </p>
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
