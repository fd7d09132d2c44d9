import { addDays, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../domain/formatting/formatCalendarDate';
import type { FormFieldProps } from '../../hooks/useFormField';
import { useNow } from '../../hooks/useNow';
import { ChoiceChips } from '../ui/ChoiceChips';
import { DateTimeField } from '../ui/DateTimeField';
import { Column } from '../ui/Flex';

const SHORTCUTS = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'Next week', dayCount: 7 },
];

export function DueDateField({
  value: dueDate,
  onChange,
}: FormFieldProps<string | null>): ReactNode {
  const now = useNow();
  return (
    <Column gap="sm">
      <DateTimeField
        label="Due date"
        mode="date"
        value={dueDate ? parseISO(dueDate) : null}
        onChange={day => onChange(formatCalendarDate(day))}
        onClear={() => onChange(null)}
      />
      <ChoiceChips
        options={SHORTCUTS.map(({ label, dayCount }) => ({
          label,
          value: formatCalendarDate(addDays(now, dayCount)),
        }))}
        selectedValue={dueDate}
        onSelect={onChange}
      />
    </Column>
  );
}
