import { prepareRecogniser } from './voiceRecogniser';
import type { Dictation, Recogniser, VoiceListener, VoiceProblem } from './voiceTypes';

/** How long a recogniser may take over its last words before those so far are used. */
const LAST_WORDS_MS = 3000;

const PROBLEMS: Record<string, VoiceProblem> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  'no-speech': 'nothingHeard',
  'speech-timeout': 'nothingHeard',
};

/** Asks for the microphone if need be, and turns speech into text on the device. */
export function startDictation(listener: VoiceListener): Dictation {
  let microphone: Dictation | undefined;
  let deadline: ReturnType<typeof setTimeout> | undefined;
  let words = '';
  let started = false;
  let released = false;
  let over = false;

  function cancel(): void {
    if (over) return;
    over = true;
    clearTimeout(deadline);
    microphone?.cancel();
  }

  /** Words already heard outlive a problem, such as an incoming call. */
  function finish(problem?: VoiceProblem): void {
    if (over) return;
    cancel();
    if (problem && words === '') listener.onProblem(problem);
    else listener.onEnd(words);
  }

  function listen(recogniser: Recogniser | VoiceProblem): void {
    if (typeof recogniser === 'string') return finish(recogniser);
    // A permission prompt takes the finger off the button.
    if (over || released) return finish();
    microphone = recogniser({
      onStart() {
        started = true;
        if (released) microphone?.stop();
      },
      onWords(heard) {
        words = heard.replace(/\s+/g, ' ').trim();
        listener.onWords(words);
      },
      // An abort, or an end before the start, is the tail of the dictation before this one.
      onError: (code) => code !== 'aborted' && finish(PROBLEMS[code] ?? 'failed'),
      onEnd: () => started && finish(),
    });
  }

  prepareRecogniser()
    .then(listen)
    .catch(() => finish('failed'));

  return {
    cancel,
    stop() {
      if (over || released) return;
      released = true;
      if (microphone) deadline = setTimeout(finish, LAST_WORDS_MS);
      // A stop that overtakes the start is lost, and would leave the microphone open.
      if (started) microphone?.stop();
    },
  };
}
