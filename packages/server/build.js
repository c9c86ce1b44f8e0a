import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

const [outdir = 'dist'] = process.argv.slice(2);
await rm(outdir, { recursive: true, force: true });

// One bundle starts faster and holds less memory than a tree of modules.
await build({
  entryPoints: ['bin/serve.ts', 'bin/importThread.ts'],
  outdir,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // These load native code or their own files.
  external: [
    '@node-rs/argon2',
    'graphile-worker',
    'koffi',
    'pg-native',
    'pdfkit',
    'sharp',
    // Bundled, a CommonJS package has no named exports for `import()` to give.
    'undici',
  ],
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});
