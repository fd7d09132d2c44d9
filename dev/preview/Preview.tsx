import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { App } from '../../App';
import { createFakeComponents } from '../device/createFakeComponents';
import type { PreviewEnvironment } from './createPreviewEnvironment';
import { ControlPanel } from './panel/ControlPanel';

export function Preview(environment: PreviewEnvironment): ReactNode {
  const { device, loadApp } = environment;
  const [components] = useState(() => createFakeComponents(device));
  const lifecycleState = useStore(device.lifecycle.store);
  return (
    <>
      <div
        className="phone"
        data-testid="phone"
        inert={lifecycleState !== 'active'}
      >
        <App loadApp={loadApp} components={components} />
      </div>
      <ControlPanel {...environment} />
    </>
  );
}
