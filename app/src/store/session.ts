import type { Session, SignInBody, User } from '@bedside/contract';
import { t } from '../localization';
import * as accounts from '../services/accounts';
import { clearImages } from '../services/images';
import { cancelReminder, scheduleReminder, type ReminderOutcome } from '../services/reminders';
import { tokenStorage } from '../services/tokenStorage';
import { showToast } from '../utils/toast';
import { clearCache, openCache } from './cache';
import { currentUserId, useSession } from './currentUser';
import { clearDrafts, useDrafts } from './drafts';
import { outbox } from './outbox';
import { queries } from './queries';
import { queryClient } from './queryClient';

export async function restoreSession(): Promise<void> {
  const [token] = await Promise.all([
    // A keychain restored from another phone's backup cannot be read, which means signing in again.
    tokenStorage.read().catch(() => null),
    useSession.persist.rehydrate(),
    useDrafts.persist.rehydrate(),
    outbox.restore(),
  ]);
  const { user } = useSession.getState();
  if (token && user) {
    await openCache(user.id);
    useSession.setState({ ready: true, token });
    // The phone may be in another time zone by now.
    if (user.reminderOn) void scheduleReminder();
  } else {
    useSession.setState({ ready: true, user: null });
  }
}

export function signInWithPassword(
  mode: 'signUp' | 'signIn',
  credentials: SignInBody,
): Promise<Session> {
  return accounts[mode](credentials);
}

/** Every way of signing in ends here. */
export async function beginSession(
  session: Session,
  { acceptsDisclaimer = false } = {},
): Promise<void> {
  const { token } = session;
  // If accepting fails, the disclaimer screen asks again.
  const user =
    acceptsDisclaimer && !session.user.disclaimerAcceptedAt
      ? await accounts.acceptDisclaimer(token).catch(() => session.user)
      : session.user;
  await Promise.all([tokenStorage.write(token), openCache(user.id)]);
  useSession.setState({ token, user, returning: true });
  if (user.reminderOn) void scheduleReminder();
}

/** Takes the server's word on the user. A new tier changes the library's locks at once. */
export async function updateUser(user: User): Promise<void> {
  const known = useSession.getState().user;
  if (known?.id !== user.id) return;
  useSession.setState({ user });
  // The reminder may have been switched on another device.
  if (known.reminderOn !== user.reminderOn)
    void (user.reminderOn ? scheduleReminder() : cancelReminder());
  if (known.tier !== user.tier)
    await queryClient.refetchQueries({ queryKey: queries.library.queryKey });
}

export async function refreshUser(): Promise<void> {
  await updateUser(await accounts.getUser());
}

export async function acceptDisclaimer(): Promise<void> {
  await updateUser(await accounts.acceptDisclaimer());
}

/** The server's setting changes only once the device has agreed to show the reminder. */
export async function setReminder(on: boolean): Promise<ReminderOutcome | 'off'> {
  const outcome = on ? await scheduleReminder() : 'off';
  if (outcome === 'denied' || outcome === 'unavailable') return outcome;
  try {
    await updateUser(await accounts.savePreferences({ reminderOn: on }));
  } finally {
    if (!useSession.getState().user?.reminderOn) await cancelReminder();
  }
  return outcome;
}

async function endSession(): Promise<void> {
  useSession.setState({ token: null, user: null });
  await Promise.all([tokenStorage.clear(), clearCache(), cancelReminder()]);
}

/** After a 401. Unsent questions and drafts wait for the same user to sign in again. */
export async function expireSession(): Promise<void> {
  showToast('warning', t('auth.expired'), t('auth.expiredHelp'));
  await endSession();
}

async function forgetUser(): Promise<void> {
  const userId = currentUserId();
  const ended = endSession();
  outbox.remove((question) => question.userId === userId);
  clearDrafts();
  await Promise.all([ended, clearImages()]);
}

/** Works offline too: the device forgets the token whether or not the server hears. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  await forgetUser();
  if (token) await accounts.signOut(token).catch(() => undefined);
}

export async function deleteAccount(): Promise<void> {
  await accounts.deleteAccount();
  useSession.setState({ returning: false });
  await forgetUser();
}
