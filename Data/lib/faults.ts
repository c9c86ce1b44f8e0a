import type * as z from 'zod';

/** What can be wrong with one field. The app translates these by code. */
export const faultMessages = {
  required: 'Fill this in.',
  invalid: 'This value is not valid.',
  unknown_field: 'There is no such field.',
  read_only: 'This cannot be changed.',
  too_short: 'Use at least {{limit}} characters.',
  too_long: 'Use at most {{limit}} characters.',
  too_many: 'Use at most {{limit}} entries.',
  too_small: 'The least is {{limit}}.',
  too_big: 'The most is {{limit}}.',
  bad_character: 'This has a character that cannot be stored.',
  not_number: 'Enter a number.',
  not_whole_number: 'Enter a whole number.',
  not_money: 'Enter an amount, such as 1500 or 1500.50.',
  third_decimal: 'An amount has at most two decimals.',
  money_too_big: 'This amount is too large.',
  money_zero: 'Enter an amount above zero.',
  taken: '{{value}} is already in use.',
  archived: '{{value}} is archived.',
  shelf_elsewhere: 'Shelf {{value}} is in another warehouse.',
  range_mismatch:
    'Both codes must differ only in a number, as S-01 and S-40 do.',
  range_backwards: 'The end comes before the start.',
  range_too_long: 'Choose at most {{limit}} days.',
  in_the_past: 'Choose a time in the future.',
  in_the_future: 'This time has not come yet.',
  not_clock_time: 'Enter a time, such as 18:30.',
  not_host: 'Enter only the name of the server, such as mail.example.com.',
  not_web_address: 'Enter an address that starts with https://.',
  password_again: 'Enter the password again: a server or the user has changed.',
  not_email: 'Enter an email, such as name@example.com.',
  not_login: 'Enter an email, or a phone number with its country code.',
  login_taken: 'This login already has an account.',
  wrong_password: 'This is not your password.',
  same_password: 'Choose a password that differs from the old one.',
  needs_https: 'Outside your own network the address must use https.',
  not_contact: 'Enter a phone number or an email.',
  not_slug: 'Use Latin letters, digits and hyphens, as in north-yard.',
  not_tag_name: 'Use Latin letters and digits, as in ContactPhone.',
  own_tag: 'The feed fills this tag in by itself.',
  no_parts: 'Choose at least one part.',
  not_time_zone: 'Enter an IANA time zone, such as Europe/Berlin.',
  not_currency: 'Enter a three-letter currency code, such as EUR.',
} as const;

export type FaultCode = keyof typeof faultMessages;

export interface FieldFault {
  /** A dotted path into the input, such as `lines.0.price`. */
  field: string;
  code: FaultCode;
  limit?: number;
  value?: string;
}

const isFaultCode = (message: string): message is FaultCode =>
  Object.hasOwn(faultMessages, message);

function describe(issue: z.core.$ZodIssue): Omit<FieldFault, 'field'> {
  if (isFaultCode(issue.message)) return { code: issue.message };
  switch (issue.code) {
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) {
        return { code: 'required' };
      }
      if (issue.expected === 'int') return { code: 'not_whole_number' };
      return { code: issue.expected === 'number' ? 'not_number' : 'invalid' };
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (typeof issue.input === 'number') return { code: 'too_small', limit };
      return limit === 1 ? { code: 'required' } : { code: 'too_short', limit };
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') return { code: 'too_long', limit };
      return { code: issue.origin === 'array' ? 'too_many' : 'too_big', limit };
    }
    default:
      return { code: 'invalid' };
  }
}

function faultsOf(issue: z.core.$ZodIssue): FieldFault[] {
  return issue.code === 'unrecognized_keys'
    ? issue.keys.map(key => ({
        field: [...issue.path, key].join('.'),
        code: 'unknown_field',
      }))
    : [{ field: issue.path.join('.'), ...describe(issue) }];
}

const MAX_FAULTS = 50;

/** Parses input, naming each field that is wrong. Forms and the server share it. */
export function check<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): { value: Output; faults?: undefined } | { faults: FieldFault[] } {
  const result = schema.safeParse(input, { reportInput: true });
  return result.success
    ? { value: result.data }
    : { faults: result.error.issues.flatMap(faultsOf).slice(0, MAX_FAULTS) };
}
