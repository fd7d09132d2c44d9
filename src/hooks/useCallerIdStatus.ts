import { useEffect, useState } from 'react';
import {
  EMPTY_DIRECTORY_REVISION,
  getCallerIdState,
  type CallerIdState,
} from '../repositories/callerIdRepository';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useDependencies } from './useDependencies';
import { useUserSettings } from './useUserSettings';

export type CallerIdStatus =
  'on' | 'off' | 'updating' | 'needsSetup' | 'failed';

/** Reads the system's switch, and again whenever the user returns to the app. Undefined until it is known. */
export function useIsCallDirectoryEnabled(): boolean | undefined {
  const { callDirectory, lifecycle, reportError } = useDependencies();
  const [isEnabled, setIsEnabled] = useState<boolean>();
  useEffect(() => {
    function readSwitch(): void {
      callDirectory.isEnabled().then(setIsEnabled, (error: unknown) => {
        reportError(error);
        setIsEnabled(false);
      });
    }
    readSwitch();
    return lifecycle.subscribe(state => state === 'active' && readSwitch());
  }, [callDirectory, lifecycle, reportError]);
  return isEnabled;
}

/** Undefined while it loads. */
export function useCallerIdStatus():
  (CallerIdState & { status: CallerIdStatus }) | undefined {
  const { callerId: isOn } = useUserSettings();
  const isEnabled = useIsCallDirectoryEnabled();
  const { data: state } = useDatabaseQuery(getCallerIdState);
  if (!state || isEnabled === undefined) {
    return undefined;
  }
  if (state.errorCode !== null) {
    return { ...state, status: 'failed' };
  }
  if (!isOn) {
    return { ...state, status: 'off' };
  }
  if (!isEnabled) {
    return { ...state, status: 'needsSetup' };
  }
  const isWritten =
    state.writtenRevision !== null &&
    state.writtenRevision !== EMPTY_DIRECTORY_REVISION;
  return { ...state, status: isWritten ? 'on' : 'updating' };
}
