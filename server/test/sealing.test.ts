import { expect, test } from 'vitest';
import { z } from 'zod';

import { createSealer } from '../src/sealing';

const OLD_KEY = Buffer.alloc(32, 1);
const NEW_KEY = Buffer.alloc(32, 2);
const schema = z.object({ title: z.string() });
const sealer = createSealer([OLD_KEY]);

test('a sealed value does not hold its text', () => {
  expect(sealer.seal(schema, { title: 'Museum' }).includes('Museum')).toBe(false);
});

test('a value still opens after a new key is added', () => {
  const sealed = sealer.seal(schema, { title: 'Музей' });

  expect(createSealer([NEW_KEY, OLD_KEY]).open(schema, sealed)).toEqual({ title: 'Музей' });
});

test('a hash is still found after a new key is added', () => {
  const stored = sealer.hash('K7PX2M');

  expect(createSealer([NEW_KEY, OLD_KEY]).possibleHashes('K7PX2M')).toContainEqual(stored);
});

test('an altered value is refused', () => {
  const sealed = sealer.sealBytes(Buffer.from('passport'));
  sealed[sealed.length - 1] ^= 1;

  expect(() => sealer.openBytes(sealed)).toThrow('unable to authenticate');
});

test('a value whose key is gone names the setting', () => {
  const sealed = sealer.sealBytes(Buffer.from('passport'));

  expect(() => createSealer([NEW_KEY]).openBytes(sealed)).toThrow('SEALING_KEYS');
});
