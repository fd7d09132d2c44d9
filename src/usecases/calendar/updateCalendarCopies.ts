import { addYears } from 'date-fns';
import { xorBy } from 'es-toolkit';
import { formatCalendarDate } from '../../domain/formatting/formatCalendarDate';
import {
  getCalendarCopyState,
  resetCalendarCopyState,
  saveCalendarScanKey,
} from '../../repositories/calendarCopyStateRepository';
import {
  deleteEventCopy,
  listEventCopies,
  listObsoleteEventCopies,
  listUncopiedEvents,
  saveEventCopies,
} from '../../repositories/eventCopyRepository';
import type { EventCopy, TimeRange } from '../../services/PhoneCalendar';
import { isAppReady } from '../app/isAppReady';
import type { AppDependencies } from '../AppDependencies';

// Kept outside the database and the settings, which a sign-out clears while the copies may remain.
const OWNER_STORAGE_KEY = 'calendarCopyOwnerId';

function isCopyingEnabled(dependencies: AppDependencies): boolean {
  return (
    dependencies.settingsStore.getState().copyEventsToCalendar &&
    isAppReady(dependencies)
  );
}

function getCopyRange({ clock }: AppDependencies): TimeRange {
  const now = clock.getNow();
  return { start: addYears(now, -1), end: addYears(now, 2) };
}

/**
 * Stores the copies that the database does not know, and returns how many the calendar listed. A stored
 * copy that is not listed is only marked as out of date: saving it looks it up by id and adds no duplicate.
 */
async function scanPhoneCalendar(
  dependencies: AppDependencies,
): Promise<number> {
  const { authStore, database, phoneCalendar } = dependencies;
  const userId = authStore.getState().account?.user.id;
  const listedCopies = userId
    ? await phoneCalendar.listCopies(userId, getCopyRange(dependencies))
    : [];
  const storedCopies = await listEventCopies(database);
  await saveEventCopies(
    database,
    xorBy(listedCopies, storedCopies, copy => copy.deviceEventId),
  );
  return listedCopies.length;
}

async function removeCopies(
  { database, phoneCalendar }: AppDependencies,
  copies: EventCopy[],
): Promise<void> {
  for (const copy of copies) {
    await phoneCalendar.removeCopy(copy);
    await deleteEventCopy(database, copy.deviceEventId);
  }
}

/** Removes the copies of a user who signed out while the app had no calendar access. */
async function removePreviousOwnerCopies(
  dependencies: AppDependencies,
): Promise<void> {
  const { authStore, phoneCalendar, settingsStorage } = dependencies;
  const userId = authStore.getState().account?.user.id ?? '';
  const ownerId = await settingsStorage.getItem(OWNER_STORAGE_KEY);
  if (ownerId && ownerId !== userId) {
    await removeCopies(
      dependencies,
      await phoneCalendar.listCopies(ownerId, getCopyRange(dependencies)),
    );
  }
  await settingsStorage.setItem(OWNER_STORAGE_KEY, userId);
}

/** Returns how many events needed saving. It stops when copying is disabled, because a sign-out waits for it. */
async function saveUncopiedEvents(
  dependencies: AppDependencies,
): Promise<number> {
  const { authStore, database, phoneCalendar } = dependencies;
  const userId = authStore.getState().account?.user.id;
  const events = await listUncopiedEvents(database, getCopyRange(dependencies));
  for (const { deviceEventId: previousId, content, ...event } of events) {
    if (!userId || !isCopyingEnabled(dependencies)) {
      break;
    }
    const deviceEventId = await phoneCalendar.saveCopy(
      { ...event, userId },
      previousId,
    );
    await database.runTransaction(async transaction => {
      await deleteEventCopy(transaction, previousId);
      await saveEventCopies(transaction, [
        { deviceEventId, eventId: event.id, content },
      ]);
    });
  }
  return events.length;
}

/** Gives each event exactly one current copy in the phone's calendar, or removes all copies when the setting is off. */
export async function updateCalendarCopies(
  dependencies: AppDependencies,
): Promise<void> {
  const { clock, database, permissionStore, phoneCalendar } = dependencies;
  if (permissionStore.getState().calendar !== 'granted') {
    return;
  }
  const isEnabled = isCopyingEnabled(dependencies);
  // A scan finds what changed outside the app. It runs daily, and when copying starts or stops.
  const scanKey = isEnabled ? formatCalendarDate(clock.getNow()) : 'disabled';
  const state = await getCalendarCopyState(database);
  const isScanDue = state.scanKey !== scanKey;
  const isUpdateDue = isScanDue || (isEnabled && state.hasChangedEvents);
  if (!isUpdateDue || !(await phoneCalendar.hasWritableCalendar())) {
    return;
  }

  await removePreviousOwnerCopies(dependencies);
  // An interrupted run leaves no scan key, so the next one finds a copy whose id was never stored.
  await resetCalendarCopyState(database);
  const isScanEmpty =
    isScanDue && (await scanPhoneCalendar(dependencies)) === 0;
  if (!isEnabled) {
    await removeCopies(dependencies, await listEventCopies(database));
    return saveCalendarScanKey(database, scanKey);
  }

  await removeCopies(dependencies, await listObsoleteEventCopies(database));
  const eventCount = await saveUncopiedEvents(dependencies);
  // An empty scan can be a failed read, in which case the next scan finds duplicates.
  const mayHaveDuplicates = isScanEmpty && eventCount > 0;
  if (!mayHaveDuplicates && isCopyingEnabled(dependencies)) {
    await saveCalendarScanKey(database, scanKey);
  }
}
