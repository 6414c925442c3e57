import { defineConfig } from 'vitest/config';

/** Behind UTC, far ahead of it, and off the whole hour. */
const PROCESS_TIME_ZONES = ['America/Los_Angeles', 'Pacific/Kiritimati', 'Asia/Kathmandu'];
const DATE_RULE_TESTS = ['core/test/**/*.test.ts', 'server/test/dates/**/*.test.ts'];

export default defineConfig({
  test: {
    projects: [
      ...PROCESS_TIME_ZONES.map((zone) => ({
        test: { name: zone, include: DATE_RULE_TESTS, env: { TZ: zone } },
      })),
      {
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts', 'dev/test/**/*.test.ts', 'scripts/**/*.test.ts'],
          exclude: [...DATE_RULE_TESTS, 'server/test/faults/**'],
          globalSetup: 'server/test/support/global-setup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
