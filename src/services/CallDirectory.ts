import type { CallerIdEntry } from '../domain/contacts/buildCallerIdEntries';

/** The numbers for which the system's incoming-call screen shows a label. */
export interface CallDirectory {
  /** `entries` must be unique and in numeric order. Resolves to the system's error code, or null. */
  replaceEntries(entries: CallerIdEntry[]): Promise<string | null>;
  /** The switch in iOS's settings. Android has none, so there it is always true. */
  isEnabled(): Promise<boolean>;
  openSettings(): Promise<void>;
}
