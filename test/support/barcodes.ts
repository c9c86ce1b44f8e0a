import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const THERMAL_PRINTER_DPI = 203;
const wasmFile = createRequire(import.meta.url).resolve(
  'zxing-wasm/reader/zxing_reader.wasm',
);
let renderer;
let decoder;

/** A page of a PDF as a PNG, no sharper than a label printer makes it. */
export async function printPage(pdf, page = 1) {
  renderer ??= PDFiumLibrary.init();
  const document = await (await renderer).loadDocument(new Uint8Array(pdf));
  const { data, width, height } = await document
    .getPage(page - 1)
    .render({ scale: THERMAL_PRINTER_DPI / 72, render: 'bitmap' });
  document.destroy();
  return sharp(data, { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();
}

/** What a scanner reads off a printed page: `{ code128, qr }`, each a sorted list of texts. */
export async function scanPage(pdf, page = 1) {
  // Without its own copy, the library would download one.
  decoder ??= readFile(wasmFile).then(wasmBinary =>
    prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true }),
  );
  await decoder;
  const png = await printPage(pdf, page);
  const read = async format =>
    (await readBarcodes(png, { formats: [format] }))
      .map(({ text }) => text)
      .sort();
  return { code128: await read('Code128'), qr: await read('QRCode') };
}
