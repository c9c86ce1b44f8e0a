import { type Cell, type CellStyle, cellStyles } from './xlsxCells';

const PROLOG = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** A file declares the formats from this id on. Those below are built in. */
const FIRST_OWN_FORMAT = 164;

const formatIds = {
  General: 0,
  '0.00': 2,
  '#,##0.00': 4,
  '@': 49,
  'yyyy-mm-dd': FIRST_OWN_FORMAT,
  'yyyy-mm-dd hh:mm': FIRST_OWN_FORMAT + 1,
};

const styleNames = Object.keys(cellStyles);

const each = <Item>(items: Item[], xmlOf: (item: Item, at: number) => string) =>
  items.map(xmlOf).join('');

/** XLSX spells what XML cannot hold as `_x0001_`, so text that looks like that is spelled too. */
const escaped = (text: string) =>
  text
    .replace(
      /[^\t\n -\ufffd]|_(?=x[\da-f]{4})/gi,
      sign =>
        `_x${sign.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replace(/[&<>"]/g, sign => `&#${sign.charCodeAt(0)};`);

export const sheetPath = (at: number) => `worksheets/sheet${at + 1}.xml`;

const relations = (links: { type: string; target: string }[]) =>
  `${PROLOG}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
${each(links, ({ type, target }, at) => `<Relationship Id="rId${at + 1}" Type="${RELATION}/${type}" Target="${target}"/>`)}
</Relationships>`;

function styleSheet() {
  const styles = Object.values(cellStyles);
  const ownFormats = Object.entries(formatIds).filter(
    ([, id]) => id >= FIRST_OWN_FORMAT,
  );
  return `${PROLOG}<styleSheet ${MAIN}>
<numFmts count="${ownFormats.length}">${each(ownFormats, ([code, id]) => `<numFmt numFmtId="${id}" formatCode="${code}"/>`)}</numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="${styles.length}">${each(styles, style => `<xf numFmtId="${formatIds[style.format]}" fontId="${'isBold' in style ? 1 : 0}" xfId="0" applyNumberFormat="1" applyFont="1"/>`)}</cellXfs>
</styleSheet>`;
}

/** Every part of a workbook but its sheets, by path. */
export const partsAround = (sheetNames: string[]) => ({
  '[Content_Types].xml': `${PROLOG}<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${TYPE}.sheet.main+xml"/>
<Override PartName="/xl/styles.xml" ContentType="${TYPE}.styles+xml"/>
${each(sheetNames, (_, at) => `<Override PartName="/xl/${sheetPath(at)}" ContentType="${TYPE}.worksheet+xml"/>`)}
</Types>`,
  '_rels/.rels': relations([
    { type: 'officeDocument', target: 'xl/workbook.xml' },
  ]),
  'xl/_rels/workbook.xml.rels': relations([
    ...sheetNames.map((_, at) => ({
      type: 'worksheet',
      target: sheetPath(at),
    })),
    { type: 'styles', target: 'styles.xml' },
  ]),
  'xl/workbook.xml': `${PROLOG}<workbook ${MAIN} xmlns:r="${RELATION}">
<bookViews><workbookView/></bookViews>
<sheets>${each(sheetNames, (name, at) => `<sheet name="${escaped(name)}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`)}</sheets>
</workbook>`,
  'xl/styles.xml': styleSheet(),
});

/** Column 27, counting from 0, is "AB". */
const lettersOf = (column: number): string =>
  (column < 26 ? '' : lettersOf(Math.floor(column / 26) - 1)) +
  String.fromCharCode(65 + (column % 26));

function cellXml(place: string, style: CellStyle, value: string | number) {
  const attributes = `r="${place}" s="${styleNames.indexOf(style)}"`;
  return typeof value === 'number'
    ? `<c ${attributes}><v>${value}</v></c>`
    : `<c ${attributes} t="inlineStr"><is><t xml:space="preserve">${escaped(value)}</t></is></c>`;
}

export function rowXml(cells: Cell[], number: number) {
  const filled = each(cells, (cell, column) => {
    if (!cell && cell !== 0) return '';
    const place = lettersOf(column) + number;
    if (typeof cell === 'string') return cellXml(place, 'text', cell);
    if (typeof cell === 'number') return cellXml(place, 'money', cell / 100);
    return cellXml(place, cell.style, cell.value);
  });
  return `<row r="${number}">${filled}</row>`;
}

const panes = {
  nothing: '',
  firstRow:
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>',
  firstRowAndColumn:
    '<pane xSplit="1" ySplit="1" topLeftCell="B2" activePane="bottomRight" state="frozen"/>',
};

/** What stays in view while the rest scrolls. */
export type Frozen = keyof typeof panes;

export const sheetStart = (widths: number[], frozen: Frozen) =>
  `${PROLOG}<worksheet ${MAIN}>
<sheetViews><sheetView workbookViewId="0">${panes[frozen]}</sheetView></sheetViews>
<cols>${each(widths, (width, at) => `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`)}</cols>
<sheetData>`;

export const SHEET_END = '</sheetData></worksheet>';
