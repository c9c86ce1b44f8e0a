import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@app': `${import.meta.dirname}/App/app` } },
  test: {
    include: ['{App/app,Data,packages,dev,test}/**/*.test.ts'],
    maxWorkers: 2,
    // A test that passes only on its second try is still reported, as retried.
    retry: process.env.CI ? 1 : 0,
    reporters: process.env.CI ? 'verbose' : 'default',
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
