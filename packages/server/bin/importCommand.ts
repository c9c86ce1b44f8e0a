import { stat } from 'node:fs/promises';

import { Command, Option } from 'commander';

import { columnsOf } from '@unbolt/data/imports/columns';
import { unusedColumns } from '@unbolt/data/imports/layout';
import {
  type Choices,
  type ImportSubject,
  importSubjects,
} from '@unbolt/data/imports/schema';
import { encodings } from '@unbolt/data/imports/table';
import { formatMoney } from '@unbolt/data/money';
import { codeKey } from '@unbolt/data/search/folding';

import type { Database } from '../lib/database/connect';
import type { LocalResult } from '../lib/features/imports/importLocalFile';
import { CompanyData } from '../lib/records/CompanyData';
import { SetupError } from '../lib/SetupError';

export interface ImportOptions extends Pick<Choices, 'encoding' | 'sheet'> {
  company: string;
  kind?: ImportSubject;
  warehouse?: string;
  dryRun?: boolean;
  json?: boolean;
}

export const importCommand = new Command('import')
  .description('import parts, donors or customers from a CSV or XLSX file')
  .argument('<file>')
  .requiredOption('--company <id>', "the company's id")
  .option('--dry-run', 'say what would happen, and change nothing')
  .option('--json', 'print the result as JSON')
  .addOption(
    new Option('--kind <kind>', 'by default told from the headers').choices(
      importSubjects,
    ),
  )
  .addOption(
    new Option('--encoding <name>', 'by default told from the file').choices(
      encodings,
    ),
  )
  .option('--sheet <name>', "a workbook's sheet")
  .option(
    '--warehouse <name>',
    'for rows that name none; by default the first',
  );

async function warehouseNamed(data: CompanyData, name: string) {
  const inUse = await data
    .records('warehouse')
    .where('archived', '=', false)
    .execute();
  const found = inUse.find(each => codeKey(each.name) === codeKey(name));
  if (!found)
    throw new SetupError(`The company has no warehouse named ${name}.`);
  return found.id;
}

/** Quoted, so that a cell cannot steer the terminal. */
const quoted = (text: string) => JSON.stringify(text);

function inWords({ layout, tally, notes }: LocalResult, isDryRun: boolean) {
  const { subject, columns, sheets, sheet } = layout;
  const unused = unusedColumns(layout).map(({ header }) => quoted(header));
  const used = columns.flatMap(({ header, field }) =>
    field ? `${quoted(header)} as ${columnsOf[subject][field]?.names[0]}` : [],
  );
  const { created, updated, unchanged, skipped, refused, value, photos } =
    tally;
  return [
    sheets.length > 1 &&
      `Read the sheet ${quoted(sheet ?? '')} of ${sheets.map(quoted).join(', ')}.`,
    `Columns of ${subject}: ${used.join(', ')}.`,
    unused.length > 0 && `Unused columns: ${unused.join(', ')}.`,
    ...notes.map(
      ({ row, outcome, column, value: cell, text }) =>
        `Row ${row}, ${outcome}${column && `, column ${quoted(column)}, value ${quoted(cell)}`}: ${quoted(text).slice(1, -1)}`,
    ),
    `Created ${created}, updated ${updated}, unchanged ${unchanged}, skipped ${skipped}, refused ${refused}.`,
    subject === 'items' &&
      `The new parts are worth ${formatMoney(value)}. New donors: ${tally.newDonors}, warehouses: ${tally.newWarehouses}, shelves: ${tally.newShelves}.`,
    subject === 'customers' && `Opening balances: ${formatMoney(value)}.`,
    photos > 0 && `Photo links for the server to fetch: ${photos}.`,
    isDryRun && 'This was a dry run: nothing was changed.',
  ]
    .filter(Boolean)
    .join('\n');
}

const asJson = ({ layout, tally, notes }: LocalResult, dryRun: boolean) =>
  JSON.stringify({
    kind: layout.subject,
    dryRun,
    ...tally,
    encoding: layout.encoding,
    sheet: layout.sheet,
    columns: layout.columns,
    unusedColumns: unusedColumns(layout).map(({ header }) => header),
    notes,
  });

export async function runImport(
  database: Database,
  file: string,
  options: ImportOptions,
): Promise<void> {
  const {
    kind: subject,
    encoding,
    sheet,
    warehouse,
    dryRun: isDryRun = false,
  } = options;
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new SetupError(`There is no file at ${file}.`);
  const data = new CompanyData(database.sql, options.company.toLowerCase());
  const warehouseId = warehouse
    ? await warehouseNamed(data, warehouse)
    : undefined;

  // Loaded here, so that the other commands start without the readers.
  const { importLocalFile } =
    await import('../lib/features/imports/importLocalFile');
  const choices = { subject, encoding, sheet, warehouseId, isDryRun };
  const result = await importLocalFile(database, data.companyId, file, choices);
  console.log((options.json ? asJson : inWords)(result, isDryRun));
}
