import type { Recogniser, VoiceProblem } from './voiceTypes';

/** The on-device part of the Web Speech API, which TypeScript does not declare. */
interface LocalRecognition {
  onstart: (() => void) | null;
  onresult: ((event: { results: SpeechRecognitionResultList }) => void) | null;
  onerror: ((event: { error: string }) => void) | null;
  onend: (() => void) | null;
  start(): void;
  stop(): void;
  abort(): void;
}

interface LocalRecognitionClass {
  new (): LocalRecognition;
  prototype: object;
  available(options: typeof LOCAL): Promise<string>;
  install(options: typeof LOCAL): Promise<boolean>;
}

/** The one English that Chrome recognises on the device. */
const LANGUAGE = 'en-US';
const LOCAL = { langs: [LANGUAGE], processLocally: true };

function recogniser(Recognition: LocalRecognitionClass): Recogniser {
  return (events) => {
    const recognition = Object.assign(new Recognition(), {
      lang: LANGUAGE,
      processLocally: true,
      continuous: true,
      interimResults: true,
    });
    recognition.onstart = events.onStart;
    recognition.onresult = ({ results }) =>
      events.onWords(Array.from(results, (result) => result[0]?.transcript).join(' '));
    recognition.onerror = ({ error }) => events.onError(error);
    recognition.onend = events.onEnd;
    recognition.start();
    return {
      stop: () => recognition.stop(),
      cancel() {
        recognition.onstart = recognition.onresult = recognition.onerror = recognition.onend = null;
        recognition.abort();
      },
    };
  };
}

export async function prepareRecogniser(): Promise<Recogniser | VoiceProblem> {
  const Recognition = (window as { SpeechRecognition?: LocalRecognitionClass }).SpeechRecognition;
  // A browser that does not know `processLocally` would ignore it, and upload the audio.
  if (!Recognition || !('processLocally' in Recognition.prototype)) return 'unavailable';
  const status = await Recognition.available(LOCAL);
  if (status === 'available') return recogniser(Recognition);
  if (status === 'unavailable') return 'unavailable';
  // A refused download is asked for again at the next press.
  if (status === 'downloadable') Recognition.install(LOCAL).catch(() => undefined);
  return 'installing';
}
