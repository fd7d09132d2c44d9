import {
  taskFieldsSchema,
  type Task,
  type TaskFields,
} from '@afterdial/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { allowStoredText } from '../../domain/allowStoredText';
import { AgendaItemForm, TITLE_INPUT } from '../agenda/AgendaItemForm';
import { UnsentNotice } from '../agenda/UnsentNotice';
import { ContactField } from '../contacts/ContactField';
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

interface TaskEditorProps {
  /** Null for a new task. */
  task: Task | null;
  defaultContactId: string | null;
}

export function TaskEditor({
  task,
  defaultContactId,
}: TaskEditorProps): ReactNode {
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
  const dueDate = useController({ control, name: 'dueDate' }).field;
  const priority = useController({ control, name: 'priority' }).field;
  const contactId = useController({ control, name: 'contactId' }).field;
  const status = useController({ control, name: 'status' }).field;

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
      <DueDateField dueDate={dueDate.value} onChange={dueDate.onChange} />
      <Field label="Priority">
        <ChoiceChips
          options={PRIORITY_OPTIONS}
          selectedValue={priority.value}
          onSelect={priority.onChange}
        />
      </Field>
      <ContactField contactId={contactId.value} onChange={contactId.onChange} />
      {task && (
        <Card>
          <SwitchRow
            icon="checkmark-circle-outline"
            title="Completed"
            isOn={status.value === 'done'}
            onChange={isDone => status.onChange(isDone ? 'done' : 'open')}
          />
        </Card>
      )}
    </AgendaItemForm>
  );
}
