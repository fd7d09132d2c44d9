import {
  CRM_NAMES,
  type Account,
  type OnPremisesLogin,
} from '@afterdial/contracts';
import type { AxiosInstance } from 'axios';
import { Fragment, type ReactNode } from 'react';
import { PanelButton, PanelSection } from './controls';

interface ConnectionSectionProps {
  control: AxiosInstance;
  connection: Account['connection'] | undefined;
  login: OnPremisesLogin;
}

export function ConnectionSection({
  control,
  connection,
  login,
}: ConnectionSectionProps): ReactNode {
  const isConnected = connection?.status === 'connected';
  const usesAdfs = login.clientId !== '';
  const loginValuesByLabel = {
    Server: login.serverUrl,
    Domain: login.domain,
    Username: login.username,
    Password: login.password,
    ...(usesAdfs && { 'Client ID': login.clientId }),
  };
  return (
    <PanelSection title="Connect a CRM" isComplete={isConnected}>
      {isConnected ? (
        <div className="controls">
          <p>{CRM_NAMES[connection.crmType]} is connected.</p>
          <PanelButton
            label="Revoke access"
            onClick={() =>
              control.post(`/crms/${connection.crmType}/revoke`, {})
            }
          />
        </div>
      ) : (
        <p className="hint">
          All three are local fakes. Choose one in the app and press Allow in
          the pop-up.
        </p>
      )}
      <details>
        <summary>On-premises test login</summary>
        <dl>
          {Object.entries(loginValuesByLabel).map(([label, value]) => (
            <Fragment key={label}>
              <dt className="hint">{label}</dt>
              <dd>{value}</dd>
            </Fragment>
          ))}
        </dl>
        <PanelButton
          label={usesAdfs ? 'Switch to Windows sign-in' : 'Switch to AD FS'}
          onClick={() => control.post('/adfs', { isEnabled: !usesAdfs })}
        />
      </details>
    </PanelSection>
  );
}
