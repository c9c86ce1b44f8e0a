import type { CashFilter, CashTotals } from '@unbolt/data/cash/routes';
import type { CashRow } from '@unbolt/data/cash/schema';
import type { Company } from '@unbolt/data/companies/schema';
import type { FileLanguage } from '@unbolt/data/route';
import {
  type Sheet,
  xlsxStream,
} from '@unbolt/integration-spreadsheets/writeXlsx';
import {
  type Cell,
  countCell,
  headingCell,
  momentCellsIn,
} from '@unbolt/integration-spreadsheets/xlsxCells';

import { bytesOf } from '../../bytesOf';
import { cashWords } from './words';

interface CashBook {
  language: FileLanguage;
  company: Pick<Company, 'timeZone' | 'currency'>;
  filter: CashFilter;
  totals: CashTotals;
  pages: AsyncIterable<CashRow[]>;
}

const MONEY_WIDTH = 16;

async function* entrySlices({ language, company, pages }: CashBook) {
  const words = cashWords[language];
  const momentCell = momentCellsIn(company.timeZone);
  function cellsOf(row: CashRow): Cell[] {
    const source = words.sources[row.source];
    return [
      momentCell(row.at),
      row.reversesId ? `${source} (${words.reversal})` : source,
      row.direction === 'in' ? row.amount : null,
      row.direction === 'out' ? row.amount : null,
      words.methods[row.method],
      row.deskName,
      row.dealNumber ? countCell(row.dealNumber) : null,
      row.customerName,
      row.authorName,
      row.note,
    ];
  }
  for await (const rows of pages) yield rows.map(cellsOf);
}

function entriesSheet(book: CashBook): Sheet {
  const words = cashWords[book.language];
  return {
    name: words.cashBook,
    frozen: 'firstRow',
    columns: [
      { header: words.time, width: 18 },
      { header: words.operation, width: 28 },
      { header: words.income, width: MONEY_WIDTH },
      { header: words.expense, width: MONEY_WIDTH },
      { header: words.method, width: 16 },
      { header: words.desk, width: 18 },
      { header: words.deal, width: 10 },
      { header: words.customer, width: 28 },
      { header: words.author, width: 22 },
      { header: words.note, width: 48 },
    ],
    slices: entrySlices(book),
  };
}

function totalsSheet({ language, company, filter, totals }: CashBook): Sheet {
  const words = cashWords[language];
  const rows: Cell[][] = [
    [words.period, filter.from, filter.to],
    [words.currency, company.currency],
    ...(filter.method ? [[words.method, words.methods[filter.method]]] : []),
    [words.income, totals.income],
    [words.expense, totals.expense],
    [words.balance, totals.balance],
    [],
    [words.desk, words.opening, words.closing].map(headingCell),
    ...totals.desks.map(desk => [desk.name, desk.opening, desk.closing]),
  ];
  return {
    name: words.totals,
    frozen: 'nothing',
    columns: [{ width: 28 }, { width: MONEY_WIDTH }, { width: MONEY_WIDTH }],
    slices: [rows],
  };
}

/** Made whole before it is sent, so that a slow download cannot part the entries from their totals. */
export const writeCashBook = (book: CashBook) =>
  bytesOf(xlsxStream([entriesSheet(book), totalsSheet(book)]));
