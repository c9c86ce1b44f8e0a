import { sql } from 'kysely';
import { AsYouType } from 'libphonenumber-js';

import { containing } from '../../records/containing';

export const digitsOf = (phone: string) => phone.replace(/\D/g, '');

const MIN_DIGITS = 4;

function afterCountryCode(digits: string): string {
  const reader = new AsYouType();
  reader.input(`+${digits}`);
  return reader.getNumber()?.nationalNumber ?? digits;
}

/**
 * Spellings of one number differ only in what comes before its national part:
 * +7, 8, 0049, 0 or nothing. So the typed digits are also tried without that.
 */
function phoneSpellings(typed: string): string[] {
  if (/\p{L}/u.test(typed)) return [];
  const digits = digitsOf(typed);
  const hasCountryCode =
    /^\D*(\+|00)/.test(typed) || /^[^08]\d{10}/.test(digits);
  const national = hasCountryCode
    ? afterCountryCode(digits.replace(/^00/, ''))
    : digits.replace(/^[08]/, '');
  return [...new Set([digits, national])].filter(
    spelling => spelling.length >= MIN_DIGITS,
  );
}

/** The test for customers whose phone holds what was typed, if that can be a phone. */
export function hasPhone(typed: string) {
  const spellings = phoneSpellings(typed);
  return spellings.length > 0
    ? containing(spellings, sql.ref('phoneDigits'))
    : undefined;
}
