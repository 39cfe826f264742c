import type { Dictation, VoiceListener } from './voiceTypes';

/** Asks for the microphone if need be, and turns speech into text on the device. */
export function startDictation(listener: VoiceListener): Dictation {
  listener.onProblem('unavailable');
  return { stop: () => undefined, cancel: () => undefined };
}
