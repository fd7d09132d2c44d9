import {
  LOGGED_DELIVERY,
  type ActivityFields,
  type Contact,
  type ContactFields,
  type EventFields,
  type TaskFields,
} from '@afterdial/contracts';
import { v4 as uuidv4 } from 'uuid';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function buildCallFields(
  overrides: Partial<ActivityFields> = {},
): ActivityFields {
  return {
    kind: 'call',
    contactId: null,
    direction: 'out',
    phone: '+12025550142',
    startedAt: '2027-01-14T19:36:00.000Z',
    utcOffsetMinutes: -480,
    durationSec: 120,
    subject: 'Call with Priya Raman',
    body: null,
    outcome: 'Connected',
    recipients: [],
    lat: null,
    lng: null,
    ...overrides,
  };
}

export function buildLeadFields(
  overrides: Partial<ContactFields> = {},
): ContactFields {
  return {
    crmKind: 'lead',
    firstName: 'Amara',
    lastName: 'Lindqvist',
    company: 'Verran Cold Chain',
    title: null,
    phones: [],
    emails: [],
    address: null,
    lat: null,
    lng: null,
    notes: null,
    ...overrides,
  };
}

export function buildTaskFields(
  overrides: Partial<TaskFields> = {},
): TaskFields {
  return {
    subject: 'Send revised pricing',
    dueDate: null,
    priority: 'normal',
    status: 'open',
    contactId: null,
    ...overrides,
  };
}

export function buildEventFields(
  overrides: Partial<EventFields> = {},
): EventFields {
  return {
    title: 'Contract review',
    isAllDay: false,
    start: '2040-01-14T21:30:00.000Z',
    end: '2040-01-14T23:00:00.000Z',
    location: null,
    contactId: null,
    readOnlyReason: null,
    ...overrides,
  };
}

/** Returns a contact that is in the CRM. `phone` is shorthand for one mobile number in E.164. */
export function buildContact({
  phone,
  ...overrides
}: Partial<Contact> & { phone?: string } = {}): Contact {
  const id = uuidv4();
  return {
    ...buildLeadFields({
      crmKind: 'contact',
      firstName: 'Priya',
      lastName: 'Raman',
      company: 'Halden Medical Supply',
    }),
    ...LOGGED_DELIVERY,
    id,
    crmId: `crm-${id}`,
    updatedAt: '2020-01-01T00:00:00.000Z',
    phones: phone
      ? [{ label: 'mobile', text: phone, e164: phone, extension: null }]
      : [],
    ...overrides,
  };
}
