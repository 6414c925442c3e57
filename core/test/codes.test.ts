import { expect, test } from 'vitest';

import { normaliseCode } from '../src/codes';

test.each(['K7PX2M', 'k7px2m', ' K7P-X2M ', 'K7P – X2M', 'к7рх2м'])('"%s" is one code', (typed) => {
  expect(normaliseCode(typed)).toBe('K7PX2M');
});
