import { zodResolver } from '@hookform/resolvers/zod';
import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { DateTimeField } from '../../components/ui/DateTimeField';
import { FieldRow } from '../../components/ui/FieldRow';
import { Notice } from '../../components/ui/Notice';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { RowGroup } from '../../components/ui/RowGroup';
import { BackgroundLocationRow } from '../../components/visits/BackgroundLocationRow';
import { workHoursFormSchema } from '../../domain/visits/workHoursForm.schema';
import { parseTimeOfDay } from '../../domain/visits/workHoursText';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useUserSettings } from '../../hooks/useUserSettings';
import { updateUserSettings } from '../../usecases/settings/updateUserSettings';

export function WorkHoursScreen(): ReactNode {
  const dependencies = useDependencies();
  const form = useForm({
    resolver: zodResolver(workHoursFormSchema),
    defaultValues: useUserSettings().workHours,
  });
  const start = useController({
    control: form.control,
    name: 'start',
    rules: { deps: 'end' },
  });
  const end = useController({ control: form.control, name: 'end' });
  const { closeForm } = useDiscardGuard(form.formState.isDirty);
  const save = useAction(
    form.handleSubmit(async workHours => {
      await updateUserSettings(dependencies, { workHours });
      closeForm();
    }),
  );

  return (
    <PushedScreen
      title="Work hours"
      footer={
        <Button label="Save" onPress={save.run} isLoading={save.isRunning} />
      }
    >
      <RowGroup>
        <BackgroundLocationRow />
      </RowGroup>
      <AppText variant="label" color="textSecondary">
        When this is on, your route is recorded between these times every day.
        GPS is off outside them.
      </AppText>
      <FieldRow>
        <DateTimeField
          label="Start"
          mode="time"
          value={parseTimeOfDay(start.field.value)}
          onChange={time => start.field.onChange(format(time, 'HH:mm'))}
        />
        <DateTimeField
          label="End"
          mode="time"
          value={parseTimeOfDay(end.field.value)}
          onChange={time => end.field.onChange(format(time, 'HH:mm'))}
          error={end.fieldState.error?.message}
        />
      </FieldRow>
      {end.field.value < start.field.value && (
        <Notice
          tone="info"
          icon="moon-outline"
          text="Your work hours end on the next day."
        />
      )}
    </PushedScreen>
  );
}
