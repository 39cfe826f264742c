import { randomInt } from 'node:crypto';
import { LIMITS } from '@bedside/contract';
import dayjs from 'dayjs';
import { resetCodes } from '../db/schema/accounts.ts';
import type { Services } from '../services.ts';
import type { SendMail } from './mail.ts';
import { userByEmail } from './queries.ts';
import { hashSecret } from './secrets.ts';

const { resetCodeLength, resetCodeMinutes } = LIMITS;

async function sendCode({ db, now }: Services, email: string, sendMail: SendMail): Promise<void> {
  const user = await userByEmail(db, email);
  if (!user) return;
  const code = String(randomInt(10 ** resetCodeLength)).padStart(resetCodeLength, '0');
  const fresh = {
    codeHash: await hashSecret(code),
    tries: 0,
    expiresAt: dayjs(now()).add(resetCodeMinutes, 'minute').toDate(),
  };
  await db
    .insert(resetCodes)
    .values({ userId: user.id, ...fresh })
    .onConflictDoUpdate({ target: resetCodes.userId, set: fresh });
  await sendMail({
    to: email,
    subject: `Your Bedside reset code is ${code}`,
    text: `Enter ${code} in Bedside to choose a new password. It works for ${resetCodeMinutes} minutes.\n\nIf you did not ask for it, ignore this email. Your password has not changed.\n`,
  });
}

/** Returns before the account is looked up, so that neither reply nor time shows if it exists. */
export async function requestReset(
  services: Services,
  { email, address }: { email: string; address: string },
  sendMail: SendMail,
): Promise<void> {
  await services.limits.resetsByAddress(address);
  await services.limits.resetCodes.spend(email, address);
  // A mail server's refusal quotes the recipient, so only its code is logged.
  sendCode(services, email, sendMail).catch(({ code }: { code?: string }) =>
    services.log.error({ code }, 'a reset code could not be sent'),
  );
}
