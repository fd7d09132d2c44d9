import { getFieldNames } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SAMPLE_CARDS } from '../../device/sampleCards';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelSection, PanelSelect } from './controls';

export function CameraSection({
  device: { camera },
}: PreviewEnvironment): ReactNode {
  const state = useStore(camera.store);
  return (
    <PanelSection title="Camera">
      <p className="hint">The app’s card scanner sees this card.</p>
      <PanelSelect
        label="Business card"
        values={getFieldNames(SAMPLE_CARDS)}
        selectedValue={state.cardName}
        onChange={cardName => camera.store.setState({ cardName })}
      />
      <p>
        Card photos on the phone:{' '}
        {Object.keys(state.photoUrisByImagePath).length}
      </p>
    </PanelSection>
  );
}
