import type { ReactNode } from 'react';
import type { FollowUp } from '../../usecases/tasks/saveFollowUpTask';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Field } from '../ui/Field';

const FOLLOW_UP_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'tomorrow', label: 'Tomorrow' },
  { value: 'nextWeek', label: 'Next week' },
] as const;

interface FollowUpChipsProps {
  followUp: FollowUp;
  onChange: (followUp: FollowUp) => void;
}

export function FollowUpChips({
  followUp,
  onChange,
}: FollowUpChipsProps): ReactNode {
  return (
    <Field label="Follow-up">
      <ChoiceChips
        options={FOLLOW_UP_OPTIONS}
        selectedValue={followUp}
        onSelect={onChange}
      />
    </Field>
  );
}
