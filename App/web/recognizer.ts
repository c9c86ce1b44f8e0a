import languageUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import type { Worker } from 'tesseract.js';
import workerPath from 'tesseract.js/dist/worker.min.js?url';
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';

import type { Recognizer } from '@app/device/Recognizer';

/** A larger picture takes seconds more and reads no better. */
const LONGEST_SIDE = 1600;

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  return new Promise((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath,
      corePath,
      langPath: languageUrl.slice(0, languageUrl.lastIndexOf('/')),
      // The page's security policy allows no script from a blob.
      workerBlobURL: false,
      // A failed download of the language is reported here alone.
      errorHandler: reject,
    }).then(resolve, reject);
  });
}

/** The browser decodes the photo, which also turns it upright. */
async function draw(uri: string): Promise<OffscreenCanvas> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const scale = Math.min(1, LONGEST_SIDE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export const recognizer: Recognizer = {
  async readText(uri) {
    const picture = await draw(uri);
    const worker = await startWorker();
    try {
      // Without one it estimates the resolution, and says so on the console.
      await worker.setParameters({ user_defined_dpi: '300' });
      const { data } = await worker.recognize(picture, { rotateAuto: true });
      return data.text;
    } finally {
      await worker.terminate();
    }
  },
};
