import { context } from '../support/server';

/** The tables in which any row holds this id, in any column. */
export async function tablesNaming(id) {
  const { rows: tables } = await context.pool.query(
    "select tablename from pg_tables where schemaname = 'public' order by tablename",
  );
  const naming = [];
  for (const { tablename } of tables) {
    const query = `select from ${tablename} each_row where each_row::text like $1`;
    const { rowCount } = await context.pool.query(query, [`%${id}%`]);
    if (rowCount > 0) naming.push(tablename);
  }
  return naming;
}
