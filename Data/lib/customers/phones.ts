import { AsYouType } from 'libphonenumber-js';

import type { Work } from '../records/Work';
import { digitsOf, hasCountryCode, numbersIn } from './dialling';

/** Fewer digits than this are inside too many numbers to find one by. */
export const MIN_PHONE_DIGITS = 4;

/**
 * Spellings of one number differ only in what comes before its national part:
 * +7, 8, 0049, 0 or nothing.
 */
export function readPhone(typed: string) {
  const digits = digitsOf(typed);
  if (!hasCountryCode(typed)) {
    return { national: digits.replace(/^[08]/, '') };
  }
  const international = digits.replace(/^00/, '');
  const reader = new AsYouType();
  reader.input(`+${international}`);
  return {
    country: reader.getCallingCode(),
    national: reader.getNumber()?.nationalNumber ?? international,
  };
}

/** The same for every spelling. A leading 8 may be a prefix or an area code, so it never counts. */
export const phoneKey = (typed: string) =>
  readPhone(numbersIn(typed)[0] ?? '').national.replace(/^[08]+/, '');

export const phoneKeys = (typed: string) =>
  numbersIn(typed).map(phoneKey).filter(Boolean);

/** Whether a phone field has this very number, however either is spelled. */
export function holdsPhone(typed: string, phone: string): boolean {
  const key = phoneKey(phone);
  const { country } = readPhone(phone);
  return numbersIn(typed).some(
    number =>
      key !== '' &&
      phoneKey(number) === key &&
      (!country || (readPhone(number).country ?? country) === country),
  );
}

export async function customersWithPhone(work: Work, phone: string) {
  const key = phoneKey(phone);
  if (key.length < MIN_PHONE_DIGITS) return [];
  const alike = await work.storage.customersWithDigits(key);
  return alike.filter(customer => holdsPhone(customer.phone, phone));
}
