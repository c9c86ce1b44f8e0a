import type { ExportCell } from '@unbolt/data/exports/stockTable';

/** In the order of the file's style sheet, where a cell names its style by place. */
export const cellStyles = {
  count: { format: 'General' },
  text: { format: '@' },
  money: { format: '#,##0.00' },
  heading: { format: '@', isBold: true },
  hours: { format: '0.00' },
  day: { format: 'yyyy-mm-dd' },
  moment: { format: 'yyyy-mm-dd hh:mm' },
} as const;

export type CellStyle = keyof typeof cellStyles;

/** A bare number is money, in minor units. Text is never run as a formula. */
export type Cell =
  ExportCell | { style: CellStyle; value: string | number } | null | undefined;

const DAY_MS = 24 * 60 * 60 * 1000;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

const serialOf = (iso: string) => (Date.parse(iso) - EXCEL_EPOCH) / DAY_MS;

export const headingCell = (value: string): Cell => ({
  style: 'heading',
  value,
});

export const countCell = (value: number): Cell => ({ style: 'count', value });

export const hoursCell = (minutes: number): Cell => ({
  style: 'hours',
  value: minutes / 60,
});

export const dayCell = (day: string): Cell => ({
  style: 'day',
  value: serialOf(day),
});

/** A spreadsheet's times have no zone, so they are written as a clock there shows them. */
export function momentCellsIn(timeZone: string) {
  // Swedish dates read as ISO 8601 does.
  const clock = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return (moment: string): Cell => ({
    style: 'moment',
    value: serialOf(`${clock.format(new Date(moment)).replace(' ', 'T')}Z`),
  });
}
