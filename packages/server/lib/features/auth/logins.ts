import { parsePhoneNumberFromString } from 'libphonenumber-js';
import * as z from 'zod';

import type { User } from '@unbolt/data/auth/schema';
import { refuseFields } from '@unbolt/data/Problem';

/** Without full-width forms, and without the unseen marks that pasting brings along. */
const plain = (login: string) =>
  login
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();

const digitsOf = (login: string) => plain(login).replace(/\D/g, '');

export const isEmail = (login: string) => plain(login).includes('@');

export const emailKey = (login: string) => plain(login).toLowerCase();

/** The end of a phone number is the same in every spelling of it. */
export const phoneTail = (login: string) => digitsOf(login).slice(-6);

/** How a new account's login is stored: a lower-case email or an E.164 number. */
export function storedLogin(login: string): Pick<User, 'email' | 'phone'> {
  const email = z
    .email({ pattern: z.regexes.unicodeEmail })
    .safeParse(emailKey(login));
  if (email.success) return { email: email.data, phone: null };
  const phone = parsePhoneNumberFromString(plain(login), { extract: false });
  return phone?.isPossible()
    ? { email: null, phone: phone.number }
    : refuseFields({ field: 'login', code: 'not_login' });
}

/** "8 914 123-45-67" spells +79141234567 when it is read in that number's country. */
export function spellsPhone(typed: string, phone: string): boolean {
  const country = parsePhoneNumberFromString(phone)?.countryCallingCode;
  const read = parsePhoneNumberFromString(plain(typed), {
    defaultCallingCode: country,
  });
  const asInternational = digitsOf(typed).replace(/^(00)?/, '+');
  return read?.number === phone || asInternational === phone;
}
