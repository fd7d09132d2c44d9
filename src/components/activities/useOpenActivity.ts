import { isEmailDraft } from '../../domain/activities/isEmailDraft';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocalActivity } from '../../types/LocalActivity';

/** Returns a function that opens a pending activity's prompt, or any other activity's details. */
export function useOpenActivity(): (activity: LocalActivity) => void {
  const navigation = useAppNavigation();
  return activity => {
    const { id: activityId, kind, logState } = activity;
    if (isEmailDraft(activity)) {
      navigation.navigate('ComposeEmail', { activityId });
    } else if (kind === 'call' && logState === 'pending') {
      navigation.navigate('PostCall', { activityId });
    } else {
      navigation.navigate('ActivityDetail', { activityId });
    }
  };
}
