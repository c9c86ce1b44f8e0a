import { fileURLToPath } from 'node:url';
import { constants } from 'node:zlib';

import { compression, defineAlgorithm } from 'vite-plugin-compression2';

export const folder = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url).href);

export const precompress = () =>
  compression({
    include: /\.(js|css|wasm)$/,
    threshold: 1024,
    algorithms: [
      'gzip',
      // The top quality saves a few per cent and doubles the build's time.
      defineAlgorithm('br', {
        params: { [constants.BROTLI_PARAM_QUALITY]: 9 },
      }),
    ],
  });
