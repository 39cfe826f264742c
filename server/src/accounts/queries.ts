import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { users, type UserRow } from '../db/schema/accounts.ts';

export async function userByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  return (await db.select().from(users).where(eq(users.email, email)))[0];
}

/** Holds a live account still until the transaction ends, so that it cannot be deleted meanwhile. */
export async function lockUser(transaction: Db, which: SQL): Promise<UserRow | undefined> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(and(which, isNull(users.deletedAt)))
    .for('no key update');
  return user;
}

export async function updateUser(
  db: Db,
  user: UserRow,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  await db.update(users).set(changes).where(eq(users.id, user.id));
  return { ...user, ...changes };
}
