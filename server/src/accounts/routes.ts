import {
  DeleteAccountBody,
  Done,
  PasswordChangeBody,
  PreferencesBody,
  Provider,
  ResetBody,
  ResetRequestBody,
  ServerInfo,
  Session,
  SignInBody,
  SignUpBody,
  User,
} from '@bedside/contract';
import { acceptsSandboxPurchases } from '../billing/sandbox.ts';
import { Refusal } from '../errors.ts';
import { DONE, OPEN, type Api } from '../http/api.ts';
import { clientAddress, isFromThisMachine } from '../http/client.ts';
import type { Services } from '../services.ts';
import { changePassword } from './change-password.ts';
import { deleteAccount } from './delete-account.ts';
import { chooseMailer } from './mail.ts';
import { updateUser } from './queries.ts';
import { requestReset } from './request-reset.ts';
import { resetPassword } from './reset-password.ts';
import { bearerToken, endSession } from './sessions.ts';
import { signIn } from './sign-in.ts';
import { signUp } from './sign-up.ts';
import { presentUser } from './user.ts';

export function accountRoutes(api: Api, services: Services): void {
  const { db, now, config, providers } = services;

  api.get('/server', { config: OPEN, schema: { response: { 200: ServerInfo } } }, (request) => {
    const isLocal = isFromThisMachine(config, request);
    return {
      providers: Provider.options.filter((name) => providers[name]),
      sandboxPurchases: acceptsSandboxPurchases(config, isLocal),
      passwordReset: chooseMailer(config, isLocal) !== undefined,
      languageModel: Boolean(config.LLM_BASE_URL),
    };
  });

  api.post(
    '/auth/sign-up',
    { config: OPEN, schema: { body: SignUpBody, response: { 200: Session } } },
    (request) => signUp(services, request.body, clientAddress(request)),
  );

  api.post(
    '/auth/sign-in',
    { config: OPEN, schema: { body: SignInBody, response: { 200: Session } } },
    (request) => signIn(services, request.body, clientAddress(request)),
  );

  api.post('/auth/sign-out', { schema: { response: { 200: Done } } }, async (request) => {
    await endSession(db, bearerToken(request));
    return DONE;
  });

  api.post(
    '/auth/reset-request',
    { config: OPEN, schema: { body: ResetRequestBody, response: { 200: Done } } },
    async (request) => {
      const sendMail = chooseMailer(config, isFromThisMachine(config, request));
      if (!sendMail) {
        const message = 'This server is not set up to send email, so it cannot reset a password.';
        throw new Refusal(403, 'reset_unavailable', message);
      }
      await requestReset(services, { ...request.body, address: clientAddress(request) }, sendMail);
      return DONE;
    },
  );

  api.post(
    '/auth/reset',
    { config: OPEN, schema: { body: ResetBody, response: { 200: Session } } },
    (request) => resetPassword(services, request.body, clientAddress(request)),
  );

  api.get('/me', { schema: { response: { 200: User } } }, ({ user }) => presentUser(user, now()));

  api.patch(
    '/me',
    { schema: { body: PreferencesBody, response: { 200: User } } },
    async ({ user, body }) => presentUser(await updateUser(db, user, body), now()),
  );

  api.post('/me/disclaimer', { schema: { response: { 200: User } } }, async ({ user }) => {
    const disclaimerAcceptedAt = user.disclaimerAcceptedAt ?? now();
    return presentUser(await updateUser(db, user, { disclaimerAcceptedAt }), now());
  });

  api.post(
    '/me/password',
    { schema: { body: PasswordChangeBody, response: { 200: Done } } },
    async (request) => {
      const caller = {
        email: request.user.email,
        token: bearerToken(request),
        address: clientAddress(request),
      };
      await changePassword(services, caller, request.body);
      return DONE;
    },
  );

  api.delete(
    '/me',
    { schema: { body: DeleteAccountBody, response: { 200: Done } } },
    async ({ user }) => {
      await deleteAccount(services, user.id);
      return DONE;
    },
  );
}
