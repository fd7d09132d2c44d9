import { countBy, sumBy } from 'es-toolkit';
import type { FakeCrm } from '../crm/FakeCrm.ts';

interface DeliveryCounts {
  lostCount: number;
  duplicateCount: number;
}

/** Compares the CRM's records with the activities that were sent, each of which has a subject of its own. */
export function countDeliveries(
  crm: FakeCrm,
  sentSubjects: string[],
): DeliveryCounts {
  const loggedActivities = crm.listLoggedActivities();
  const countsBySubject = countBy(
    loggedActivities,
    activity => activity.subject,
  );
  const lostCount = sumBy(sentSubjects, subject =>
    countsBySubject[subject] ? 0 : 1,
  );
  // A half-written copy shows as an open task or event.
  const recordCount =
    loggedActivities.length + crm.listTasks().length + crm.listEvents().length;
  return {
    lostCount,
    duplicateCount: recordCount - (sentSubjects.length - lostCount),
  };
}
