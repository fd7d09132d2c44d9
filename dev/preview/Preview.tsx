import { useState, type ReactNode } from 'react';
import { App } from '../../App';
import { createFakeComponents } from '../device/createFakeComponents';
import type { PreviewEnvironment } from './createPreviewEnvironment';
import { ControlPanel } from './panel/ControlPanel';
import { PhoneFrame } from './PhoneFrame';

export function Preview(environment: PreviewEnvironment): ReactNode {
  const { device, loadApp } = environment;
  const [components] = useState(() => createFakeComponents(device));
  return (
    <>
      <PhoneFrame device={device}>
        <App loadApp={loadApp} components={components} />
      </PhoneFrame>
      <ControlPanel {...environment} />
    </>
  );
}
