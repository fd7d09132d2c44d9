import { CALL_OUTCOMES, type CallOutcome } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Field } from '../ui/Field';

const OUTCOME_OPTIONS = CALL_OUTCOMES.map(outcome => ({
  value: outcome,
  label: outcome,
}));

export function OutcomeChips({
  outcome,
  onChange,
}: {
  outcome: CallOutcome | null;
  onChange: (outcome: CallOutcome) => void;
}): ReactNode {
  return (
    <Field label="Outcome">
      <ChoiceChips
        options={OUTCOME_OPTIONS}
        columnCount={2}
        selectedValue={outcome}
        onSelect={onChange}
      />
    </Field>
  );
}
