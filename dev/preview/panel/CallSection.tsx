import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { simulateCall, type SimulatedCall } from '../simulateCall';
import { CallerIdSection } from './CallerIdSection';
import { PanelButton, PanelCheckbox, PanelSection } from './controls';

const EXAMPLE_NUMBERS = {
  'Priya Raman': '(415) 555-0142',
  Shared: '(510) 555-0110',
  Unknown: '(628) 555-0187',
  Hidden: '-1',
};

export function CallSection(environment: PreviewEnvironment): ReactNode {
  const { dialer, platform } = environment.device;
  const { dialString } = useStore(dialer.store);
  const [durationSec, setDurationSec] = useState(120);
  const [suspendsApp, setSuspendsApp] = useState(false);
  const phone = dialString || EXAMPLE_NUMBERS['Priya Raman'];

  function finishCall(type: SimulatedCall['type']): Promise<void> {
    return simulateCall(environment, { type, phone, durationSec, suspendsApp });
  }

  function cancelDial(): Promise<void> {
    dialer.store.setState({ dialString: '' });
    return dialer.closeConfirmation(false);
  }

  return (
    <>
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
              onClick={() => dialer.store.setState({ dialString: number })}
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
        {platform === 'ios' && (
          <>
            <p>
              iOS hides the number. Tap Call on a contact first, then place the
              call here.
            </p>
            <PanelCheckbox
              label="App is suspended during the call"
              isChecked={suspendsApp}
              onChange={setSuspendsApp}
            />
            <div className="controls">
              <PanelButton label="Cancel dial" onClick={cancelDial} />
            </div>
          </>
        )}
      </PanelSection>
      <CallerIdSection device={environment.device} phone={phone} />
    </>
  );
}
