import { fileURLToPath } from 'node:url';
import { constants } from 'node:zlib';

import type { Plugin } from 'vite';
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

/** Alone of its family it lacks `sideEffects: false`, so one context would bring it all into the first load. */
export const shakeNavigation = (): Plugin => ({
  name: 'shake-navigation',
  apply: 'build',
  transform: {
    filter: { id: /@react-navigation.core/ },
    handler: () => ({ moduleSideEffects: false }),
  },
});
