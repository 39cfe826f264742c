import { randomBytes } from 'node:crypto';
import type { Session } from '@bedside/contract';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { sessions, users, type UserRow } from '../db/schema/accounts.ts';
import { Refusal } from '../errors.ts';
import { sha256 } from '../hash.ts';
import type { Services } from '../services.ts';
import { presentUser } from './user.ts';

export function bearerToken({ headers }: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** Only the token's hash is stored, so a copy of the database signs nobody in. */
export async function startSession({ db, now }: Services, user: UserRow): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ tokenHash: sha256(token), userId: user.id, createdAt: now() });
  return { token, user: presentUser(user, now()) };
}

export async function endSession({ db }: Services, request: FastifyRequest): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, sha256(bearerToken(request))));
}

/** A hook that sets `request.user`, or refuses the call unless its route is open. */
export function requireSession({ db }: Services): (request: FastifyRequest) => Promise<void> {
  const findUser = db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session_user');
  return async (request) => {
    if (request.routeOptions.config.open) return;
    const [user] = await findUser.execute({ tokenHash: sha256(bearerToken(request)) });
    if (!user) throw new Refusal(401, 'unauthenticated', 'Please sign in again.');
    request.user = user;
  };
}
