import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

import PDFDocument from 'pdfkit';

import type { Label } from '@unbolt/data/labels/label';
import {
  LABEL_HEIGHT,
  LABEL_WIDTH,
  layOutLabel,
  LINE_HEIGHT,
} from '@unbolt/data/labels/layout';
import { a4Sheet, type LabelPaper } from '@unbolt/data/labels/schema';

import { BOLD, printable, REGULAR } from '../../pdfText';

const POINTS_PER_MM = 72 / 25.4;

const papers = {
  a4: { ...a4Sheet, page: [210, 297] },
  roll: {
    columns: 1,
    rows: 1,
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    left: 0,
    top: 0,
    gap: 0,
    page: [LABEL_WIDTH, LABEL_HEIGHT],
  },
};

function drawLabel(pdf: PDFKit.PDFDocument, label: Label): void {
  const { texts, symbols } = layOutLabel(label);
  // As one piece: pdfkit keeps a buffer for each call, and a label has 150 boxes.
  const boxes = symbols.map(
    box => `${box.x} ${box.y} ${box.width} ${box.height} re`,
  );
  pdf.addContent(boxes.join('\n')).fill('black');
  for (const { text, x, y, width, fontSize, lines, isBold } of texts) {
    pdf
      .font(isBold ? BOLD : REGULAR)
      .fontSize(fontSize)
      .text(printable(text), x, y, {
        width,
        height: lines * fontSize * LINE_HEIGHT,
        ellipsis: true,
      });
  }
}

export async function drawLabels(
  labels: Label[],
  paper: LabelPaper,
  skip: number,
): Promise<Buffer> {
  const { columns, rows, width, height, left, top, gap, page } = papers[paper];
  const scale = Math.min(width / LABEL_WIDTH, height / LABEL_HEIGHT);
  const inset = (width - scale * LABEL_WIDTH) / 2;
  const pdf = new PDFDocument({
    size: page.map(side => side * POINTS_PER_MM),
    margin: 0,
    font: REGULAR,
    autoFirstPage: false,
  });
  const content = buffer(pdf);
  for (const [index, label] of labels.entries()) {
    const cell = (index + skip) % (columns * rows);
    if (index === 0 || cell === 0) pdf.addPage();
    pdf
      .save()
      .scale(POINTS_PER_MM)
      .translate(
        left + inset + (cell % columns) * (width + gap),
        top + Math.floor(cell / columns) * height,
      )
      .scale(scale);
    drawLabel(pdf, label);
    pdf.restore();
    // A long batch must not hold up other requests.
    await setImmediate();
  }
  pdf.end();
  return content;
}
