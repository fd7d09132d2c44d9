import { formatPhoneNumber, type CountryCode } from '@afterdial/contracts';
import {
  differenceInCalendarDays,
  differenceInMinutes,
  isSameYear,
  parseISO,
} from 'date-fns';
import { formatDistance, type UnitSystem } from './formatDistance';
import { formatCount } from './formatText';

const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** Formats values for the screen in the device's locale. */
export interface Formatter {
  /** "11:36 AM" */
  formatTime(time: Date | string): string;
  /** "Today" or "Tue, Jan 12" */
  formatDay(time: Date | string, now: Date): string;
  /** "9 AM" or "09:00" */
  formatHour(time: Date): string;
  /** "Thu" */
  formatWeekday(day: Date): string;
  /** "January 2027" */
  formatMonth(day: Date): string;
  /** "Today, 11:36 AM" */
  formatDayAndTime(time: Date | string, now: Date): string;
  /** "just now" or "2 min ago" */
  formatAge(time: Date | string, now: Date): string;
  /** "1.2 km" or "400 ft" */
  formatDistance(distanceM: number): string;
  formatNumber(value: number): string;
  formatPhone(phone: string): string;
}

interface FormatterOptions {
  languageTag: string;
  regionCode: CountryCode;
  uses24HourClock: boolean;
  unitSystem: UnitSystem;
}

export function createFormatter({
  languageTag,
  regionCode,
  uses24HourClock,
  unitSystem,
}: FormatterOptions): Formatter {
  const dayOptions = {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  } as const;
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const hourFormat = uses24HourClock
    ? timeFormat
    : new Intl.DateTimeFormat(languageTag, {
        hour: 'numeric',
        hourCycle: 'h12',
      });
  const weekdayFormat = new Intl.DateTimeFormat(languageTag, {
    weekday: 'short',
  });
  const monthFormat = new Intl.DateTimeFormat(languageTag, {
    month: 'long',
    year: 'numeric',
  });
  const dayFormat = new Intl.DateTimeFormat(languageTag, dayOptions);
  const dayWithYearFormat = new Intl.DateTimeFormat(languageTag, {
    ...dayOptions,
    year: 'numeric',
  });
  const numberFormat = new Intl.NumberFormat(languageTag);

  function formatNumber(value: number): string {
    return numberFormat.format(value);
  }

  function formatTime(time: Date | string): string {
    return timeFormat.format(new Date(time));
  }

  function formatDay(time: Date | string, now: Date): string {
    // Unlike `new Date`, `parseISO` reads a calendar date in the local time zone.
    const day = typeof time === 'string' ? parseISO(time) : time;
    return (
      RELATIVE_DAY_NAMES[differenceInCalendarDays(day, now)] ??
      (isSameYear(day, now) ? dayFormat : dayWithYearFormat).format(day)
    );
  }

  return {
    formatTime,
    formatDay,
    formatHour: time => hourFormat.format(time),
    formatWeekday: day => weekdayFormat.format(day),
    formatMonth: day => monthFormat.format(day),
    formatDayAndTime: (time, now) =>
      `${formatDay(time, now)}, ${formatTime(time)}`,
    formatAge(time, now) {
      const ageMinutes = differenceInMinutes(now, time);
      const ageHours = Math.floor(ageMinutes / 60);
      if (ageMinutes < 60) {
        return ageMinutes < 1 ? 'just now' : `${ageMinutes} min ago`;
      }
      return ageHours < 24
        ? `${ageHours} h ago`
        : `${formatCount(Math.floor(ageHours / 24), 'day')} ago`;
    },
    formatDistance: distanceM =>
      formatDistance(distanceM, unitSystem, formatNumber),
    formatNumber,
    formatPhone: phone => formatPhoneNumber(phone, regionCode),
  };
}
