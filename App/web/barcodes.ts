import {
  BarcodeDetector,
  prepareZXingModule,
  purgeZXingModule,
} from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// Left alone, the library would fetch its wasm from a CDN.
const overrides = { locateFile: () => wasmUrl };

export async function loadDetector(): Promise<BarcodeDetector> {
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // It would remember the failed download for good.
    purgeZXingModule();
    throw error;
  }
  return new BarcodeDetector({
    formats: [
      'code_128',
      'code_39',
      'ean_13',
      'ean_8',
      'upc_a',
      'qr_code',
      'data_matrix',
    ],
  });
}
