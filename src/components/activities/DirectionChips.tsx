import type { ReactNode } from 'react';
import type { FormFieldProps } from '../../hooks/useFormField';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Field } from '../ui/Field';
import { DIRECTION_LABELS } from './activityAppearance';

const DIRECTION_OPTIONS = [
  { value: 'out', label: DIRECTION_LABELS.out },
  { value: 'in', label: DIRECTION_LABELS.in },
] as const;

export function DirectionChips({
  value,
  onChange,
  error,
}: FormFieldProps<'in' | 'out' | null>): ReactNode {
  return (
    <Field label="Direction" error={error}>
      <ChoiceChips
        options={DIRECTION_OPTIONS}
        selectedValue={value}
        onSelect={onChange}
      />
    </Field>
  );
}
