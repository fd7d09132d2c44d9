import { addYears, min } from 'date-fns';
import { v4 as uuidv4 } from 'uuid';
import type { StoreApi } from 'zustand';
import type {
  CopiedEvent,
  PhoneCalendar,
} from '../../src/services/PhoneCalendar';
import type { FakePermissions } from './createFakePermissions';
import { createPersistedStore } from './createPersistedStore';
import type { FakeStorage } from './FakeStorage';

const MAX_READ_YEARS = 4;

interface FakeCalendarState {
  entries: (CopiedEvent & { deviceEventId: string })[];
  hasCalendarAccount: boolean;
  /** How `listCopies` fails. The systems report some failures as an empty list. */
  readFault: 'none' | 'error' | 'emptyList';
}

export interface FakePhoneCalendar extends PhoneCalendar {
  store: StoreApi<FakeCalendarState>;
}

export function createFakePhoneCalendar(
  storage: FakeStorage,
  permissions: FakePermissions,
): FakePhoneCalendar {
  const store = createPersistedStore<FakeCalendarState>(
    storage,
    'phoneCalendar',
    {
      entries: [],
      hasCalendarAccount: true,
      readFault: 'none',
    },
  );

  function readState(): FakeCalendarState {
    permissions.assertGranted('calendar');
    return store.getState();
  }

  function listOtherEntries(
    deviceEventId: string | null,
  ): FakeCalendarState['entries'] {
    return readState().entries.filter(
      entry => entry.deviceEventId !== deviceEventId,
    );
  }

  return {
    store,
    hasWritableCalendar: async () => readState().hasCalendarAccount,
    async listCopies(userId, range) {
      const { entries, readFault } = readState();
      if (readFault === 'error') {
        throw new Error('The calendar could not be read');
      }
      const rangeEnd = min([range.end, addYears(range.start, MAX_READ_YEARS)]);
      return (readFault === 'emptyList' ? [] : entries)
        .filter(entry => entry.userId === userId)
        .filter(
          ({ start, end }) =>
            new Date(start) < rangeEnd && new Date(end) >= range.start,
        )
        .map(({ deviceEventId, id }) => ({ deviceEventId, eventId: id }));
    },
    async saveCopy(event, previousId) {
      const { entries, hasCalendarAccount } = readState();
      if (!hasCalendarAccount) {
        throw new Error('The phone has no writable calendar');
      }
      const deviceEventId =
        entries.find(entry => entry.deviceEventId === previousId)
          ?.deviceEventId ?? uuidv4();
      store.setState({
        entries: [...listOtherEntries(previousId), { ...event, deviceEventId }],
      });
      return deviceEventId;
    },
    removeCopy: async ({ deviceEventId }) =>
      store.setState({ entries: listOtherEntries(deviceEventId) }),
  };
}
