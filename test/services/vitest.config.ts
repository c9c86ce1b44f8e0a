import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/services/*.service.ts'],
    retry: process.env.CI ? 1 : 0,
    reporters: process.env.CI ? 'verbose' : 'default',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
