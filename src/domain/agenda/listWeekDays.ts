import type { CountryCode } from '@afterdial/contracts';
import { addDays, parseISO, startOfWeek, type Day } from 'date-fns';
import { range } from 'es-toolkit';

// From the week data of Unicode CLDR 48.0, which Hermes does not expose.
const SUNDAY_FIRST_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW US VE VI WS YE ZA ZW'.split(
    ' ',
  );
const SATURDAY_FIRST_REGIONS =
  'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');

function getFirstWeekday(regionCode: CountryCode): Day {
  if (SUNDAY_FIRST_REGIONS.includes(regionCode)) {
    return 0;
  }
  return SATURDAY_FIRST_REGIONS.includes(regionCode) ? 6 : 1;
}

/** Returns the seven days of the week that contains the calendar date `day`. */
export function listWeekDays(day: string, regionCode: CountryCode): Date[] {
  const weekStart = startOfWeek(parseISO(day), {
    weekStartsOn: getFirstWeekday(regionCode),
  });
  return range(7).map(dayIndex => addDays(weekStart, dayIndex));
}
