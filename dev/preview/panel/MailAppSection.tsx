import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelButton, PanelCheckbox, PanelSection } from './controls';

const MESSAGE_STYLE = { whiteSpace: 'pre-wrap' };

export function MailAppSection({
  device: { mailComposer, platform },
}: PreviewEnvironment): ReactNode {
  const { openMessage, usesAppleMail } = useStore(mailComposer.store);
  return (
    <PanelSection title="Mail app">
      {platform === 'ios' && (
        <PanelCheckbox
          label="Apple Mail, which reports the result"
          isChecked={usesAppleMail}
          onChange={isChecked =>
            mailComposer.store.setState({ usesAppleMail: isChecked })
          }
        />
      )}
      {openMessage ? (
        <>
          <p>To: {openMessage.recipients.join(', ')}</p>
          <strong>{openMessage.subject}</strong>
          <p style={MESSAGE_STYLE}>{openMessage.body}</p>
          <div className="controls">
            <PanelButton
              label="Send email"
              onClick={() => mailComposer.closeMessage('sent')}
            />
            <PanelButton
              label="Discard email"
              onClick={() => mailComposer.closeMessage('cancelled')}
            />
          </div>
        </>
      ) : (
        <p>An email composed in the app opens here.</p>
      )}
    </PanelSection>
  );
}
