import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { stopSpeaking } from '../services/speech';
import { deviceStorage } from './deviceStorage';

export const usePreferences = create<{ readAloud: boolean }>()(
  persist(() => ({ readAloud: false as boolean }), {
    name: 'bedside.preferences',
    storage: deviceStorage(),
  }),
);

export function setReadAloud(readAloud: boolean): void {
  if (!readAloud) stopSpeaking();
  usePreferences.setState({ readAloud });
}
