import {
  getPhoneMatchKey,
  isServiceNumber,
  parsePhoneNumbers,
  type CountryCode,
} from '@afterdial/contracts';
import { UserError } from '../../domain/UserError';
import type { AppDependencies } from '../AppDependencies';
import { excludeNumber } from './excludeNumber';
import { isNumberExcluded } from './isNumberExcluded';

function parseTypedNumbers(text: string, regionCode: CountryCode): string[] {
  if (isServiceNumber(text)) {
    throw new UserError(
      'Short codes and emergency numbers are never logged anyway.',
    );
  }
  const numbers = parsePhoneNumbers(text, regionCode);
  if (numbers.length > 0) {
    return numbers.map(({ e164 }) => e164);
  }
  // The call log has numbers that do not parse, such as local ones dialed without an area code.
  const digits = getPhoneMatchKey(text);
  if (!/^\+?\d{7,20}$/.test(digits)) {
    throw new UserError('Enter a phone number with its area code.');
  }
  // Calls are reported without punctuation, and these digits may parse although `text` does not.
  return [parsePhoneNumbers(digits, regionCode)[0]?.e164 ?? digits];
}

/** Stops logging each number in `text`. */
export async function excludeTypedNumbers(
  dependencies: AppDependencies,
  text: string,
): Promise<void> {
  const newPhones = parseTypedNumbers(
    text.trim(),
    dependencies.locale.getRegionCode(),
  ).filter(phone => !isNumberExcluded(dependencies, phone));
  if (newPhones.length === 0) {
    throw new UserError('This number is already on the list.');
  }
  for (const phone of newPhones) {
    await excludeNumber(dependencies, phone);
  }
}
