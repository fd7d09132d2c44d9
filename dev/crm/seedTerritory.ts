import { getFullName } from '@afterdial/contracts';
import { addBusinessDays, format } from 'date-fns';
import type { CrmUserOperations } from './FakeCrm.ts';
import { TERRITORY_PEOPLE } from './territory.ts';
import { TERRITORY_EVENTS, TERRITORY_TASKS } from './territorySchedule.ts';

/** Adds the territory's people, and its tasks and events around `today` in the process's time zone. */
export function seedTerritory(crm: CrmUserOperations, today: Date): void {
  const crmIdsByName = new Map<string | undefined, string>(
    TERRITORY_PEOPLE.map(person => [
      getFullName(person),
      crm.addPerson(person),
    ]),
  );
  const formatDate = (dayOffset: number): string =>
    format(addBusinessDays(today, dayOffset), 'yyyy-MM-dd');

  for (const task of TERRITORY_TASKS) {
    crm.addTask({
      subject: task.subject,
      dueDate: task.dayOffset === undefined ? null : formatDate(task.dayOffset),
      priority: task.priority ?? 'normal',
      status: task.status ?? 'open',
      contactId: crmIdsByName.get(task.personName) ?? null,
    });
  }

  for (const event of TERRITORY_EVENTS) {
    const date = formatDate(event.dayOffset);
    const [start = date, end = date] = (event.times ?? []).map(time =>
      new Date(`${date}T${time}`).toISOString(),
    );
    crm.addEvent({
      title: event.title,
      isAllDay: !event.times,
      start,
      end,
      location: event.location ?? null,
      contactId: crmIdsByName.get(event.personName) ?? null,
      readOnlyReason: event.readOnlyReason ?? null,
    });
  }
}
