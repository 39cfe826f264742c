import type { Session } from '@bedside/contract';
import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../db/database.ts';
import { sessions, users, type UserRow } from '../db/schema/accounts.ts';
import { Refusal } from '../errors.ts';
import { sha256 } from '../hash.ts';
import type { Services } from '../services.ts';
import { randomToken } from './secrets.ts';
import { presentUser } from './user.ts';

export const signInAgain = (): Refusal =>
  new Refusal(401, 'unauthenticated', 'Please sign in again.');

export function bearerToken({ headers }: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** Only the token's hash is stored, so a copy of the database signs nobody in. */
export async function startSession(db: Db, user: UserRow, now: Date): Promise<Session> {
  const token = randomToken();
  await db.insert(sessions).values({ tokenHash: sha256(token), userId: user.id, createdAt: now });
  return { token, user: presentUser(user, now) };
}

export async function endSession(db: Db, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, sha256(token)));
}

export async function endAllSessions(db: Db, userId: string, exceptToken = ''): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, sha256(exceptToken))));
}

/** A hook that sets `request.user`, or refuses the call. */
export function requireSession({ db }: Services): (request: FastifyRequest) => Promise<void> {
  const findUser = db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session_user');
  return async (request) => {
    const [user] = await findUser.execute({ tokenHash: sha256(bearerToken(request)) });
    if (!user) throw signInAgain();
    request.user = user;
  };
}
