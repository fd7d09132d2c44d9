import type { ActivityFields } from '@afterdial/contracts';

/** Returns the fields of an activity that started at `startedAt` in the device's time zone. */
export function buildActivityFields(
  startedAt: Date,
  values: Pick<ActivityFields, 'kind' | 'subject'> & Partial<ActivityFields>,
): ActivityFields {
  return {
    contactId: null,
    direction: null,
    phone: null,
    startedAt: startedAt.toISOString(),
    utcOffsetMinutes: -startedAt.getTimezoneOffset(),
    durationSec: null,
    body: null,
    outcome: null,
    recipients: [],
    lat: null,
    lng: null,
    ...values,
  };
}
