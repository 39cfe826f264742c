import type { Session, SignInBody } from '@bedside/contract';
import { Refusal } from '../errors.ts';
import type { Services } from '../services.ts';
import { checkPassword, stillHasPassword } from './check-password.ts';
import { startSession } from './sessions.ts';

const wrongCredentials = (): Refusal =>
  new Refusal(401, 'wrong_credentials', 'That email and password do not match.');

export async function signIn(
  services: Services,
  credentials: SignInBody,
  address: string,
): Promise<Session> {
  const user = await checkPassword(services, { ...credentials, address });
  if (!user) throw wrongCredentials();
  return services.db.transaction(async (transaction) => {
    if (!(await stillHasPassword(transaction, user))) throw wrongCredentials();
    return startSession(transaction, user, services.now());
  });
}
