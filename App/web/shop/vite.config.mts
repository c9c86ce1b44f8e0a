import { defineConfig } from 'vite';

import { folder, precompress } from '../bundling.mjs';

// A build of its own, after the app's: they share no chunk, and the app's service worker keeps none of it.
export default defineConfig({
  root: folder('shop'),
  publicDir: folder('public'),
  plugins: [precompress()],
  resolve: { alias: { '@app': folder('../app') } },
  build: {
    outDir: folder('dist'),
    emptyOutDir: false,
    copyPublicDir: false,
    rolldownOptions: { input: folder('shop/shop.html') },
  },
  logLevel: 'warn',
});
