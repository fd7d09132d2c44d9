import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { InlineButton } from '../ui/InlineButton';

interface CreateLeadButtonProps {
  activityId: string;
  /** Keeps the prompt open under the lead form, so that the user returns to what they entered. */
  hasUnsavedChanges: boolean;
}

/** Starts a lead from the unknown call of a post-call prompt. */
export function CreateLeadButton({
  activityId,
  hasUnsavedChanges,
}: CreateLeadButtonProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <InlineButton
      label="Create lead"
      icon="person-add-outline"
      onPress={() =>
        hasUnsavedChanges
          ? navigation.navigate('NewLead', { activityId })
          : navigation.replace('NewLead', { activityId })
      }
    />
  );
}
