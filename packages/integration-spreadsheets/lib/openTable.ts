import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { requireImportBytes } from '@unbolt/data/imports/table';
import { refuse } from '@unbolt/data/Problem';

import { openCsv } from './readCsv';
import { openXlsx } from './readXlsx';
import type { Table, TableOptions } from './Table';

const SAMPLE_BYTES = 128 * 1024;

const ZIP = /^PK\x03\x04/; // eslint-disable-line no-control-regex
const OLD_EXCEL_PDF_PICTURE_OR_MARKUP =
  /^(\xd0\xcf.\xe0|%PDF|\xff\xd8\xff|\x89PNG|(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html|table))/i;

/** A CSV or an XLSX file, told by its content and not by its name. */
export async function openTable(
  path: string,
  options: TableOptions,
): Promise<Table> {
  const { size } = await stat(path);
  requireImportBytes(size);
  const sample = await buffer(
    createReadStream(path, { end: SAMPLE_BYTES - 1 }),
  );
  const start = sample.toString('latin1', 0, 64);
  if (OLD_EXCEL_PDF_PICTURE_OR_MARKUP.test(start)) refuse('import_wrong_type');
  return ZIP.test(start)
    ? openXlsx(path, options)
    : openCsv(path, sample, options);
}
