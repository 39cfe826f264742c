import { focusManager, onlineManager } from '@tanstack/react-query';
import { connectApi } from '../services/api';
import { recoverPurchases } from './billing';
import { isOnline, watchConnection } from './connection';
import { useSession } from './currentUser';
import { outbox } from './outbox';
import { prefetchForOffline } from './prefetch';
import { expireSession, refreshUser, restoreSession } from './session';

/** Runs on sign-in, on reconnecting and on returning to the app. */
function catchUp(): void {
  if (!useSession.getState().token || !isOnline() || !focusManager.isFocused()) return;
  void outbox.flush();
  refreshUser().then(
    () => Promise.all([prefetchForOffline(), recoverPurchases()]),
    () => undefined,
  );
}

export function startStores(): void {
  connectApi({
    getToken: () => useSession.getState().token,
    onSignedOut: () => void expireSession(),
    onReachable: (reachable) => onlineManager.setOnline(reachable),
  });
  watchConnection();
  onlineManager.subscribe(catchUp);
  focusManager.subscribe(catchUp);
  useSession.subscribe((now, before) => now.token !== before.token && catchUp());
  void restoreSession();
}
