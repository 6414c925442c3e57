import { context } from '../support/server';

export const ANY_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const { rows: tables } = await context.pool.query(
  "select table_name as name from information_schema.columns where column_name = 'household_id'",
);
const EVERY_ROW = [
  "select 'households' as name, id as household_id, r::text as content from households r",
  ...tables.map(({ name }) => `select '${name}', household_id, r::text from ${name} r`),
].join(' union all ');

/** All that the database holds of a household, as one text. */
export async function rowsOfHousehold(householdId) {
  const { rows } = await context.pool.query(
    `select content from (${EVERY_ROW}) every_row where household_id = $1 order by content`,
    [householdId],
  );
  return rows.map(({ content }) => content).join('\n');
}

/** The tables in which any row holds this id, in any column. */
export async function tablesNaming(id) {
  const { rows } = await context.pool.query(
    `select distinct name from (${EVERY_ROW}) every_row where strpos(content, $1) > 0`,
    [id],
  );
  return rows.map(({ name }) => name);
}
