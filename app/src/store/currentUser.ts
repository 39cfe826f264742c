import type { User } from '@bedside/contract';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { deviceStorage } from './deviceStorage';

interface SessionState {
  /** False until what the device holds has been read. */
  ready: boolean;
  token: string | null;
  user: User | null;
  /** Someone has signed in on this device before. */
  returning: boolean;
}

/** The user is saved so that the app opens offline. The token is kept apart, in the keychain. */
export const useSession = create<SessionState>()(
  persist((): SessionState => ({ ready: false, token: null, user: null, returning: false }), {
    name: 'bedside.user',
    storage: deviceStorage(),
    partialize: ({ user, returning }) => ({ user, returning }),
    skipHydration: true,
  }),
);

export function useUser(): User | null {
  return useSession((session) => session.user);
}

export function currentUserId(): string | null {
  return useSession.getState().user?.id ?? null;
}
