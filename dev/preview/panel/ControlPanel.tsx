import { useState, type ReactNode } from 'react';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { BackgroundWorkSection } from './BackgroundWorkSection';
import { AddressBookSection } from './AddressBookSection';
import { BillingSection } from './BillingSection';
import { CallSection } from './CallSection';
import { CameraSection } from './CameraSection';
import { ClockSection } from './ClockSection';
import { CrmSection } from './CrmSection';
import { DeviceSection } from './DeviceSection';
import { InboxSection } from './InboxSection';
import { MailAppSection } from './MailAppSection';
import { LocationSection } from './LocationSection';
import { NotificationSection } from './NotificationSection';
import { OnPremisesSection } from './OnPremisesSection';
import { PermissionSection } from './PermissionSection';
import { PhoneCalendarSection } from './PhoneCalendarSection';
import { ShareSheetSection } from './ShareSheetSection';
import { SpeechSection } from './SpeechSection';

export function ControlPanel(environment: PreviewEnvironment): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <aside
        className={isOpen ? 'panel open' : 'panel'}
        aria-label="Control panel"
      >
        <div className="panel-sections">
          <InboxSection {...environment} />
          <OnPremisesSection {...environment} />
          <ShareSheetSection {...environment} />
          <CallSection {...environment} />
          <NotificationSection {...environment} />
          <MailAppSection {...environment} />
          <CrmSection {...environment} />
          <CameraSection {...environment} />
          <AddressBookSection {...environment} />
          <DeviceSection {...environment} />
          <SpeechSection {...environment} />
          <LocationSection {...environment} />
          <ClockSection {...environment} />
          <BillingSection {...environment} />
          <PermissionSection {...environment} />
          <PhoneCalendarSection {...environment} />
          <BackgroundWorkSection {...environment} />
        </div>
      </aside>
      <button className="panel-toggle" onClick={() => setIsOpen(!isOpen)}>
        Controls
      </button>
    </>
  );
}
