import type { ProviderCodeBody, Session } from '@bedside/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { takeTurns, type Db } from '../../db/database.ts';
import {
  identities,
  signInCodes,
  users,
  type Profile,
  type UserRow,
} from '../../db/schema/accounts.ts';
import { Refusal } from '../../errors.ts';
import { sha256 } from '../../hash.ts';
import type { Services } from '../../services.ts';
import { lockUser } from '../queries.ts';
import { challengeFor } from '../secrets.ts';
import { startSession } from '../sessions.ts';
import { signInExpired } from './flow.ts';

function linkedUser(transaction: Db, { provider, subject }: Profile): Promise<UserRow | undefined> {
  const owner = transaction
    .select({ id: identities.userId })
    .from(identities)
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  return lockUser(transaction, inArray(users.id, owner));
}

/**
 * The account for someone new to us. An email joins two ways of signing in only when both have
 * proved it: anyone can sign up with another's address, and would keep their password to it.
 */
async function userForEmail(
  transaction: Db,
  email: string | undefined,
  now: Date,
): Promise<UserRow> {
  if (!email) {
    const message = 'That account has no verified email. Verify it there, or use a password here.';
    throw new Refusal(403, 'email_unverified', message);
  }
  await transaction
    .insert(users)
    .values({ email, emailProved: true, createdAt: now })
    .onConflictDoNothing();
  const user = await lockUser(transaction, eq(users.email, email));
  if (user?.emailProved) return user;
  throw new Refusal(
    409,
    'email_taken',
    'That email already has an account with a password. Sign in with it, or reset the password to prove that the email is yours.',
  );
}

/** Trades the one-time code for a session, for the app that began the sign-in and no other. */
export async function exchangeCode(
  { db, now }: Services,
  { code, codeVerifier }: ProviderCodeBody,
): Promise<Session> {
  const [held] = await db
    .delete(signInCodes)
    .where(eq(signInCodes.codeHash, sha256(code)))
    .returning();
  if (!held || held.expiresAt <= now() || held.appChallenge !== challengeFor(codeVerifier)) {
    throw signInExpired();
  }
  const { provider, subject, verifiedEmail, refreshToken } = held.profile;
  return db.transaction(async (transaction) => {
    await takeTurns(transaction, `${provider}:${subject}`);
    const user =
      (await linkedUser(transaction, held.profile)) ??
      (await userForEmail(transaction, verifiedEmail, now()));
    await transaction
      .insert(identities)
      .values({ provider, subject, userId: user.id, refreshToken })
      .onConflictDoUpdate({
        target: [identities.provider, identities.subject],
        set: { userId: user.id, refreshToken },
      });
    return startSession(transaction, user, now());
  });
}
