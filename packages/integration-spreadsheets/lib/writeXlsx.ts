import { Readable } from 'node:stream';

import { ZipFile } from 'yazl';

import type { ExportCell, ExportColumn } from '@unbolt/data/exports/stockTable';
import { shield } from '@unbolt/data/imports/table';
import { formatMoney } from '@unbolt/data/money';

const PROLOG = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Places in `cellXfs` below. */
const styles = { text: 1, money: 2, header: 3 };

/** XLSX spells what XML cannot hold as `_x0001_`, so text that looks like that is spelled too. */
const escaped = (text: string) =>
  text
    .replace(
      /[^\t\n -\ufffd]|_(?=x[\da-f]{4})/gi,
      sign =>
        `_x${sign.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replace(/[&<>"]/g, sign => `&#${sign.charCodeAt(0)};`);

const relations = (targets: Record<string, string>) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${Object.entries(
    targets,
  )
    .map(
      ([type, target]) =>
        `<Relationship Id="${type}" Type="${RELATION}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

const fixedParts = (sheetName: string) => ({
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${TYPE}.sheet.main+xml"/>
<Override PartName="/xl/styles.xml" ContentType="${TYPE}.styles+xml"/>
<Override PartName="/xl/worksheets/sheet1.xml" ContentType="${TYPE}.worksheet+xml"/>
</Types>`,
  '_rels/.rels': relations({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': relations({
    worksheet: 'worksheets/sheet1.xml',
    styles: 'styles.xml',
  }),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATION}">
<bookViews><workbookView/></bookViews>
<sheets><sheet name="${escaped(sheetName)}" sheetId="1" r:id="worksheet"/></sheets>
</workbook>`,
  'xl/styles.xml': `<styleSheet ${MAIN}>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4">
<xf numFmtId="0" fontId="0" xfId="0"/>
<xf numFmtId="49" fontId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="4" fontId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="49" fontId="1" xfId="0" applyNumberFormat="1" applyFont="1"/>
</cellXfs>
</styleSheet>`,
});

/** Column 27, counting from 0, is "AB". */
const lettersOf = (column: number): string =>
  (column < 26 ? '' : lettersOf(Math.floor(column / 26) - 1)) +
  String.fromCharCode(65 + (column % 26));

/** A text cell never runs, so it needs a shield only where an import would take one off. */
const keepingApostrophe = (text: string) =>
  /^('|=")/.test(text) ? shield(text) : text;

function rowXml(cells: ExportCell[], number: number, style = styles.text) {
  const filled = cells.map((cell, column) => {
    if (cell === '') return '';
    const place = `r="${lettersOf(column)}${number}"`;
    return typeof cell === 'number'
      ? `<c ${place} s="${styles.money}"><v>${formatMoney(cell)}</v></c>`
      : `<c ${place} s="${style}" t="inlineStr"><is><t xml:space="preserve">${escaped(keepingApostrophe(cell))}</t></is></c>`;
  });
  return `<row r="${number}">${filled.join('')}</row>`;
}

async function* sheetXml(
  columns: ExportColumn[],
  slices: AsyncIterable<ExportCell[][]>,
) {
  const widths = columns.map(
    ({ width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const headers = columns.map(({ header }) => header);
  let number = 1;
  yield `${PROLOG}<worksheet ${MAIN}>
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join('')}</cols>
<sheetData>${rowXml(headers, number, styles.header)}`;
  for await (const rows of slices) {
    yield rows.map(cells => rowXml(cells, ++number)).join('');
  }
  yield '</sheetData></worksheet>';
}

/**
 * One sheet, made as fast as it is read. exceljs is not used: its streaming
 * writer keeps every string, and does not wait for a slow reader.
 */
export function xlsxStream(
  sheetName: string,
  columns: ExportColumn[],
  slices: AsyncIterable<ExportCell[][]>,
): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  for (const [path, xml] of Object.entries(fixedParts(sheetName))) {
    zip.addBuffer(Buffer.from(PROLOG + xml), path);
  }
  const sheet = Readable.from(sheetXml(columns, slices), { objectMode: false });
  for (const source of [sheet, zip]) {
    source.on('error', (error: Error) => output.destroy(error));
  }
  output.on('close', () => sheet.destroy());
  zip.addReadStream(sheet, 'xl/worksheets/sheet1.xml', { compressionLevel: 3 });
  zip.end();
  return output;
}
