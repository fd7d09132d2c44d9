import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { createFakeComponents } from '../device/createFakeComponents';
import type { TestApp } from './createTestApp';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the whole app and waits for its first screen and the sync that opening it starts. */
export async function renderTestApp(testApp: TestApp): Promise<void> {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App
        loadApp={async () => testApp.dependencies}
        components={createFakeComponents(testApp)}
      />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('heading');
  await act(() => testApp.waitUntilSynced());
}
