import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelButton, PanelSection } from './controls';

export function ShareSheetSection({
  device: { shareSheet },
}: PreviewEnvironment): ReactNode {
  const { text } = useStore(shareSheet.store);
  if (text === null) {
    return null;
  }
  return (
    <PanelSection title="Share sheet">
      <p>{text}</p>
      <PanelButton
        label="Close share sheet"
        onClick={() => shareSheet.store.setState({ text: null })}
      />
    </PanelSection>
  );
}
