import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import ExcelJS from 'exceljs';

export const textColumn = (header: string, width: number) => ({
  header,
  width,
  style: { numFmt: '@' },
});

export const momentColumn = (header: string) => ({
  header,
  width: 18,
  style: { numFmt: 'yyyy-mm-dd hh:mm' },
});

/** XLSX reads `_x0041_` as "A" unless its underscore is escaped, which exceljs leaves to us. */
export const literal = (cell: ExcelJS.CellValue) =>
  typeof cell === 'string'
    ? cell.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    : cell;

/** A spreadsheet's times have no zone, so they are written as the company's clock shows them. */
export function wallClock(timeZone: string) {
  // Swedish dates read as ISO 8601 does.
  const clock = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return (moment: string) =>
    new Date(`${clock.format(new Date(moment)).replace(' ', 'T')}Z`);
}

/** `fill` adds the sheets and commits each. */
export async function writeWorkbook(
  fill: (workbook: ExcelJS.Workbook) => unknown,
): Promise<Buffer> {
  const stream = new PassThrough();
  const content = buffer(stream);
  // Shared strings are typed as text; without them exceljs types each as a formula's result.
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  await fill(workbook);
  await workbook.commit();
  return content;
}
