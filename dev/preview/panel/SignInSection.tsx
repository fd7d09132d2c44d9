import type { ReactNode } from 'react';
import type { ControlStatus } from '../../backend/control.schema';
import { PanelSection } from './controls';

interface SignInSectionProps {
  message: ControlStatus['latestMessage'];
  signedInEmail: string | undefined;
}

export function SignInSection({
  message,
  signedInEmail,
}: SignInSectionProps): ReactNode {
  if (signedInEmail) {
    return (
      <PanelSection title="Sign in" isComplete>
        <p>Signed in as {signedInEmail}.</p>
      </PanelSection>
    );
  }
  return (
    <PanelSection title="Sign in">
      <p className="hint">
        Use any email address in the app. Its code arrives here.
      </p>
      <output aria-label="Mail inbox">
        {message ? (
          <>
            <strong>{message.subject}</strong>
            <span className="hint">To {message.to}</span>
          </>
        ) : (
          <span className="hint">No mail yet</span>
        )}
      </output>
    </PanelSection>
  );
}
