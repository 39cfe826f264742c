export type VoiceProblem = 'denied' | 'unavailable' | 'installing' | 'nothingHeard' | 'failed';

/** A dictation finishes with exactly one call, to `onEnd` or `onProblem`, unless it is cancelled. */
export interface VoiceListener {
  /** Everything heard so far, replacing the words of the last call. */
  onWords(words: string): void;
  onEnd(words: string): void;
  onProblem(problem: VoiceProblem): void;
}

/** Either may be called at any time, even before the microphone has opened. */
export interface Dictation {
  stop(): void;
  cancel(): void;
}

export interface RecogniserEvents {
  onStart(): void;
  onWords(words: string): void;
  /** Takes the Web Speech API's error codes, which the phones' module also uses. */
  onError(code: string): void;
  onEnd(): void;
}

/** Opens the microphone. `cancel` on the result closes it, and silences the events. */
export type Recogniser = (events: RecogniserEvents) => Dictation;
