import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppThemeProvider } from './src/components/app/AppThemeProvider';
import { DependenciesProvider } from './src/components/app/DependenciesProvider';
import { RenderFailureBoundary } from './src/components/app/RenderFailureBoundary';
import { DeviceComponentsContext } from './src/hooks/useDeviceComponents';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { DeviceComponents } from './src/services/DeviceComponents';
import type { AppLoader } from './src/usecases/app/createAppLoader';

interface AppProps {
  loadApp: AppLoader;
  components: DeviceComponents;
}

/** The entry point renders this inside a `SafeAreaProvider`. */
export function App({ loadApp, components }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <AppThemeProvider>
        <RenderFailureBoundary>
          <DependenciesProvider loadApp={loadApp}>
            <DeviceComponentsContext value={components}>
              <AppNavigator />
            </DeviceComponentsContext>
          </DependenciesProvider>
        </RenderFailureBoundary>
      </AppThemeProvider>
    </GestureHandlerRootView>
  );
}
