import type ExcelJS from 'exceljs';

import type { CashFilter, CashTotals } from '@unbolt/data/cash/routes';
import type { CashRow } from '@unbolt/data/cash/schema';
import type { Company } from '@unbolt/data/companies/schema';
import type { FileLanguage } from '@unbolt/data/route';

import {
  literal,
  momentColumn,
  textColumn,
  wallClock,
  writeWorkbook,
} from '../../xlsx';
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

async function addEntries(
  workbook: ExcelJS.Workbook,
  { language, company, rows }: CashBook,
) {
  const words = cashWords[language];
  const sheet = workbook.addWorksheet(words.cashBook, {
    views: [{ state: 'frozen', ySplit: 1 }],
  });
  sheet.columns = [
    momentColumn(words.time),
    textColumn(words.operation, 28),
    { header: words.income, ...moneyColumn },
    { header: words.expense, ...moneyColumn },
    textColumn(words.method, 16),
    textColumn(words.desk, 18),
    { header: words.deal, width: 10 },
    textColumn(words.customer, 28),
    textColumn(words.author, 22),
    textColumn(words.note, 48),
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

export const writeCashBook = (book: CashBook) =>
  writeWorkbook(async workbook => {
    await addEntries(workbook, book);
    addTotals(workbook, book);
  });
