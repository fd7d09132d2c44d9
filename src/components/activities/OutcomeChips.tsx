import { CALL_OUTCOMES, type CallOutcome } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import type { FormFieldProps } from '../../hooks/useFormField';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Field } from '../ui/Field';

const OUTCOME_OPTIONS = CALL_OUTCOMES.map(outcome => ({
  value: outcome,
  label: outcome,
}));

export function OutcomeChips({
  value,
  onChange,
}: FormFieldProps<CallOutcome | null>): ReactNode {
  return (
    <Field label="Outcome">
      <ChoiceChips
        options={OUTCOME_OPTIONS}
        columnCount={2}
        selectedValue={value}
        onSelect={onChange}
      />
    </Field>
  );
}
