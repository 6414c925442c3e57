import { Refusal } from '../refusal';

/** The row that a query for one record found. A record that one may not see is not found. */
export function onlyRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Refusal('notFound');
  return row;
}
