import { expect, test } from 'vitest';

import { context } from './support/server';

test("every foreign key has an index, so a deletion never scans other households' rows", async () => {
  const { rows } = await context.pool.query(`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`);

  expect(rows).toEqual([]);
});
