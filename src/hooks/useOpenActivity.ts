import type { LocalActivity } from '../types/LocalActivity';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that opens a pending activity's prompt, or any other activity's details. */
export function useOpenActivity(): (activity: LocalActivity) => void {
  const navigation = useAppNavigation();
  return ({ id: activityId, kind, logState }) => {
    if (logState !== 'pending') {
      navigation.navigate('ActivityDetail', { activityId });
    } else if (kind === 'email') {
      navigation.navigate('ComposeEmail', { activityId });
    } else {
      navigation.navigate('PostCall', { activityId });
    }
  };
}
