import {
  DeleteAccountBody,
  Done,
  PreferencesBody,
  ServerInfo,
  Session,
  SignInBody,
  SignUpBody,
  User,
} from '@bedside/contract';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { acceptsSandboxPurchases } from '../billing/routes.ts';
import { users, type UserRow } from '../db/schema/accounts.ts';
import { Refusal } from '../errors.ts';
import { DONE, OPEN, type Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { endSession, startSession } from './sessions.ts';
import { presentUser } from './user.ts';

export function accountRoutes(api: Api, services: Services): void {
  const { db, now, config } = services;

  async function updateUser(user: UserRow, changes: Partial<UserRow>): Promise<User> {
    await db.update(users).set(changes).where(eq(users.id, user.id));
    return presentUser({ ...user, ...changes }, now());
  }

  api.get('/server', { config: OPEN, schema: { response: { 200: ServerInfo } } }, async () => ({
    providers: [],
    sandboxPurchases: acceptsSandboxPurchases(config),
    passwordReset: false,
    languageModel: Boolean(config.LLM_BASE_URL),
  }));

  api.post(
    '/auth/sign-up',
    { config: OPEN, schema: { body: SignUpBody, response: { 200: Session } } },
    async ({ body: { email, password } }) => {
      const [user] = await db
        .insert(users)
        .values({ email, passwordHash: await hash(password), createdAt: now() })
        .onConflictDoNothing()
        .returning();
      if (!user)
        throw new Refusal(409, 'email_taken', 'That email has an account. Sign in instead.');
      return startSession(services, user);
    },
  );

  api.post(
    '/auth/sign-in',
    { config: OPEN, schema: { body: SignInBody, response: { 200: Session } } },
    async ({ body: { email, password } }) => {
      const [user] = await db.select().from(users).where(eq(users.email, email));
      if (!user?.passwordHash || !(await verify(user.passwordHash, password))) {
        throw new Refusal(401, 'wrong_credentials', 'That email and password do not match.');
      }
      return startSession(services, user);
    },
  );

  api.post('/auth/sign-out', { schema: { response: { 200: Done } } }, async (request) => {
    await endSession(services, request);
    return DONE;
  });

  api.get('/me', { schema: { response: { 200: User } } }, async ({ user }) =>
    presentUser(user, now()),
  );

  api.patch(
    '/me',
    { schema: { body: PreferencesBody, response: { 200: User } } },
    ({ user, body }) => updateUser(user, body),
  );

  api.post('/me/disclaimer', { schema: { response: { 200: User } } }, ({ user }) =>
    updateUser(user, { disclaimerAcceptedAt: user.disclaimerAcceptedAt ?? now() }),
  );

  api.delete(
    '/me',
    { schema: { body: DeleteAccountBody, response: { 200: Done } } },
    async ({ user }) => {
      await db.delete(users).where(eq(users.id, user.id));
      return DONE;
    },
  );
}
