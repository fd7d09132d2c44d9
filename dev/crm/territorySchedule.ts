// The tasks and events of the invented territory. `dayOffset` counts business days from today.
import type { EventFields, TaskFields } from '@afterdial/contracts';

interface SeedTask extends Partial<Pick<TaskFields, 'priority' | 'status'>> {
  subject: string;
  personName: string;
  dayOffset?: number;
}

interface SeedEvent extends Partial<
  Pick<EventFields, 'location' | 'readOnlyReason'>
> {
  title: string;
  personName?: string;
  dayOffset: number;
  /** Absent for an all-day event. */
  times?: [start: string, end: string];
}

export const TERRITORY_TASKS: SeedTask[] = [
  {
    subject: 'Send signed service terms',
    personName: 'Ingrid Bergström',
    dayOffset: -2,
    priority: 'high',
  },
  {
    subject: 'Confirm delivery window',
    personName: 'Tomás Ibarra',
    dayOffset: 0,
  },
  {
    subject: 'Email renewal quote',
    personName: 'Marcus Oyelaran',
    dayOffset: 0,
  },
  {
    subject: 'Send revised pricing',
    personName: 'Elena Sokolova',
    dayOffset: 1,
    priority: 'high',
  },
  { subject: 'Book a product demo', personName: 'Mei-Ling Chao', dayOffset: 3 },
  { subject: 'Ask for a referral', personName: 'Hana Abe', priority: 'low' },
  {
    subject: 'Drop off sample kit',
    personName: 'Kwame Boateng',
    dayOffset: -1,
    status: 'done',
  },
];

export const TERRITORY_EVENTS: SeedEvent[] = [
  {
    title: 'Plant tour',
    personName: 'Kwame Boateng',
    dayOffset: -1,
    times: ['14:00', '15:30'],
    location: '640 Foundry Avenue',
  },
  { title: 'Regional supplier expo', dayOffset: 0 },
  {
    title: 'Stock review with Tomás Ibarra',
    personName: 'Tomás Ibarra',
    dayOffset: 0,
    times: ['09:30', '10:30'],
    location: 'Ridgefern Foods',
  },
  {
    title: 'Site visit with Priya Raman',
    personName: 'Priya Raman',
    dayOffset: 0,
    times: ['12:00', '13:00'],
    location: '480 Alder Street',
  },
  {
    title: 'Contract review',
    personName: 'Marcus Oyelaran',
    dayOffset: 0,
    times: ['13:30', '15:00'],
    location: 'Brightwater Freight',
  },
  {
    title: 'Pipeline call',
    dayOffset: 0,
    times: ['14:00', '15:00'],
    readOnlyReason: 'recurring',
  },
  {
    title: 'Expo dinner',
    personName: 'Ingrid Bergström',
    dayOffset: 0,
    times: ['19:00', '21:00'],
    location: '1 Esplanade',
  },
  {
    title: 'Pricing walkthrough',
    personName: 'Elena Sokolova',
    dayOffset: 1,
    times: ['10:00', '11:00'],
    location: '905 Foundry Avenue',
  },
  {
    title: 'Territory planning',
    dayOffset: 2,
    times: ['09:00', '11:00'],
    location: 'Head office',
    readOnlyReason: 'invitation',
  },
  {
    title: 'Pipeline call',
    dayOffset: 5,
    times: ['14:00', '15:00'],
    readOnlyReason: 'recurring',
  },
];
