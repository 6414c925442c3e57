import { expect, test } from 'vitest';

import { describeFailure } from '../src/failures';

test('a described failure holds no line of its message', () => {
  const error = new Error('Failed query\nparams: Secret diary\n    at the dentist');

  expect(JSON.stringify(describeFailure(error))).not.toMatch(/Secret|dentist/);
});

test('a described failure keeps the code of its cause', () => {
  const cause = Object.assign(new Error('duplicate key'), { code: '23505' });

  expect(describeFailure(new Error('Failed query', { cause })).code).toBe('23505');
});
