import { expect, test } from 'vitest';

import { devSourcesAmong } from './sources';

test.each(['dev/server/main.ts', '/dev/app/index.tsx', '../dev/demo-logins.ts'])(
  '%s may not be shipped',
  (source) => {
    expect(devSourcesAmong([source])).toEqual([source]);
  },
);

test.each(['/app/services/device/phone.ts', '/node_modules/some-library/dev/index.js'])(
  '%s may be shipped',
  (source) => {
    expect(devSourcesAmong([source])).toEqual([]);
  },
);
