import type { ReactNode } from 'react';
import type { FormFieldProps } from '../../hooks/useFormField';
import type { FollowUp } from '../../usecases/tasks/saveFollowUpTask';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Field } from '../ui/Field';

const FOLLOW_UP_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'tomorrow', label: 'Tomorrow' },
  { value: 'nextWeek', label: 'Next week' },
] as const;

export function FollowUpChips({
  value,
  onChange,
}: FormFieldProps<FollowUp>): ReactNode {
  return (
    <Field label="Follow-up">
      <ChoiceChips
        options={FOLLOW_UP_OPTIONS}
        selectedValue={value}
        onSelect={onChange}
      />
    </Field>
  );
}
