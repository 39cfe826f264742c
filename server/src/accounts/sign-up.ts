import type { Session, SignUpBody } from '@bedside/contract';
import { users } from '../db/schema/accounts.ts';
import { Refusal } from '../errors.ts';
import type { Services } from '../services.ts';
import { hashSecret } from './secrets.ts';
import { startSession } from './sessions.ts';

export async function signUp(
  { db, now, limits }: Services,
  { email, password }: SignUpBody,
  address: string,
): Promise<Session> {
  await limits.signUpsByAddress(address);
  const passwordHash = await hashSecret(password);
  return db.transaction(async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ email, passwordHash, createdAt: now() })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new Refusal(409, 'email_taken', 'That email has an account. Sign in instead.');
    return startSession(transaction, user, now());
  });
}
