import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import type { Recogniser, VoiceProblem } from './voiceTypes';

type SpeechModule = (typeof import('expo-speech-recognition'))['ExpoSpeechRecognitionModule'];

const ANDROID_13 = 33;

/** An English that is sure to be recognised on the device. Asking for that is only a preference. */
async function onDeviceEnglish(speech: SpeechModule): Promise<string | undefined> {
  if (Platform.OS === 'android' && Platform.Version < ANDROID_13) return undefined;
  if (!speech.supportsOnDeviceRecognition()) return undefined;
  const { installedLocales } = await speech.getSupportedLocales({});
  const english = installedLocales.filter((locale) => locale.startsWith('en-'));
  const ownLocale = new Intl.DateTimeFormat().resolvedOptions().locale.replace(/-u-.*/, '');
  if (english.includes(ownLocale)) return ownLocale;
  // iOS vouches only for the phone's own locale, and may send any other to Apple.
  return Platform.OS === 'android' ? english[0] : undefined;
}

function recogniser(speech: SpeechModule, lang: string): Recogniser {
  return (events) => {
    // After a pause, results begin afresh.
    let settled = '';
    const subscriptions = [
      speech.addListener('start', events.onStart),
      speech.addListener('result', ({ results: [best], isFinal }) => {
        if (!best) return;
        const words = `${settled} ${best.transcript}`;
        if (isFinal) settled = words;
        events.onWords(words);
      }),
      speech.addListener('error', ({ error }) => events.onError(error)),
      speech.addListener('end', events.onEnd),
    ];
    speech.start({
      lang,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      // The module's own mode, "measurement", would leave replies read aloud very quiet.
      iosCategory: {
        category: 'playAndRecord',
        categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
        mode: 'default',
      },
    });
    return {
      stop: () => speech.stop(),
      cancel() {
        for (const subscription of subscriptions) subscription.remove();
        speech.abort();
      },
    };
  };
}

export async function prepareRecogniser(): Promise<Recogniser | VoiceProblem> {
  // Expo Go lacks the native module, and loading the package without it is fatal.
  if (isRunningInExpoGo()) return 'unavailable';
  const speech: SpeechModule = require('expo-speech-recognition').ExpoSpeechRecognitionModule;
  const lang = await onDeviceEnglish(speech);
  if (!lang) return 'unavailable';
  // iOS's other permission, for speech recognition, is needed only to send audio to Apple.
  const { granted } = await speech.requestMicrophonePermissionsAsync();
  return granted ? recogniser(speech, lang) : 'denied';
}
