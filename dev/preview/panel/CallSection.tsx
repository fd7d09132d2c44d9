import { secondsInDay } from 'date-fns/constants';
import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { simulateCall, type SimulatedCall } from '../simulateCall';
import { PanelButton, PanelCheckbox, PanelSection } from './controls';
import { DEFAULT_CALL_NUMBER, useCallNumber } from './useCallNumber';

const EXAMPLE_NUMBERS = {
  'Priya Raman': DEFAULT_CALL_NUMBER,
  Shared: '(510) 555-0110',
  Unknown: '(628) 555-0187',
  // Android's call log has this value for a withheld number.
  Hidden: '-1',
};

export function CallSection(environment: PreviewEnvironment): ReactNode {
  const { dialer, platform } = environment.device;
  const { dialString } = useStore(dialer.store);
  const phone = useCallNumber(dialer);
  const [durationText, setDurationText] = useState('120');
  const [suspendsApp, setSuspendsApp] = useState(false);
  const durationSec = clamp(Math.round(Number(durationText)), 0, secondsInDay);

  function makeCall(type: SimulatedCall['type']): Promise<void> {
    return simulateCall(environment, { type, phone, durationSec, suspendsApp });
  }

  function cancelDial(): Promise<void> {
    dialer.store.setState({ dialString: '' });
    return dialer.closeConfirmation(false);
  }

  return (
    <PanelSection title="Make a call">
      <p className="hint">
        {platform === 'ios'
          ? 'iOS hides the number from apps. Tap Call on a contact first, then place the call here.'
          : 'Allow call log access in the app first. The clock skips to the end of the call.'}
      </p>
      <label className="field">
        Number
        <input
          value={dialString}
          placeholder={DEFAULT_CALL_NUMBER}
          onChange={event =>
            dialer.store.setState({ dialString: event.target.value })
          }
        />
      </label>
      <div className="controls presets">
        {Object.entries(EXAMPLE_NUMBERS).map(([label, number]) => (
          <PanelButton
            key={label}
            label={label}
            onClick={() => dialer.store.setState({ dialString: number })}
          />
        ))}
      </div>
      <label className="field">
        Seconds
        <input
          type="number"
          min={0}
          max={secondsInDay}
          value={durationText}
          onChange={event => setDurationText(event.target.value)}
          onBlur={() => setDurationText(String(durationSec))}
        />
      </label>
      {platform === 'ios' && (
        <PanelCheckbox
          label="App is suspended during the call"
          isChecked={suspendsApp}
          onChange={setSuspendsApp}
        />
      )}
      <div className="controls">
        <PanelButton
          label="Place call"
          isPrimary
          onClick={() => makeCall('OUTGOING')}
        />
        <PanelButton
          label="Receive call"
          onClick={() => makeCall('INCOMING')}
        />
        <PanelButton label="Miss call" onClick={() => makeCall('MISSED')} />
        {platform === 'ios' && (
          <PanelButton label="Cancel dial" onClick={cancelDial} />
        )}
      </div>
    </PanelSection>
  );
}
