import { eq } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { users, type UserRow } from '../db/schema/accounts.ts';
import type { Services } from '../services.ts';
import { lockUser, userByEmail } from './queries.ts';
import { matchesSecret } from './secrets.ts';

export interface PasswordTry {
  email: string;
  password: string;
  address: string;
}

/** The account whose password this is. Every try counts against the limits. */
export async function checkPassword(
  { db, limits }: Services,
  { email, password, address }: PasswordTry,
): Promise<UserRow | undefined> {
  await limits.signInsByAddress(address);
  const [user] = await Promise.all([
    userByEmail(db, email),
    limits.wrongPasswords.spend(email, address),
  ]);
  if (!(await matchesSecret(user?.passwordHash, password))) return undefined;
  await limits.wrongPasswords.forgive(email, address);
  return user;
}

/** Checking is slow, and a reset or a deletion that lands meanwhile must win. */
export async function stillHasPassword(transaction: Db, checked: UserRow): Promise<boolean> {
  const user = await lockUser(transaction, eq(users.id, checked.id));
  return user?.passwordHash === checked.passwordHash;
}
