import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { EXAMPLE_FIXES } from '../../device/createFakeGeolocation';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelButton, PanelCheckbox, PanelSection } from './controls';
import { usePolledValue } from './usePolledValue';

export function LocationSection({
  device: { geolocation, locationTracker },
}: PreviewEnvironment): ReactNode {
  const { fix, hasMapsApiKey } = useStore(geolocation.store);
  const isTracking = usePolledValue(
    useCallback(async () => locationTracker.isTracking(), [locationTracker]),
  );
  return (
    <PanelSection title="Location">
      <p>
        {fix ? `${fix.lat}, ${fix.lng} ± ${fix.accuracyM} m` : 'Unknown'}.
        Background GPS is {isTracking ? 'on' : 'off'}.
      </p>
      <div className="controls presets">
        {Object.entries(EXAMPLE_FIXES).map(([label, exampleFix]) => (
          <PanelButton
            key={label}
            label={label}
            onClick={() => geolocation.setFix(exampleFix)}
          />
        ))}
      </div>
      <PanelCheckbox
        label="Built with a Maps key"
        isChecked={hasMapsApiKey}
        onChange={isChecked => {
          geolocation.store.setState({ hasMapsApiKey: isChecked });
          location.reload();
        }}
      />
    </PanelSection>
  );
}
