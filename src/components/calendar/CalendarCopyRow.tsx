import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { usePermission } from '../../hooks/usePermission';
import { setCalendarCopying } from '../../usecases/calendar/setCalendarCopying';
import { SwitchRow } from '../ui/SwitchRow';

export function CalendarCopyRow(): ReactNode {
  const dependencies = useDependencies();
  const isEnabled = useStore(
    dependencies.settingsStore,
    settings => settings.copyEventsToCalendar,
  );
  const isPermitted = usePermission('calendar') === 'granted';
  const changeSetting = useAction((isOn: boolean) =>
    setCalendarCopying(dependencies, isOn),
  );
  return (
    <SwitchRow
      icon="calendar-clear-outline"
      title="Copy events to phone calendar"
      isOn={isEnabled && isPermitted}
      onChange={changeSetting.run}
    />
  );
}
