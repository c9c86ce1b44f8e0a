import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@app': `${import.meta.dirname}/App/app` } },
  test: {
    include: ['{App/app,Data,packages,dev,test}/**/*.test.ts'],
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
