import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { checkHealth } from '../services/accounts';
import { serverUrl } from '../services/api';

const PROBE_INTERVAL_MS = 3000;

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

/** Online means that the server answers, which is more than having a network. */
export const isOnline = (): boolean => onlineManager.isOnline();

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}

/** Any reply marks the server as reachable, through the API client. */
function probe(): void {
  if (!isOnline() && focusManager.isFocused()) checkHealth().catch(() => undefined);
}

export function watchConnection(): void {
  // NetInfo would otherwise test the connection against a third party.
  NetInfo.configure({
    reachabilityUrl: serverUrl('/api/health'),
    reachabilityShouldRun: () => false,
  });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else probe();
  });
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

  let timer: ReturnType<typeof setInterval> | undefined;
  const probeWhileOffline = (): void => {
    clearInterval(timer);
    if (!isOnline()) timer = setInterval(probe, PROBE_INTERVAL_MS);
  };
  subscribe(probeWhileOffline);
  probeWhileOffline();
}
