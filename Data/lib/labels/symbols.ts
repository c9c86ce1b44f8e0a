import JsBarcode from 'jsbarcode';
import { encode } from 'uqr';

/** Rows of modules, with "1" for each dark one. */
export type Modules = string[];

export const qrModules = (code: string): Modules =>
  encode(code, { ecc: 'M', boostEcc: true, border: 0 }).data.map(row =>
    row.map(Number).join(''),
  );

/** Nothing for a code that Code 128 cannot spell. */
export function code128Modules(code: string): string | undefined {
  if (!/^[ -~]+$/.test(code)) return undefined;
  const drawn: { encodings?: { data: string }[] } = {};
  JsBarcode(drawn, code, { format: 'CODE128' });
  return drawn.encodings?.[0]?.data;
}

export type Box = Record<'x' | 'y' | 'width' | 'height', number>;

/** Each run of dark modules, given the top left module's box. */
export const boxesOf = (rows: Modules, { x, y, width, height }: Box): Box[] =>
  rows.flatMap((row, line) =>
    Array.from(row.matchAll(/1+/g), ({ 0: { length }, index }) => ({
      x: x + index * width,
      y: y + line * height,
      width: length * width,
      height,
    })),
  );

export const svgPathOf = (boxes: Box[]) =>
  boxes
    .map(
      ({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`,
    )
    .join('');
