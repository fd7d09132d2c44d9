import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelButton, PanelSection } from './controls';

export function ShareSheetDialog({
  device: { shareSheet },
}: PreviewEnvironment): ReactNode {
  const { text } = useStore(shareSheet.store);
  if (text === null) {
    return null;
  }
  return (
    <dialog open>
      <PanelSection title="Share sheet">
        <p>{text}</p>
        <PanelButton
          label="Close share sheet"
          onClick={() => shareSheet.store.setState({ text: null })}
        />
      </PanelSection>
    </dialog>
  );
}
