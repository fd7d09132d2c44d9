import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelButton, PanelSection } from './controls';

export function MailAppDialog({
  device: { mailComposer },
}: PreviewEnvironment): ReactNode {
  const { openMessage } = useStore(mailComposer.store);
  if (!openMessage) {
    return null;
  }
  return (
    <dialog open>
      <PanelSection title="Mail app">
        <p className="hint">To {openMessage.recipients.join(', ')}</p>
        <strong>{openMessage.subject}</strong>
        <p>{openMessage.body}</p>
        <div className="controls">
          <PanelButton
            label="Send email"
            isPrimary
            onClick={() => mailComposer.closeMessage('sent')}
          />
          <PanelButton
            label="Discard email"
            onClick={() => mailComposer.closeMessage('cancelled')}
          />
        </div>
      </PanelSection>
    </dialog>
  );
}
