import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: import.meta.dirname,
  test: {
    include: ['./test/faults/**/*.test.ts'],
    globalSetup: ['./test/support/global-setup.ts', './test/faults/support/build.ts'],
    // Each file runs two servers, which must not starve another file's into missing a deadline.
    fileParallelism: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
