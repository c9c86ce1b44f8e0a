import { check } from '../faults';
import type { Column } from './Column';
import { exactValue } from './exact';
import { Unreadable } from './notes';
import { type Cell, detached, textOf, unshield } from './table';

const FORMULA_ERROR =
  /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|Н\/Д|ССЫЛКА!|ЗНАЧ!|ИМЯ\?|ДЕЛ\/0!|#{3,})$/;
/** "Citroлn": what the accents of a Western file look like in Windows-1251. */
const MISREAD_ACCENT = /[A-Za-z][бвгджзийклмнптфц-яЯ]|[БДЖЗЙЦЬЉЋ][a-z]/;
const MAX_REMEMBERED = 1000;
const MAX_REMEMBERED_LENGTH = 100;

/** `="00731"` is how some programs keep a spreadsheet from dropping zeros. */
const unwrapped = (text: string) =>
  text.startsWith('=')
    ? (/^="([^"]*)"$/.exec(text)?.[1] ?? text).trim()
    : unshield(text);

export function checked({ schema }: Column, value: unknown) {
  if (!schema || value === undefined || value instanceof Unreadable)
    return value;
  // `check` is several times slower, so it only words a failure.
  const { success, data } = schema.safeParse(value);
  if (success) return data;
  const [fault] = check(schema, value).faults ?? [];
  return new Unreadable(fault?.code ?? 'invalid', fault?.limit);
}

/** Gives a cell's value, nothing for an empty one, or an `Unreadable`. */
export function columnReader(
  column: Column,
  currency: string,
  mayBeWestern: boolean,
) {
  function read(cell: Cell): unknown {
    const text = unwrapped(textOf(cell));
    if (!text) return undefined;
    if (
      text.includes('\ufffd') ||
      (mayBeWestern && MISREAD_ACCENT.test(text))
    ) {
      return new Unreadable('wrong_encoding');
    }
    const exact = column.schema && exactValue(text);
    if (exact) return checked(column, exact);
    const typed = typeof cell === 'string' ? undefined : cell;
    return typed?.type === 'error' || FORMULA_ERROR.test(text)
      ? new Unreadable('formula_error')
      : checked(column, column.read(text, { typed, currency }));
  }

  // Most columns repeat a few values: makes, sides, prices, counts.
  const remembered = new Map<string, unknown>();
  return (cell?: Cell): unknown => {
    if (!cell) return undefined;
    if (typeof cell !== 'string' || cell.length > MAX_REMEMBERED_LENGTH)
      return read(cell);
    const known = remembered.get(cell);
    if (known !== undefined) return known;
    if (remembered.size >= MAX_REMEMBERED) return read(cell);
    const text = detached(cell);
    return remembered.set(text, read(text)).get(text);
  };
}
