import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const folder = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url).href);

export default defineConfig({
  root: folder('.'),
  publicDir: folder('public'),
  plugins: [rnw()],
  resolve: { alias: { '@app': folder('../app') } },
  build: { chunkSizeWarningLimit: 1500 },
  logLevel: 'warn',
});
