import type { ChildLogin } from '@pencilled/core/accounts';
import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { Viewer } from '../access';
import { type Context, inTransaction } from '../context';
import { onlyRow } from '../db/rows';
import { logins, sessions } from '../db/tables/accounts';
import { modelCalls } from '../db/tables/model-calls';
import { findChild } from '../family/members';
import { changeHousehold } from '../household/changes';
import { closeSockets } from '../live/publish';

/** Parents learn which of their codes became a login, and nothing of its devices or its chat. */
export async function listChildLogins(
  context: Context,
  parent: Viewer,
  childId: string,
): Promise<ChildLogin[]> {
  const child = await findChild(context, parent.householdId, childId);
  const rows = await context.db
    .select({ id: logins.id, admittedBy: logins.admittedBy, createdAt: logins.createdAt })
    .from(logins)
    .where(eq(logins.memberId, child.id))
    .orderBy(logins.createdAt, logins.id);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Sessions and the private chat go with the row. No key ties the chat's count of calls to it. */
export async function eraseLogins({ db }: Context, which: SQL): Promise<void> {
  const ids = db.select({ id: logins.id }).from(logins).where(which);
  await db.delete(modelCalls).where(inArray(modelCalls.id, ids));
  await db.delete(logins).where(which);
}

/** For a code that someone other than the child used, such as a parent who has since left. */
export function endChildLogin(outer: Context, { householdId }: Viewer, id: string): Promise<void> {
  return changeHousehold(outer, householdId, async (context) => {
    const isIt = and(eq(logins.householdId, householdId), eq(logins.id, id));
    const { memberId } = onlyRow(await context.db.select().from(logins).where(isIt));
    await findChild(context, householdId, memberId);
    await eraseLogins(context, eq(logins.id, id));
    await closeSockets(context, householdId, [{ loginId: id }]);
  });
}

/** For a child's lost phone. The logins stay, so a recovery code brings the private chat back. */
export function signOutChild(outer: Context, parent: Viewer, childId: string): Promise<void> {
  return inTransaction(outer, async (context) => {
    const { db } = context;
    const child = await findChild(context, parent.householdId, childId);
    const theirLogins = db
      .select({ id: logins.id })
      .from(logins)
      .where(eq(logins.memberId, child.id));
    await db.delete(sessions).where(inArray(sessions.loginId, theirLogins));
    await closeSockets(context, parent.householdId, [{ memberId: child.id }]);
  });
}
