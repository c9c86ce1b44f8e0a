import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';

import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import Papa from 'papaparse';

import {
  type Encoding,
  encodings,
  type TableRow,
} from '@unbolt/data/imports/table';
import { refuse } from '@unbolt/data/Problem';

import {
  HEAD_ROWS,
  headOf,
  MAX_ROW_LENGTH,
  type Table,
  type TableOptions,
} from './Table';

// With Windows-1252 among them, a few Russian letters would pass for accents.
const detectEncodings = [
  'UTF-8',
  'UTF-8-SIG',
  'UTF-16',
  'windows-1251',
  'UTF-16LE',
  'UTF-16BE',
];
const SEPARATORS = [';', '\t', '|', ','];

/** Plain ASCII says nothing, and may go on for megabytes. */
async function encodingOf(path: string): Promise<Encoding> {
  for await (const chunk of createReadStream(path) as AsyncIterable<Buffer>) {
    if (isAscii(chunk) && !chunk.includes(0)) continue;
    const found = detect(chunk, { detectEncodings, minimumThreshold: 0 });
    const name = found.encoding?.toLowerCase();
    return encodings.find(encoding => name?.startsWith(encoding)) ?? 'utf-8';
  }
  return 'utf-8';
}

const oneKindOfBreak = (text: string) => text.replace(/\r\r?\n|\r/g, '\n');

const rowsFrom = (records: string[][], before: number): TableRow[] =>
  records.flatMap((cells, index) =>
    cells.some(cell => cell.trim())
      ? { number: before + index + 1, cells }
      : [],
  );

/** The one that shows the most known headers, or else splits the most rows. */
function separatorOf(sample: string, { score }: TableOptions): string {
  const merits = SEPARATORS.map(delimiter => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n' });
    const head = rowsFrom(data, 0).slice(0, HEAD_ROWS);
    const split = head.filter(({ cells }) => cells.length > 1);
    return score(head) * (HEAD_ROWS + 1) + split.length;
  });
  return SEPARATORS[merits.indexOf(Math.max(...merits))] ?? ',';
}

async function* readRows(path: string, encoding: Encoding, delimiter: string) {
  const decoder = iconv.getDecoder(encoding);
  const parser = new Papa.Parser({ delimiter, newline: '\n' });
  let rest = '';
  let count = 0;

  function take(more: string, isLast: boolean) {
    // A chunk can end between the two characters of a line break.
    const whole = rest + more;
    const held = !isLast && whole.endsWith('\r') ? '\r' : '';
    const text = oneKindOfBreak(whole.slice(0, whole.length - held.length));
    const { data, errors, meta } = parser.parse(
      text,
      0,
      !isLast,
    ) as Papa.ParseResult<string[]>;
    // After a stray quote nobody can say where the next row begins.
    const broken = errors.find(({ row = 0 }) => row < data.length);
    if (broken)
      refuse('import_broken_quotes', { row: count + (broken.row ?? 0) + 1 });
    const rows = rowsFrom(data, count);
    count += data.length;
    rest = text.slice(meta.cursor) + held;
    if (rest.length > MAX_ROW_LENGTH)
      refuse('import_long_row', { row: count + 1 });
    return rows;
  }

  for await (const chunk of createReadStream(path) as AsyncIterable<Buffer>) {
    yield take(decoder.write(chunk), false);
  }
  yield take(`${decoder.end() ?? ''}\n`, true);
}

export async function openCsv(
  path: string,
  start: Buffer,
  options: TableOptions,
): Promise<Table> {
  const encoding = options.encoding ?? (await encodingOf(path));
  const sample = oneKindOfBreak(iconv.decode(start, encoding));
  const separator = separatorOf(sample, options);
  const rows = () => readRows(path, encoding, separator);
  return {
    encoding,
    sheets: [],
    sheet: null,
    head: await headOf(rows()),
    rows,
  };
}
