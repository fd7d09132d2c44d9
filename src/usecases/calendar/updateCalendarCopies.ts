import { addYears, isSameDay } from 'date-fns';
import { differenceBy, xorBy } from 'es-toolkit';
import {
  deleteEventCopy,
  findCalendarScanTime,
  listEventCopies,
  listSurplusEventCopies,
  listUncopiedEvents,
  resetCalendarScanTime,
  saveEventCopies,
  setCalendarScanTime,
} from '../../repositories/eventCopyRepository';
import type { TimeRange } from '../../services/PhoneCalendar';
import { isAppReady } from '../app/isAppReady';
import type { AppDependencies } from '../AppDependencies';

function getCopyRange(now: Date): TimeRange {
  return { start: addYears(now, -1), end: addYears(now, 2) };
}

/**
 * Stores the copies that the database does not know. A stored copy that is not listed is kept and
 * marked as out of date: saving it looks it up by id, so an empty read creates no duplicate.
 */
async function scanPhoneCalendar(
  { database, phoneCalendar }: AppDependencies,
  range: TimeRange,
): Promise<void> {
  const differingCopies = xorBy(
    await phoneCalendar.listCopies(range),
    await listEventCopies(database),
    copy => copy.deviceEventId,
  );
  await saveEventCopies(database, differingCopies);
}

/** Gives each event exactly one current copy in the phone's calendar, or removes all copies when the setting is off. */
export async function updateCalendarCopies(
  dependencies: AppDependencies,
): Promise<void> {
  const { clock, database, permissionStore, phoneCalendar, settingsStore } =
    dependencies;
  if (permissionStore.getState().calendar !== 'granted') {
    return;
  }
  const isEnabled =
    settingsStore.getState().copyEventsToCalendar && isAppReady(dependencies);
  const now = clock.getNow();
  const range = getCopyRange(now);

  // A new or cleared database has no scan time. The daily scan finds what changed outside the app.
  const scannedAt = await findCalendarScanTime(database);
  const isScanDue =
    scannedAt === null || (isEnabled && !isSameDay(scannedAt, now));
  if (isScanDue) {
    if (!(await phoneCalendar.hasWritableCalendar())) {
      return;
    }
    await scanPhoneCalendar(dependencies, range);
  }

  const surplusCopies = isEnabled
    ? await listSurplusEventCopies(database)
    : await listEventCopies(database);
  const uncopiedEvents = isEnabled
    ? differenceBy(
        await listUncopiedEvents(database, range),
        surplusCopies,
        copy => copy.deviceEventId,
      )
    : [];
  if (!isScanDue && surplusCopies.length + uncopiedEvents.length === 0) {
    return;
  }

  // If the app is killed between creating a copy and storing its id, the next run scans and finds it.
  await resetCalendarScanTime(database);
  for (const copy of surplusCopies) {
    await phoneCalendar.removeCopy(copy);
    await deleteEventCopy(database, copy.deviceEventId);
  }
  for (const {
    deviceEventId: previousId,
    content,
    ...event
  } of uncopiedEvents) {
    const deviceEventId = await phoneCalendar.saveCopy(event, previousId);
    await database.runTransaction(async transaction => {
      await deleteEventCopy(transaction, previousId);
      await saveEventCopies(transaction, [
        { deviceEventId, eventId: event.id, content },
      ]);
    });
  }
  await setCalendarScanTime(database, now);
}
