import './preview.css';
import { useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';
import { App } from '../../App';
import { createFakeComponents } from '../device/createFakeComponents';
import {
  createPreviewEnvironment,
  type PreviewEnvironment,
} from './createPreviewEnvironment';
import { ControlPanel } from './panel/ControlPanel';

function Preview({
  environment,
}: {
  environment: PreviewEnvironment;
}): ReactNode {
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

const rootElement = document.getElementById('root');
if (rootElement) {
  createRoot(rootElement).render(
    <Preview environment={await createPreviewEnvironment()} />,
  );
}
