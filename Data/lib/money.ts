/** 9 999 999 999.99: sums of thousands of such amounts are still exact. */
export const MAX_MONEY = 999_999_999_999;

export type MoneyFault = 'not_money' | 'third_decimal' | 'money_too_big';

const TYPED_AMOUNT = /^(\d{1,3}(?:\s+\d{3})+|\d*)(?:[.,](\d*))?$/;

/** Reads an amount as people type it into minor units, without a float. */
export function parseMoney(typed: string): number | MoneyFault {
  const [, whole = '', fraction = ''] = TYPED_AMOUNT.exec(typed.trim()) ?? [];
  if (!whole && !fraction) return 'not_money';
  if (fraction.length > 2) return 'third_decimal';
  const amount = Number(whole.replace(/\s/g, '') + fraction.padEnd(2, '0'));
  return amount > MAX_MONEY ? 'money_too_big' : amount;
}

/** For fields and files: 150000 is "1500" and 150050 is "1500.50". */
export function formatMoney(amount: number): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  const whole = `${amount < 0 ? '−' : ''}${digits.slice(0, -2)}`;
  return digits.endsWith('00') ? whole : `${whole}.${digits.slice(-2)}`;
}

/** For reading. Up to five digits are taken in at a glance; more are set in threes. */
export const displayMoney = (amount: number) =>
  formatMoney(amount).replace(/\d{6,}/, whole =>
    whole.replace(/\B(?=(\d{3})+$)/g, '\u00a0'),
  );

/** Changes an amount by a whole percentage, rounding half a minor unit up. */
export function changeByPercent(amount: number, percent: number): number {
  const hundredths = amount * (100 + percent) + 50;
  return (hundredths - (hundredths % 100)) / 100;
}

export function sum(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}
