import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelButton, PanelSection } from './controls';

export function NotificationSection({
  device: { lifecycle, notifications },
}: PreviewEnvironment): ReactNode {
  const { shown } = useStore(notifications.store);
  return (
    <PanelSection title="Notifications">
      {shown.length === 0 && <p className="hint">None</p>}
      {shown.map(notification => (
        <PanelButton
          key={notification.id}
          label={`${notification.title} — ${notification.body}`}
          onClick={() => {
            lifecycle.setState('active');
            notifications.pressNotification(notification);
          }}
        />
      ))}
    </PanelSection>
  );
}
