import { tierOf } from '../accounts/user.ts';
import type { UserRow } from '../db/schema/accounts.ts';
import { Refusal } from '../errors.ts';
import type { Services } from '../services.ts';
import type { ListedCase } from './queries.ts';
import { isLocked } from './rules.ts';
import { weeklyCaseId } from './weekly.ts';

/** Why this learner may not start the case, if they may not. */
export async function lockOn(
  { db, now }: Services,
  user: UserRow,
  listed: ListedCase,
): Promise<Refusal | undefined> {
  if (!isLocked(listed, tierOf(user, now()), await weeklyCaseId(db, now()))) return undefined;
  const message = listed.withdrawn
    ? 'This case has been withdrawn from the library.'
    : 'This case is locked. Standard unlocks the whole library.';
  return new Refusal(403, 'case_locked', message);
}
