import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDependencies } from '../../hooks/useDependencies';
import { useSystemSetting } from '../../hooks/useSystemSetting';
import { useUserSettings } from '../../hooks/useUserSettings';
import {
  EMPTY_DIRECTORY_REVISION,
  getCallerIdState,
  type CallerIdState,
} from '../../repositories/callerIdRepository';

export type CallerIdStatus =
  'on' | 'off' | 'updating' | 'needsSetup' | 'failed';

/** Undefined while it loads. */
export function useCallerIdStatus():
  (CallerIdState & { status: CallerIdStatus }) | undefined {
  const { callerId: isOn } = useUserSettings();
  const isEnabled = useSystemSetting(useDependencies().callDirectory.isEnabled);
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
