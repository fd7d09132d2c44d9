import { useEffect, useState, type ReactNode } from 'react';
import {
  createFormatter,
  type Formatter,
} from '../../domain/formatting/createFormatter';
import { DependenciesContext } from '../../hooks/useDependencies';
import { FormatterContext } from '../../hooks/useFormatter';
import type { DeviceLocale } from '../../services/DeviceLocale';
import type { AppLoader } from '../../usecases/app/createAppLoader';
import { startForegroundWork } from '../../usecases/app/startForegroundWork';
import type { AppDependencies } from '../../usecases/AppDependencies';
import { ErrorState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

function createDeviceFormatter(locale: DeviceLocale): Formatter {
  return createFormatter({
    languageTag: locale.getLanguageTag(),
    regionCode: locale.getRegionCode(),
    uses24HourClock: locale.uses24HourClock(),
    unitSystem: locale.usesMetricSystem() ? 'metric' : 'imperial',
  });
}

function RunningApp({
  dependencies,
  children,
}: {
  dependencies: AppDependencies;
  children: ReactNode;
}): ReactNode {
  const { lifecycle, locale } = dependencies;
  const [formatter, setFormatter] = useState(() =>
    createDeviceFormatter(locale),
  );
  // The time zone or the locale can change while the user is in another app.
  useEffect(
    () =>
      lifecycle.subscribe(() => setFormatter(createDeviceFormatter(locale))),
    [lifecycle, locale],
  );
  useEffect(() => startForegroundWork(dependencies), [dependencies]);
  return (
    <DependenciesContext value={dependencies}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </DependenciesContext>
  );
}

/** Initializes the app, then renders `children` and keeps the foreground work running. */
export function DependenciesProvider({
  loadApp,
  children,
}: {
  loadApp: AppLoader;
  children: ReactNode;
}): ReactNode {
  const [dependencies, setDependencies] = useState<AppDependencies>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      loadApp().then(setDependencies, () => setHasFailed(true));
    }
  }, [loadApp, hasFailed]);

  if (dependencies) {
    return <RunningApp dependencies={dependencies}>{children}</RunningApp>;
  }
  return (
    <Screen>
      {hasFailed && (
        <ErrorState
          message="Afterdial couldn’t open its data. Nothing was deleted. If it happens again, free up storage or restart your phone."
          onRetry={() => setHasFailed(false)}
        />
      )}
    </Screen>
  );
}
