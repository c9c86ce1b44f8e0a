export const digitsOf = (phone: string) => phone.replace(/\D/g, '');

/** Phone systems often leave out the plus. */
export const hasCountryCode = (typed: string) =>
  /^\D*(\+|00)/.test(typed) || /^[^08]\d{10}/.test(digitsOf(typed));

/** A phone field may hold a second number, an extension or a remark. */
export const numbersIn = (typed: string) =>
  typed.split(/[,;@a-zа-яё]+|(?=\+)/i).filter(digitsOf);

/** What to hand to a dialler: never a service code or any other text. */
export function dialledAs(typed: string): string {
  const [number = ''] = numbersIn(typed.replace('(0)', ''));
  const digits = digitsOf(number);
  return hasCountryCode(number) ? `+${digits.replace(/^00/, '')}` : digits;
}
