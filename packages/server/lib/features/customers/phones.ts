import { sql } from 'kysely';

import { digitsOf } from '@unbolt/data/customers/dialling';
import { MIN_PHONE_DIGITS, readPhone } from '@unbolt/data/customers/phones';

import { containing } from '../../records/containing';

function phoneSpellings(typed: string): string[] {
  if (/\p{L}/u.test(typed)) return [];
  return [...new Set([digitsOf(typed), readPhone(typed).national])].filter(
    spelling => spelling.length >= MIN_PHONE_DIGITS,
  );
}

/** The test for rows whose phone holds what was typed, if that can be a phone. */
export function hasPhone(typed: string, column = 'phoneDigits') {
  const spellings = phoneSpellings(typed);
  return spellings.length > 0
    ? containing(spellings, sql.ref(column))
    : undefined;
}
