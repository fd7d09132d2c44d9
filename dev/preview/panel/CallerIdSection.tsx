import { parsePhoneNumbers } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelCheckbox, PanelSection } from './controls';
import { useCallNumber } from './useCallNumber';

/** A code that iOS returns but does not document. */
const RELOAD_ERROR_CODE = '102';

export function CallerIdSection({
  device: { callDirectory, dialer, lifecycle, locale, platform },
}: PreviewEnvironment): ReactNode {
  const phone = useCallNumber(dialer);
  const { errorCode, isEnabled } = useStore(callDirectory.store);
  const [parsedNumber] = parsePhoneNumbers(phone, locale.getRegionCode());
  const label = parsedNumber && callDirectory.findLabel(parsedNumber.e164);

  function changeSystemSetting(isChecked: boolean): void {
    lifecycle.setState('background');
    callDirectory.store.setState({ isEnabled: isChecked });
    lifecycle.setState('active');
  }

  return (
    <PanelSection title="Caller ID">
      <p>
        {phone} rings as: {label ?? 'no name'}
      </p>
      {platform === 'ios' && (
        <PanelCheckbox
          label="On in Call Blocking & Identification"
          isChecked={isEnabled}
          onChange={changeSystemSetting}
        />
      )}
      <PanelCheckbox
        label="Directory updates fail"
        isChecked={errorCode !== null}
        onChange={isChecked =>
          callDirectory.store.setState({
            errorCode: isChecked ? RELOAD_ERROR_CODE : null,
          })
        }
      />
    </PanelSection>
  );
}
