import { useCallback, type ReactNode } from 'react';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelButton, PanelSection } from './controls';
import { usePolledValue } from './usePolledValue';

const STEPS_MINUTES = {
  '+1 min': 1,
  '+10 min': 10,
  '+1 hour': 60,
  '+1 day': 24 * 60,
};

export function ClockSection({
  device: { clock },
  advanceClocks,
}: PreviewEnvironment): ReactNode {
  const timeText = usePolledValue(
    useCallback(async () => clock.getNow().toLocaleString(), [clock]),
  );
  return (
    <PanelSection title="Clock">
      <p>{timeText}</p>
      <div className="controls">
        {Object.entries(STEPS_MINUTES).map(([label, minutes]) => (
          <PanelButton
            key={label}
            label={label}
            onClick={() => advanceClocks(minutes * 60_000)}
          />
        ))}
      </div>
    </PanelSection>
  );
}
