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

/** SVG path data of the dark modules, from a corner and one module's size. */
export function pathOf(
  rows: Modules,
  module: Record<'x' | 'y' | 'width' | 'height', number>,
): string {
  const { x, y, width, height } = module;
  return rows
    .flatMap((row, line) =>
      Array.from(
        row.matchAll(/1+/g),
        ({ 0: { length }, index }) =>
          `M${x + index * width} ${y + line * height}h${length * width}v${height}h${-length * width}z`,
      ),
    )
    .join('');
}
