import {
  taskFieldsSchema,
  type Task,
  type TaskFields,
} from '@afterdial/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { allowStoredText } from '../../domain/agenda/allowStoredText';
import { useFormField } from '../../hooks/useFormField';
import { AgendaItemForm, TITLE_INPUT } from '../agenda/AgendaItemForm';
import { ContactField } from '../contacts/ContactField';
import { UnsentNotice } from '../sync/UnsentNotice';
import { Card } from '../ui/Card';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { SwitchRow } from '../ui/SwitchRow';
import { DueDateField } from './DueDateField';
import { PRIORITY_BADGES } from './priorityAppearance';

const PRIORITY_OPTIONS = taskFieldsSchema.shape.priority.options.map(value => ({
  value,
  label: PRIORITY_BADGES[value].label,
}));

const NEW_TASK: TaskFields = {
  subject: '',
  dueDate: null,
  priority: 'normal',
  status: 'open',
  contactId: null,
};

interface TaskFormProps {
  /** Null for a new task. */
  task: Task | null;
  defaultContactId: string | null;
}

export function TaskForm({ task, defaultContactId }: TaskFormProps): ReactNode {
  const [initialTask] = useState(task);
  const form = useForm({
    resolver: zodResolver(
      taskFieldsSchema.extend({
        subject: allowStoredText(
          taskFieldsSchema.shape.subject,
          initialTask?.subject,
        ),
      }),
    ),
    defaultValues: initialTask ?? { ...NEW_TASK, contactId: defaultContactId },
  });
  const { control } = form;
  const dueDateField = useFormField(control, 'dueDate');
  const priorityField = useFormField(control, 'priority');
  const contactField = useFormField(control, 'contactId');
  const statusField = useFormField(control, 'status');

  return (
    <AgendaItemForm type="task" initialItem={initialTask} form={form}>
      {task && <UnsentNotice record={task} />}
      <FormTextField
        {...TITLE_INPUT}
        control={control}
        name="subject"
        label="Subject"
        placeholder="What needs doing?"
        autoFocus={!task}
      />
      <DueDateField {...dueDateField} />
      <Field label="Priority">
        <ChoiceChips
          options={PRIORITY_OPTIONS}
          selectedValue={priorityField.value}
          onSelect={priorityField.onChange}
        />
      </Field>
      <ContactField {...contactField} />
      {task && (
        <Card>
          <SwitchRow
            icon="checkmark-circle-outline"
            title="Completed"
            isOn={statusField.value === 'done'}
            onChange={isDone => statusField.onChange(isDone ? 'done' : 'open')}
          />
        </Card>
      )}
    </AgendaItemForm>
  );
}
