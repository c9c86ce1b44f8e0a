import type { Label } from './label';
import { type Box, boxesOf, code128Modules, qrModules } from './symbols';

// Every length here is in millimetres.
export const LABEL_WIDTH = 58;
export const LABEL_HEIGHT = 40;
/** A line's height, as a multiple of its font size. */
export const LINE_HEIGHT = 1.2;

/** One dot of a 203 dpi thermal printer. Modules are whole dots, or bars print uneven. */
const DOT = 0.125;
const MARGIN = 2.5;
const QUIET_MODULES = 10;
const BARS = { y: 29, height: 8.5 };

export interface LabelText {
  text: string;
  /** Of its top left corner. */
  x: number;
  y: number;
  width: number;
  fontSize: number;
  /** Text that needs more lines ends in an ellipsis. */
  lines: number;
  isBold: boolean;
}

export interface LabelLayout {
  texts: LabelText[];
  /** The black of the QR and Code 128 symbols. */
  symbols: Box[];
}

const wholeDots = (length: number) => Math.floor(length / DOT) * DOT;

/** Empty for a code that is not ASCII, or whose bars would be too thin to scan. */
function barsOf(code: string): Box[] {
  const bars = code128Modules(code);
  if (!bars) return [];
  const width = Math.min(
    wholeDots(LABEL_WIDTH / (bars.length + 2 * QUIET_MODULES)),
    4 * DOT,
  );
  if (width < 2 * DOT) return [];
  const x = wholeDots((LABEL_WIDTH - bars.length * width) / 2);
  return boxesOf([bars], { ...BARS, x, width });
}

/** Where everything goes on a label. The PDF and the app's preview both draw this. */
export function layOutLabel({ code, title, details }: Label): LabelLayout {
  const bars = barsOf(code);
  const hasBars = bars.length > 0;
  const qr = qrModules(code);
  const module = wholeDots((hasBars ? 16 : 21) / qr.length);
  const qrLeft = LABEL_WIDTH - MARGIN - module * qr.length;
  const beside = qrLeft - 2 * MARGIN;
  const across = LABEL_WIDTH - 2 * MARGIN;
  const line = { x: MARGIN, width: beside, lines: 1, isBold: true };

  // The widest letters are about as wide as the font size, so a code is never cut.
  const fitting = (width: number) => width / code.length;
  const codeText = hasBars
    ? { y: 21.8, fontSize: Math.min(6, fitting(across)) }
    : fitting(across) >= 5
      ? { y: 26.5, fontSize: Math.min(9, fitting(across)) }
      : { y: 26, fontSize: Math.min(4.5, fitting(1.8 * across)), lines: 2 };

  const texts = [
    { ...line, text: title, y: 2, fontSize: 3, lines: 3 },
    ...details.map((text, index) => ({
      ...line,
      text,
      y: 13 + index * 2.9,
      fontSize: 2.4,
      isBold: false,
    })),
    { ...line, text: code, width: across, ...codeText },
  ];
  return {
    texts: texts.filter(({ text }) => text),
    symbols: [
      ...boxesOf(qr, { x: qrLeft, y: MARGIN, width: module, height: module }),
      ...bars,
    ],
  };
}
