import type { ActivityFields } from '@afterdial/contracts';
import type { FakeCrm } from '../crm/FakeCrm.ts';

interface DeliveryCounts {
  lostCount: number;
  duplicateCount: number;
}

/** Each of `sentActivities` has a unique subject. One without its whole note counts as lost. */
export function countDeliveries(
  crm: FakeCrm,
  sentActivities: ActivityFields[],
): DeliveryCounts {
  const loggedActivities = crm.listLoggedActivities();
  const textsBySubject = new Map(
    loggedActivities.map(({ subject, text }) => [subject, text]),
  );
  const lostActivities = sentActivities.filter(
    ({ subject, body }) => !textsBySubject.get(subject)?.includes(body ?? ''),
  );
  // An unfinished copy shows as an open task or event.
  const recordCount =
    loggedActivities.length + crm.listTasks().length + crm.listEvents().length;
  return {
    lostCount: lostActivities.length,
    duplicateCount: recordCount - textsBySubject.size,
  };
}
