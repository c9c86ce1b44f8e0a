import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { BOLD, printable, REGULAR } from '../../pdfText';
import type { PaperText, Passage } from './paperText';

type Pdf = PDFKit.PDFDocument;

const styles = {
  title: { font: BOLD, size: 20, color: '#111111' },
  total: { font: BOLD, size: 13, color: '#111111' },
  label: { font: BOLD, size: 8.5, color: '#555555' },
  body: { font: REGULAR, size: 10, color: '#111111' },
  small: { font: REGULAR, size: 8.5, color: '#555555' },
};
type Style = keyof typeof styles;

const MARGIN = 48;
const WIDTH = 499;
const GAP = 20;
const HALF = (WIDTH - GAP) / 2;
const PADDING = 6;

const columns = [
  { x: 0, width: 24, align: 'left' },
  { x: 28, width: 84, align: 'left' },
  { x: 120, width: 238, align: 'left' },
  { x: 364, width: 40, align: 'right' },
  { x: 410, width: 89, align: 'right' },
] as const;

function styled(pdf: Pdf, style: Style): Pdf {
  const { font, size, color } = styles[style];
  return pdf.font(font).fontSize(size).fillColor(color);
}

const fits = (pdf: Pdf, height: number) => pdf.y + height <= pdf.page.maxY();
const halfAt = (index: number) => MARGIN + index * (HALF + GAP);

function drawRule(pdf: Pdf, x: number, y: number, width: number): void {
  pdf
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(0.5)
    .stroke('#aaaaaa');
}

function drawPassage(
  pdf: Pdf,
  { heading, body }: Passage,
  x: number,
  width: number,
): void {
  styled(pdf, 'label').text(heading, x, pdf.y, { width });
  styled(pdf, 'body').text(printable(body), x, pdf.y + 3, {
    width,
    lineGap: 2,
  });
}

function drawParties(pdf: Pdf, parties: Passage[]): void {
  const top = pdf.y + GAP;
  const bottoms = parties.map((party, index) => {
    pdf.y = top;
    drawPassage(pdf, party, halfAt(index), HALF);
    return pdf.y;
  });
  pdf.y = Math.max(...bottoms) + GAP;
}

const cellsOf = (row: string[]) =>
  columns.map((column, index) => ({
    ...column,
    text: printable(row[index] ?? '').replace(/\s+/g, ' '),
  }));

function rowHeight(pdf: Pdf, row: string[], style: Style): number {
  styled(pdf, style);
  const heights = cellsOf(row).map(({ text, width }) =>
    pdf.heightOfString(text, { width }),
  );
  return Math.max(...heights) + 2 * PADDING;
}

function drawRow(pdf: Pdf, row: string[], style: Style): void {
  const top = pdf.y;
  const bottom = top + rowHeight(pdf, row, style);
  for (const { text, x, ...options } of cellsOf(row)) {
    pdf.text(text, MARGIN + x, top + PADDING, options);
  }
  drawRule(pdf, MARGIN, bottom, WIDTH);
  pdf.y = bottom;
}

/** The head repeats on each page, and the totals stay with the last row. */
function drawTable(pdf: Pdf, { head, rows, totals }: PaperText): void {
  drawRow(pdf, head, 'label');
  for (const row of rows) {
    const after = row === rows.at(-1) ? 3 * GAP : 0;
    if (!fits(pdf, rowHeight(pdf, row, 'body') + after)) {
      drawRow(pdf.addPage(), head, 'label');
    }
    drawRow(pdf, row, 'body');
  }
  styled(pdf, 'total').text(totals.join('\n'), MARGIN, pdf.y + 2 * PADDING, {
    width: WIDTH,
    align: 'right',
    lineGap: 4,
  });
}

/** Leaves a gap, or turns the page when too little of it is left. */
function startBlock(pdf: Pdf): void {
  pdf.y += GAP;
  if (!fits(pdf, 3 * GAP)) pdf.addPage();
}

function drawSignatures(pdf: Pdf, signatures: string[]): void {
  const y = pdf.y + 1.5 * GAP;
  signatures.forEach((signer, index) => {
    drawRule(pdf, halfAt(index), y, HALF);
    styled(pdf, 'small').text(signer, halfAt(index), y + 4, { width: HALF });
  });
}

function drawFooters(pdf: Pdf, { title, footer }: PaperText): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 1; page <= count; page++) {
    pdf.switchToPage(page - 1);
    const y = pdf.page.maxY() + 2 * PADDING;
    // With a height of its own, text in the margin starts no new page.
    const box = { width: WIDTH, height: GAP };
    styled(pdf, 'small')
      .text(footer, MARGIN, y, box)
      .text(`${title} · ${page} / ${count}`, MARGIN, y, {
        ...box,
        align: 'right',
      });
  }
}

export function drawPaper(paper: PaperText): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    font: REGULAR,
    bufferPages: true,
    lang: paper.language,
    info: { Title: paper.title, Creator: 'Unbolt' },
  });
  styled(pdf, 'title').text(paper.title);
  styled(pdf, 'body').text(paper.date);
  drawParties(pdf, paper.parties);
  drawTable(pdf, paper);
  for (const note of paper.notes) {
    startBlock(pdf);
    drawPassage(pdf, note, MARGIN, WIDTH);
  }
  startBlock(pdf);
  drawSignatures(pdf, paper.signatures);
  drawFooters(pdf, paper);
  pdf.end();
  return buffer(pdf);
}
