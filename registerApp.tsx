// Provides `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { NATIVE_COMPONENTS } from './src/native/nativeComponents';
import type { DeviceServices } from './src/services/DeviceServices';
import { createAppLoader } from './src/usecases/app/createAppLoader';
import { createHeadlessTask } from './src/usecases/app/createHeadlessTask';

/** HeadlessTaskWorker.kt starts the task by this key. */
const HEADLESS_TASK_KEY = 'AfterdialTask';

/** Registers the app with React Native. The release and debug entry points differ only in the arguments. */
export function registerApp(services: DeviceServices, apiUrl: string): void {
  const loadApp = createAppLoader(services, { baseURL: apiUrl });
  AppRegistry.registerComponent(appName, () => () => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App loadApp={loadApp} components={NATIVE_COMPONENTS} />
    </SafeAreaProvider>
  ));
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () =>
    createHeadlessTask(loadApp, services.reportError),
  );
}
