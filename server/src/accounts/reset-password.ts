import type { ResetBody, Session } from '@bedside/contract';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { resetCodes, users } from '../db/schema/accounts.ts';
import { Refusal } from '../errors.ts';
import { forgetCounts } from '../limits/limits.ts';
import type { Services } from '../services.ts';
import { lockUser, updateUser } from './queries.ts';
import { hashSecret, matchesSecret } from './secrets.ts';
import { endAllSessions, startSession } from './sessions.ts';

const MAX_TRIES = 5;

const wrongCode = (): Refusal =>
  new Refusal(
    400,
    'wrong_code',
    'That code is wrong or has expired. Check it, or ask for a new one.',
  );

/** The code proves the address, so whoever held the account before is signed out everywhere. */
export async function resetPassword(
  { db, now, limits }: Services,
  { email, code, password }: ResetBody,
  address: string,
): Promise<Session> {
  await limits.signInsByAddress(address);
  const owner = db.select({ id: users.id }).from(users).where(eq(users.email, email));
  const [pending] = await db
    .update(resetCodes)
    .set({ tries: sql`${resetCodes.tries} + 1` })
    .where(
      and(
        inArray(resetCodes.userId, owner),
        lt(resetCodes.tries, MAX_TRIES),
        gt(resetCodes.expiresAt, now()),
      ),
    )
    .returning();
  const isRight = await matchesSecret(pending?.codeHash, code.replace(/[\s-]/g, ''));
  if (!pending || !isRight) throw wrongCode();

  const passwordHash = await hashSecret(password);
  return db.transaction(async (transaction) => {
    const user = await lockUser(transaction, eq(users.id, pending.userId));
    const [used] = await transaction
      .delete(resetCodes)
      .where(and(eq(resetCodes.userId, pending.userId), eq(resetCodes.codeHash, pending.codeHash)))
      .returning();
    if (!user || !used) throw wrongCode();
    await endAllSessions(transaction, user.id);
    await forgetCounts(transaction, email);
    const changed = await updateUser(transaction, user, { passwordHash, emailProved: true });
    return startSession(transaction, changed, now());
  });
}
