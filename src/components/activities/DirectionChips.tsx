import type { ReactNode } from 'react';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Field } from '../ui/Field';
import { DIRECTION_LABELS } from './activityAppearance';

const DIRECTION_OPTIONS = [
  { value: 'out', label: DIRECTION_LABELS.out },
  { value: 'in', label: DIRECTION_LABELS.in },
] as const;

interface DirectionChipsProps {
  direction: 'in' | 'out' | null;
  onChange: (direction: 'in' | 'out') => void;
  error?: string;
}

export function DirectionChips({
  direction,
  onChange,
  error,
}: DirectionChipsProps): ReactNode {
  return (
    <Field label="Direction" error={error}>
      <ChoiceChips
        options={DIRECTION_OPTIONS}
        selectedValue={direction}
        onSelect={onChange}
      />
    </Field>
  );
}
