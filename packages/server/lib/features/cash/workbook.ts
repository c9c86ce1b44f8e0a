import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import ExcelJS from 'exceljs';

import type { CashFilter, CashTotals } from '@unbolt/data/cash/routes';
import type { CashRow } from '@unbolt/data/cash/schema';
import type { Company } from '@unbolt/data/companies/schema';
import type { FileLanguage } from '@unbolt/data/route';

import { cashWords } from './words';

interface CashBook {
  language: FileLanguage;
  company: Pick<Company, 'timeZone' | 'currency'>;
  filter: CashFilter;
  totals: CashTotals;
  rows: AsyncIterable<CashRow>;
}

const moneyColumn = { width: 16, style: { numFmt: '#,##0.00' } };
const inMajorUnits = (amount: number) => amount / 100;

/** XLSX reads `_x0041_` as "A" unless its underscore is escaped, which exceljs leaves to us. */
const literal = (cell: ExcelJS.CellValue) =>
  typeof cell === 'string'
    ? cell.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    : cell;

/** A spreadsheet's times have no zone, so they are written as the company's clock shows them. */
function wallClock(timeZone: string) {
  // Swedish dates read as ISO 8601 does.
  const clock = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return (moment: string) =>
    new Date(`${clock.format(new Date(moment)).replace(' ', 'T')}Z`);
}

async function addEntries(
  workbook: ExcelJS.Workbook,
  { language, company, rows }: CashBook,
) {
  const words = cashWords[language];
  const sheet = workbook.addWorksheet(words.cashBook, {
    views: [{ state: 'frozen', ySplit: 1 }],
  });
  const text = (header: string, width: number) => ({
    header,
    width,
    style: { numFmt: '@' },
  });
  sheet.columns = [
    { header: words.time, width: 18, style: { numFmt: 'yyyy-mm-dd hh:mm' } },
    text(words.operation, 28),
    { header: words.income, ...moneyColumn },
    { header: words.expense, ...moneyColumn },
    text(words.method, 16),
    text(words.desk, 18),
    { header: words.deal, width: 10 },
    text(words.customer, 28),
    text(words.author, 22),
    text(words.note, 48),
  ];
  sheet.getRow(1).font = { bold: true };

  const localTime = wallClock(company.timeZone);
  for await (const row of rows) {
    const source = words.sources[row.source];
    const amount = inMajorUnits(row.amount);
    const cells = [
      localTime(row.at),
      row.reversesId ? `${source} (${words.reversal})` : source,
      row.direction === 'in' ? amount : null,
      row.direction === 'out' ? amount : null,
      words.methods[row.method],
      row.deskName,
      row.dealNumber,
      row.customerName,
      row.authorName,
      row.note || null,
    ];
    sheet.addRow(cells.map(literal)).commit();
  }
  sheet.commit();
}

function addTotals(
  workbook: ExcelJS.Workbook,
  { language, company, filter, totals }: CashBook,
) {
  const words = cashWords[language];
  const sheet = workbook.addWorksheet(words.totals);
  sheet.columns = [{ width: 28 }, moneyColumn, moneyColumn];
  sheet.addRow([words.period, filter.from, filter.to]);
  sheet.addRow([words.currency, company.currency]);
  if (filter.method) sheet.addRow([words.method, words.methods[filter.method]]);
  for (const figure of ['income', 'expense', 'balance'] as const) {
    sheet.addRow([words[figure], inMajorUnits(totals[figure])]);
  }
  sheet.addRow([]);
  sheet.addRow([words.desk, words.opening, words.closing]).font = {
    bold: true,
  };
  for (const { name, opening, closing } of totals.desks) {
    sheet.addRow([literal(name), inMajorUnits(opening), inMajorUnits(closing)]);
  }
  sheet.commit();
}

export async function writeCashBook(book: CashBook): Promise<Buffer> {
  const stream = new PassThrough();
  const content = buffer(stream);
  // Shared strings are typed as text; without them exceljs types each as a formula's result.
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  await addEntries(workbook, book);
  addTotals(workbook, book);
  await workbook.commit();
  return content;
}
