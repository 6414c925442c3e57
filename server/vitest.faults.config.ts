import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['server/test/faults/**/*.test.ts'],
    globalSetup: ['server/test/support/global-setup.ts', 'server/test/faults/support/build.ts'],
    // Each file runs two servers, which must not starve another file's into missing a deadline.
    fileParallelism: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
