import type { ReactNode } from 'react';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelSection } from './controls';
import { usePolledValue } from './usePolledValue';

export function InboxSection({
  getControlStatus,
}: PreviewEnvironment): ReactNode {
  const [message] = usePolledValue(getControlStatus)?.messages ?? [];
  return (
    <PanelSection title="Mail inbox">
      <p>
        {message
          ? `${message.subject} (to ${message.to})`
          : 'Sign in with any email address. Its code appears here.'}
      </p>
    </PanelSection>
  );
}
