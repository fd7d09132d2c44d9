import type { FieldsByRecordType, RecordOf } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useCrmName } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFeedback } from '../../hooks/useFeedback';
import {
  createAgendaItem,
  deleteAgendaItem,
  updateAgendaItem,
  type AgendaItemType,
} from '../../usecases/agenda/agendaWrites';
import { Button } from '../ui/Button';
import { PushedScreen } from '../ui/PushedScreen';
import { TextButton } from '../ui/TextButton';

/** Wraps, because lists shorten a long subject or title and only the form shows all of it. */
export const TITLE_INPUT = {
  isRequired: true,
  multiline: true,
  enterKeyHint: 'done',
  submitBehavior: 'blurAndSubmit',
} as const;

interface AgendaItemFormProps<
  Type extends AgendaItemType,
  Values extends FieldValues,
> {
  type: Type;
  /** The record that gave `form` its default values, or null for a new one. */
  initialItem: RecordOf<Type> | null;
  form: UseFormReturn<Values, unknown, FieldsByRecordType[Type]>;
  /** Leaves the form after a save. The default is to go back. */
  onSaved?: (fields: FieldsByRecordType[Type]) => void;
  children: ReactNode;
}

/** The screen around a task's or an event's fields, which saves, deletes and guards unsaved changes. */
export function AgendaItemForm<
  Type extends AgendaItemType,
  Values extends FieldValues,
>({
  type,
  initialItem,
  form,
  onSaved,
  children,
}: AgendaItemFormProps<Type, Values>): ReactNode {
  const dependencies = useDependencies();
  const crmName = useCrmName();
  const { askConfirmation, showMessage } = useFeedback();
  const { allowLeaving, closeForm } = useDiscardGuard(
    useFormState({ control: form.control }).isDirty,
  );

  const save = useAction(
    form.handleSubmit(async fields => {
      if (initialItem) {
        await updateAgendaItem<Type>(dependencies, type, initialItem, fields);
      } else {
        await createAgendaItem(dependencies, type, fields);
        showMessage(`Your ${type} was added.`);
      }
      if (onSaved) {
        allowLeaving();
        onSaved(fields);
      } else {
        closeForm();
      }
    }),
  );
  const remove = useAction(async (id: string) => {
    const isConfirmed = await askConfirmation({
      icon: 'trash-outline',
      title: `Delete this ${type}?`,
      message: `This also deletes it in ${crmName}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAgendaItem(dependencies, type, id);
      closeForm();
    }
  });

  return (
    <PushedScreen
      title={initialItem ? `Edit ${type}` : `New ${type}`}
      isModal
      action={
        initialItem && (
          <TextButton
            label="Delete"
            color="error"
            onPress={() => remove.run(initialItem.id)}
          />
        )
      }
      footer={
        <Button label="Save" onPress={save.run} isLoading={save.isRunning} />
      }
    >
      {children}
    </PushedScreen>
  );
}
