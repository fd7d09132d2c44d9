import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { runBackgroundTask } from '../../../src/usecases/app/runBackgroundTask';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelButton, PanelSection } from './controls';

const EXAMPLE_NUMBERS = {
  'Priya Raman': '(415) 555-0142',
  Shared: '(510) 555-0110',
  Unknown: '(628) 555-0187',
  Hidden: '-1',
};

export function CallSection({
  device: { callLog, clock, dialer },
  loadApp,
  advanceClocks,
}: PreviewEnvironment): ReactNode {
  const { dialString } = useStore(dialer.store);
  const [durationSec, setDurationSec] = useState(120);

  async function finishCall(type: string): Promise<void> {
    const startedAt = clock.getNow();
    await advanceClocks(Math.max(1, durationSec) * 1000);
    callLog.addCall({
      phone: dialString || EXAMPLE_NUMBERS['Priya Raman'],
      durationSec,
      type,
      startedAt,
    });
    await runBackgroundTask(await loadApp());
  }

  return (
    <PanelSection title="Phone call">
      <label>
        Number
        <input
          value={dialString}
          placeholder={EXAMPLE_NUMBERS['Priya Raman']}
          onChange={event =>
            dialer.store.setState({ dialString: event.target.value })
          }
        />
      </label>
      <div className="controls">
        {Object.entries(EXAMPLE_NUMBERS).map(([label, number]) => (
          <PanelButton
            key={label}
            label={label}
            onClick={() => dialer.openDialer(number)}
          />
        ))}
      </div>
      <label>
        Seconds
        <input
          type="number"
          min={0}
          value={durationSec}
          onChange={event =>
            setDurationSec(Math.round(Number(event.target.value)))
          }
        />
      </label>
      <div className="controls">
        <PanelButton
          label="Place call"
          onClick={() => finishCall('OUTGOING')}
        />
        <PanelButton
          label="Receive call"
          onClick={() => finishCall('INCOMING')}
        />
        <PanelButton label="Miss call" onClick={() => finishCall('MISSED')} />
      </div>
    </PanelSection>
  );
}
