import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  PLATFORM_STORAGE_KEY,
  type PreviewEnvironment,
} from '../createPreviewEnvironment';
import { PanelCheckbox, PanelSection, PanelSelect } from './controls';

function switchPlatform(platform: string): void {
  localStorage.setItem(PLATFORM_STORAGE_KEY, platform);
  location.reload();
}

export function DeviceSection({
  device: { lifecycle, mailComposer, network, platform },
}: PreviewEnvironment): ReactNode {
  const { isOnline } = useStore(network.store);
  const { usesAppleMail } = useStore(mailComposer.store);
  const lifecycleState = useStore(lifecycle.store);
  return (
    <PanelSection title="Device">
      <PanelSelect
        label="Behaves like"
        values={['android', 'ios']}
        selectedValue={platform}
        onChange={switchPlatform}
      />
      <PanelCheckbox
        label="Airplane mode"
        isChecked={!isOnline}
        onChange={isChecked => network.setOnline(!isChecked)}
      />
      <PanelCheckbox
        label="App in background"
        isChecked={lifecycleState === 'background'}
        onChange={isChecked =>
          lifecycle.setState(isChecked ? 'background' : 'active')
        }
      />
      {platform === 'ios' && (
        <PanelCheckbox
          label="Apple Mail, which reports the result"
          isChecked={usesAppleMail}
          onChange={isChecked =>
            mailComposer.store.setState({ usesAppleMail: isChecked })
          }
        />
      )}
    </PanelSection>
  );
}
