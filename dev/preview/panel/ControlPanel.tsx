import './panel.css';
import { useCallback, useState, type ReactNode } from 'react';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { AddressBookSection } from './AddressBookSection';
import { BillingSection } from './BillingSection';
import { CallerIdSection } from './CallerIdSection';
import { CallSection } from './CallSection';
import { CameraSection } from './CameraSection';
import { ClockSection } from './ClockSection';
import { ConnectionSection } from './ConnectionSection';
import { CrmRecordsSection } from './CrmRecordsSection';
import { DeviceSection } from './DeviceSection';
import { LocationSection } from './LocationSection';
import { MailAppDialog } from './MailAppDialog';
import { NotificationSection } from './NotificationSection';
import { PermissionSection } from './PermissionSection';
import { PhoneCalendarSection } from './PhoneCalendarSection';
import { ShareSheetDialog } from './ShareSheetDialog';
import { SignInSection } from './SignInSection';
import { SpeechSection } from './SpeechSection';
import { usePolledValue } from './usePolledValue';
import { WakeSection } from './WakeSection';

export function ControlPanel(environment: PreviewEnvironment): ReactNode {
  const { control, getControlStatus, loadApp } = environment;
  const [isOpen, setIsOpen] = useState(false);
  const status = usePolledValue(getControlStatus);
  const account = usePolledValue(
    useCallback(async () => {
      const authState = (await loadApp()).authStore.getState();
      return authState.token ? authState.account : null;
    }, [loadApp]),
  );
  const crmType = account?.connection?.crmType ?? 'sfCloud';

  return (
    <>
      <aside
        className={isOpen ? 'panel open' : 'panel'}
        aria-label="Control panel"
      >
        <h1>Log a call</h1>
        {status === null && (
          <p role="alert">
            The dev server has stopped. Run <code>npm run dev</code> again.
          </p>
        )}
        {status && (
          <div className="panel-sections steps">
            <SignInSection
              message={status.latestMessage}
              signedInEmail={account?.user.authProviderId}
            />
            <ConnectionSection
              control={control}
              connection={account?.connection}
              login={status.onPremisesLogin}
            />
            <CallSection {...environment} />
            <CrmRecordsSection
              key={crmType}
              control={control}
              crmType={crmType}
              tableNames={status.tableNamesByCrmType[crmType]}
            />
          </div>
        )}
        <h1>Simulate the phone</h1>
        <div className="panel-sections">
          <DeviceSection {...environment} />
          <ClockSection {...environment} />
          <NotificationSection {...environment} />
          <CallerIdSection {...environment} />
          <LocationSection {...environment} />
          <BillingSection {...environment} userId={account?.user.id} />
          <SpeechSection {...environment} />
          <CameraSection {...environment} />
          <AddressBookSection {...environment} />
          <PhoneCalendarSection {...environment} />
          <PermissionSection {...environment} />
          <WakeSection {...environment} />
        </div>
        <MailAppDialog {...environment} />
        <ShareSheetDialog {...environment} />
      </aside>
      <button
        className="panel-toggle"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        {isOpen ? 'Back to the app' : 'Controls'}
      </button>
    </>
  );
}
