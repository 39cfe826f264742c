import type { PasswordChangeBody } from '@bedside/contract';
import { eq } from 'drizzle-orm';
import { resetCodes } from '../db/schema/accounts.ts';
import { Refusal } from '../errors.ts';
import type { Services } from '../services.ts';
import { checkPassword, stillHasPassword } from './check-password.ts';
import { updateUser } from './queries.ts';
import { hashSecret } from './secrets.ts';
import { endAllSessions } from './sessions.ts';

// Not a 401, which tells a client that its session has ended.
const wrongPassword = (): Refusal =>
  new Refusal(403, 'wrong_password', 'That is not your current password.');

/** Ends every session but the caller's own. */
export async function changePassword(
  services: Services,
  { email, token, address }: { email: string; token: string; address: string },
  { currentPassword, password }: PasswordChangeBody,
): Promise<void> {
  const user = await checkPassword(services, { email, password: currentPassword, address });
  if (!user) throw wrongPassword();
  const passwordHash = await hashSecret(password);
  await services.db.transaction(async (transaction) => {
    if (!(await stillHasPassword(transaction, user))) throw wrongPassword();
    await updateUser(transaction, user, { passwordHash });
    await transaction.delete(resetCodes).where(eq(resetCodes.userId, user.id));
    await endAllSessions(transaction, user.id, token);
  });
}
