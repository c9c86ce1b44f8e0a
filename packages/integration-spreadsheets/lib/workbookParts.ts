import { posix } from 'node:path';

import SSF from 'ssf';

import { refuse } from '@unbolt/data/Problem';

import type { Archive } from './Archive';

const WORKBOOK = 'xl/workbook.xml';

/** "AB7" is in column 27, counting from 0. */
export function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) > 64; at++) {
    column = column * 26 + reference.charCodeAt(at) - 64;
  }
  return column - 1;
}

/** Gathers the runs of a string, or the value of a cell, without phonetic hints. */
export class CellText {
  private gathered = '';
  private isInText = false;
  private isInHint = false;

  open(tag: string): void {
    this.isInText = tag === 't' || tag === 'v';
    if (tag === 'rPh') this.isInHint = true;
  }

  text(text: string): void {
    if (this.isInText && !this.isInHint) this.gathered += text;
  }

  close(tag: string): void {
    this.isInText = false;
    if (tag === 'rPh') this.isInHint = false;
  }

  take(): string {
    const text = this.gathered
      .replace(/_x([\da-f]{4})_/gi, (_, code: string) =>
        String.fromCharCode(parseInt(code, 16)),
      )
      .replace(/\r\n?/g, '\n');
    this.gathered = '';
    return text;
  }
}

/** The sheets that are not hidden, in their order. */
export async function readSheets(archive: Archive) {
  if (!archive.has(WORKBOOK)) refuse('import_wrong_type');
  const paths = new Map<string | undefined, string>();
  await archive.load('xl/_rels/workbook.xml.rels', {
    open(_tag, { Id, Target = '', Type = '' }) {
      if (Type.endsWith('/worksheet'))
        paths.set(Id, posix.resolve('/xl', Target).slice(1));
    },
  });
  const sheets: { name: string; path: string }[] = [];
  await archive.load(WORKBOOK, {
    open(tag, { name = '', state = 'visible', 'r:id': id }) {
      const path = paths.get(id);
      if (tag === 'sheet' && state === 'visible' && path) {
        sheets.push({ name: name.trim().slice(0, 100), path });
      }
    },
  });
  return sheets.slice(0, 100);
}

export async function readStrings(archive: Archive): Promise<string[]> {
  const strings: string[] = [];
  const content = new CellText();
  await archive.load('xl/sharedStrings.xml', {
    open: tag => content.open(tag),
    text: text => content.text(text),
    close(tag) {
      content.close(tag);
      if (tag === 'si') strings.push(content.take());
    },
  });
  return strings;
}

export interface NumberFormat {
  pattern: string;
  isDate: boolean;
}

/** By style. A style that shows a number as it is has none. */
export async function readFormats(archive: Archive) {
  const patterns = { ...SSF.get_table() };
  const formats: (NumberFormat | undefined)[] = [];
  let isOfCells = false;
  await archive.load('xl/styles.xml', {
    open(tag, { numFmtId, formatCode = '' }) {
      if (tag === 'numFmt') patterns[Number(numFmtId)] = formatCode;
      if (tag === 'cellXfs') isOfCells = true;
      if (tag !== 'xf' || !isOfCells) return;
      const pattern = patterns[Number(numFmtId)] ?? '';
      const isPlain = /^(general|@|)$/i.test(pattern);
      formats.push(
        isPlain ? undefined : { pattern, isDate: SSF.is_date(pattern) },
      );
    },
    close(tag) {
      if (tag === 'cellXfs') isOfCells = false;
    },
  });
  return formats;
}
