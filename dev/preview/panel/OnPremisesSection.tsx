import type { ReactNode } from 'react';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelButton, PanelSection } from './controls';
import { usePolledValue } from './usePolledValue';

export function OnPremisesSection({
  control,
  getControlStatus,
}: PreviewEnvironment): ReactNode {
  const login = usePolledValue(getControlStatus)?.onPremisesLogin;
  if (!login) {
    return null;
  }
  const usesAdfs = login.clientId !== '';
  const valuesByLabel = {
    'Server address': login.serverUrl,
    Username: `${login.domain}\\${login.username}`,
    Password: login.password,
    ...(usesAdfs && { 'Client ID': login.clientId }),
  };
  return (
    <PanelSection title="On-premises test login">
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <p key={label}>
          {label}: <code>{value}</code>
        </p>
      ))}
      <PanelButton
        label={usesAdfs ? 'Switch to Windows sign-in' : 'Switch to AD FS'}
        onClick={() => control.post('/adfs', { isEnabled: !usesAdfs })}
      />
    </PanelSection>
  );
}
