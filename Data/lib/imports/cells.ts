import { parseMoney } from '../money';
import { Unreadable } from './notes';
import type { TypedCell } from './table';

export interface CellContext {
  /** The company's. */
  currency: string;
  /** Absent for a cell of plain text. */
  typed?: TypedCell;
}

/** Gets trimmed text that is not empty. Gives nothing for a cell that says "none". */
export type CellReader<Value> = (
  text: string,
  context: CellContext,
) => Value | Unreadable | undefined;

const DASH = /^[-–—]$/;

/** How headers and the words of a choice are compared. */
export const wordKey = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/[^a-zа-я0-9]/g, '');

export const asText: CellReader<string> = text => text;

/** For a field that a form shows on one line. */
export const asLine: CellReader<string> = text =>
  DASH.test(text)
    ? undefined
    : text.replace(/\s+/g, gap => (/[^ ]/.test(gap) ? ' ' : gap));

/** "4,36E+15", "50011.0" and "50,011". */
const WRITTEN_AS_NUMBER =
  /^(\d([.,]\d+)?E\+\d+|\d+[.,]0|[1-9]\d{0,2}([,\u00a0\u202f]\d{3})+)$/i;
const MONTH =
  '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|янв|фев|мар|апр|май|июн|июл|авг|сен|окт|ноя|дек)';
const DATE = new RegExp(
  `^([0-3]?\\d([./])[0-3]?\\d\\2(19|20)\\d\\d|[0-3]?\\d[-.]${MONTH}(-\\d\\d)?|${MONTH}[-.]\\d\\d)$`,
  'i',
);

/** An article, a part number or a phone: text that a spreadsheet likes to "correct". */
export const asCode: CellReader<string> = (text, { typed }) => {
  if (DASH.test(text)) return undefined;
  if (typed?.type === 'date' || DATE.test(text)) {
    return new Unreadable('became_date');
  }
  // A number keeps 15 digits, and no zeros at the end of its fraction.
  const hasLostDigits =
    typed?.type === 'number' &&
    (typed.value >= 1e15 || (typed.value % 1 !== 0 && !typed.hasFormat));
  return hasLostDigits || WRITTEN_AS_NUMBER.test(text)
    ? new Unreadable('mangled_number')
    : text;
};

const split = (text: string, separator: RegExp) =>
  text
    .split(separator)
    .map(entry => entry.trim())
    .filter(entry => entry && !DASH.test(entry));

export const asCodes: CellReader<string[]> = (text, context) => {
  const whole = asCode(text, context);
  return typeof whole === 'string' ? split(text, /[,;|\n]/) : whole;
};

export const asLines: CellReader<string[]> = text =>
  DASH.test(text) ? undefined : split(text, /\n/);

/** A comma inside a link stays, since only a new link or a space ends one. */
export const asLinks: CellReader<string[]> = text => [
  ...new Set(split(text, /[,;|]\s|[,;|\s](?=https?:)|[,;|]$|\n/i)),
];

const currencySigns: Record<string, RegExp> = {
  RUB: /^(₽|р|руб|рублей|rur)$/,
  BYN: /^(р|руб|br)$/,
  KZT: /^(₸|тг|тенге)$/,
  UAH: /^(₴|грн)$/,
  USD: /^\$$/,
  CAD: /^\$$/,
  AUD: /^\$$/,
  EUR: /^€$/,
  GBP: /^£$/,
};

/** Nothing when the sign is not a currency's. */
export function whoseCurrency(sign: string, currency: string) {
  const bare = sign.toLowerCase().replace(/\.$/, '');
  const isOf = (code: string) =>
    bare === code.toLowerCase() || currencySigns[code]?.test(bare);
  if (isOf(currency)) return 'ours';
  return Object.keys(currencySigns).some(isOf) ? 'other' : undefined;
}

const AMOUNT = /^([^\d.,]*)([\d.,](?:[\d.,\s'’]*\d)?)(\D*)$/;

/** "1,250.50" and "1.250,50" lose their marks of thousands. A lone "1,250" could be either. */
function withoutGroups(digits: string): string | undefined {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return undefined;
  const [, mark] =
    /^[1-9]\d{0,2}([.,'’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/.exec(digits) ??
    [];
  return mark ? digits.replaceAll(mark, '') : digits;
}

function minorUnits(digits: string) {
  const amount = parseMoney(digits.replace(/([.,]\d\d)0+$/, '$1'));
  return typeof amount === 'number' ? amount : new Unreadable(amount);
}

export const asMoney: CellReader<number> = (text, { typed, currency }) => {
  if (typed?.type === 'date') return new Unreadable('became_date');
  if (typed?.type === 'number') {
    return typed.value < 0
      ? new Unreadable('negative_amount')
      : minorUnits(String(typed.value));
  }
  if (DASH.test(text)) return undefined;
  const [, before = '', digits, after = ''] = AMOUNT.exec(text) ?? [];
  if (!digits) return new Unreadable('not_money');
  if (/[-−–(]/.test(before)) return new Unreadable('negative_amount');

  const sign = (before + after).trim();
  const whose = sign ? whoseCurrency(sign, currency) : 'ours';
  if (whose === 'other') return new Unreadable('other_currency', currency);
  if (!whose) return new Unreadable('not_money');
  const plain = withoutGroups(digits);
  return plain ? minorUnits(plain) : new Unreadable('ambiguous_amount');
};

const WHOLE =
  /^(\d{1,3}(?:[\s.,'’]\d{3})+|\d+)(?:[.,]00?)?\s*(?:км|km|шт|pcs|г|год)?\.?$/i;

export const asWhole: CellReader<number> = (text, { typed }) => {
  if (typed?.type === 'date') return new Unreadable('became_date');
  if (typed?.type === 'number') return typed.value;
  if (DASH.test(text)) return undefined;
  const [, digits] = WHOLE.exec(text) ?? [];
  return digits
    ? Number(digits.replace(/\D/g, ''))
    : new Unreadable('not_whole_number');
};

/** One year, however it is spelled, or the span of a part that fits many cars. */
export const asYears: CellReader<string> = (text, context) => {
  const year = asWhole(text, context);
  if (typeof year === 'number') return String(year);
  return year?.cause === 'not_whole_number' ? asLine(text, context) : year;
};

/** The English name, the Russian name, and then other spellings. */
export type Names = readonly [en: string, ru: string, ...others: string[]];

/** Bazon writes a code and its wording together, as in "L:Левый руль". */
export function asOneOf<Value extends string>(
  words: Record<Value, Names>,
): CellReader<Value> {
  const values = new Map(
    (Object.keys(words) as Value[]).flatMap(value =>
      [value, ...words[value]].map(word => [wordKey(word), value] as const),
    ),
  );
  return text =>
    DASH.test(text)
      ? undefined
      : (values.get(wordKey(text.replace(/:.*/, ''))) ??
        new Unreadable('unknown_word'));
}
