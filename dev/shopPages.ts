import { readFile } from 'node:fs/promises';

import type { Plugin } from 'vite';

import { SHOP_ROOT } from '@unbolt/data/storefront/paths';

const folder = new URL('../App/web/shop/', import.meta.url);

/** Serves the public pages from their sources, beside the dev entry. */
export const shopPages: Plugin = {
  name: 'shop-pages',
  configureServer(vite) {
    vite.middlewares.use(SHOP_ROOT, async (_request, response) => {
      const page = await readFile(new URL('shop.html', folder), 'utf8');
      const entry = `/@fs${folder.pathname}main.tsx`;
      response.setHeader('content-type', 'text/html');
      response.end(
        await vite.transformIndexHtml(
          '/shop.html',
          page.replace('/main.tsx', entry),
        ),
      );
    });
  },
};
