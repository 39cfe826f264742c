import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { emit, hear, isListenedTo, resetSpeech, setLocale, speech } from '../../test/speech';
import { startDictation } from './voice';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: require('../../test/speech').speech,
}));

const isAndroid = Platform.OS === 'android';
const version = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['Intl'] });
  resetSpeech();
  version.mockReturnValue(isAndroid ? 33 : '18.0');
  isRunningInExpoGo.mockReturnValue(false);
});

async function hold(beforeReady = () => {}) {
  const outcomes = [];
  const dictation = startDictation({
    onWords: () => {},
    onEnd: (words) => outcomes.push({ words }),
    onProblem: (problem) => outcomes.push({ problem }),
  });
  beforeReady(dictation);
  await jest.advanceTimersByTimeAsync(0);
  return { ...dictation, outcomes };
}

test('asks for on-device recognition, and joins the words on either side of a pause', async () => {
  const { stop, outcomes } = await hold();
  expect(speech.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }),
  );
  emit('start');
  hear('Any pane');
  hear('Any pain?', true);
  hear(' Where');
  stop();
  hear(' Where is it?', true);
  emit('result', { isFinal: true, results: [] });
  emit('end');
  expect(outcomes).toEqual([{ words: 'Any pain? Where is it?' }]);
  expect(isListenedTo()).toBe(false);
});

test.each([
  ['in Expo Go', () => isRunningInExpoGo.mockReturnValue(true)],
  ['without on-device support', () => speech.supportsOnDeviceRecognition.mockReturnValue(false)],
  [
    'without English',
    () => speech.getSupportedLocales.mockResolvedValue({ installedLocales: ['fr-FR'] }),
  ],
  isAndroid
    ? ['before Android 13', () => version.mockReturnValue(32)]
    : ['when the iPhone is not set to English', () => setLocale('fr-FR')],
])('never asks for the microphone %s', async (_, arrange) => {
  arrange();
  expect((await hold()).outcomes).toEqual([{ problem: 'unavailable' }]);
  expect(speech.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
  expect(speech.start).not.toHaveBeenCalled();
});

test('only Android may use an English other than the phone’s own', async () => {
  setLocale('en-NG');
  await hold();
  expect(speech.start.mock.calls.map(([{ lang }]) => lang)).toEqual(isAndroid ? ['en-US'] : []);
});

test.each(['stop', 'cancel'])('%s during the permission prompt opens nothing', async (action) => {
  const { outcomes } = await hold((dictation) => dictation[action]());
  expect(speech.start).not.toHaveBeenCalled();
  expect(outcomes).toEqual(action === 'stop' ? [{ words: '' }] : []);
});

test('a release while the microphone is opening closes it once it has opened', async () => {
  (await hold()).stop();
  expect(speech.stop).not.toHaveBeenCalled();
  emit('start');
  expect(speech.stop).toHaveBeenCalledTimes(1);
});

test('a recogniser that never ends is closed, and its words are kept', async () => {
  const { stop, outcomes } = await hold();
  emit('start');
  hear('Do you smoke');
  stop();
  jest.runAllTimers();
  expect(outcomes).toEqual([{ words: 'Do you smoke' }]);
  expect(speech.abort).toHaveBeenCalled();
});

test('an interruption keeps the words, and the last dictation’s tail is ignored', async () => {
  const { outcomes } = await hold();
  emit('error', { error: 'aborted' });
  emit('end');
  emit('start');
  hear('Do you smoke');
  emit('error', { error: 'interrupted' });
  emit('end');
  expect(outcomes).toEqual([{ words: 'Do you smoke' }]);
});

test.each([
  ['no-speech', 'nothingHeard'],
  ['not-allowed', 'denied'],
  ['language-not-supported', 'unavailable'],
  ['audio-capture', 'failed'],
])('the error %s is reported once, as %s', async (error, problem) => {
  const { outcomes } = await hold();
  emit('error', { error });
  emit('end');
  expect(outcomes).toEqual([{ problem }]);
});

test('a check that throws is a failure', async () => {
  speech.getSupportedLocales.mockRejectedValue(new Error('Busy'));
  expect((await hold()).outcomes).toEqual([{ problem: 'failed' }]);
});
