import { EventEmitter } from 'node:events';

const events = new EventEmitter();

/** Stands in for expo-speech-recognition's native module. A test plays the recogniser's part. */
export const speech = {
  supportsOnDeviceRecognition: jest.fn(),
  getSupportedLocales: jest.fn(),
  requestMicrophonePermissionsAsync: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
};

export const emit = (name, event?) => void events.emit(name, event);

export const hear = (transcript, isFinal = false) =>
  emit('result', { isFinal, results: [{ transcript }] });

export const isListenedTo = () => events.eventNames().length > 0;

export function setLocale(locale) {
  const real = new Intl.DateTimeFormat().resolvedOptions();
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ ...real, locale });
}

/** A British phone that can recognise speech by itself, and whose owner allows the microphone. */
export function resetSpeech() {
  events.removeAllListeners();
  setLocale('en-GB');
  speech.supportsOnDeviceRecognition.mockReturnValue(true);
  speech.getSupportedLocales.mockResolvedValue({ installedLocales: ['fr-FR', 'en-US', 'en-GB'] });
  speech.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: true });
  for (const call of Object.values(speech)) call.mockClear?.();
}
