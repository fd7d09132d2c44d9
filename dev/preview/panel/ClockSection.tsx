import { getFieldNames } from '@afterdial/contracts';
import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CLOCK_SKEWS_MS } from '../createClockSkewStore';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelButton, PanelSection, PanelSelect } from './controls';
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
  clockSkewStore,
}: PreviewEnvironment): ReactNode {
  const { skew } = useStore(clockSkewStore);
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
      <PanelSelect
        label="Device clock"
        values={getFieldNames(CLOCK_SKEWS_MS)}
        selectedValue={skew}
        onChange={newSkew => clockSkewStore.setState({ skew: newSkew })}
      />
    </PanelSection>
  );
}
