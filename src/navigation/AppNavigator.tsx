import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { FeedbackProvider } from '../components/app/FeedbackProvider';
import { RenderFailureBoundary } from '../components/app/RenderFailureBoundary';
import { getAccessState } from '../domain/account/getAccessState';
import { useDependencies } from '../hooks/useDependencies';
import { useNow } from '../hooks/useNow';
import { PaywallScreen } from '../screens/billing/PaywallScreen';
import { ConnectCrmScreen } from '../screens/setup/ConnectCrmScreen';
import { PermissionsScreen } from '../screens/setup/PermissionsScreen';
import { SignInScreen } from '../screens/setup/SignInScreen';
import { WelcomeScreen } from '../screens/setup/WelcomeScreen';
import { buildNavigationTheme } from '../theme/libraryThemes';
import { useAppTheme } from '../theme/useAppTheme';
import type { ScreenProps, StackRoutes } from '../types/navigation';
import { FEATURE_ROUTES } from './featureRoutes';
import { Stack } from './Stack';

// Only the routes of the current stage exist, so no notification or link can reach another.
const ROUTES_BY_STAGE = {
  signedOut: (
    <>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </>
  ),
  notEntitled: <Stack.Screen name="Paywall" component={PaywallScreen} />,
  notConnected: <Stack.Screen name="ConnectCrm" component={ConnectCrmScreen} />,
  permissions: (
    <Stack.Screen name="Permissions" component={PermissionsScreen} />
  ),
  ready: FEATURE_ROUTES,
};

function renderScreenLayout({
  children,
  navigation,
}: { children: ReactNode } & Pick<
  ScreenProps<keyof StackRoutes>,
  'navigation'
>): ReactElement {
  return (
    <RenderFailureBoundary
      onGoBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    >
      {children}
    </RenderFailureBoundary>
  );
}

export function AppNavigator(): ReactNode {
  const { authStore, clock, settingsStore } = useDependencies();
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  // A trial can end while the app is open.
  useNow();
  const accessState = useStore(authStore, state =>
    getAccessState(state, clock.getNow()),
  );
  const hasFinishedSetup = useStore(
    settingsStore,
    settings => settings.hasFinishedSetup,
  );
  const stage =
    accessState === 'ready' && !hasFinishedSetup ? 'permissions' : accessState;

  return (
    <NavigationContainer theme={navigationTheme}>
      <FeedbackProvider>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={renderScreenLayout}
        >
          {ROUTES_BY_STAGE[stage]}
        </Stack.Navigator>
      </FeedbackProvider>
    </NavigationContainer>
  );
}
