// The whole app against the real server. Only the phone's native modules are stood in for.
import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { startServer } from './server';
import { emit, hear, isListenedTo, resetSpeech, speech } from './speech';

jest.mock('axios', () => jest.requireActual('../../node_modules/axios/dist/node/axios.cjs'));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: require('./speech').speech,
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

configure({ asyncUtilTimeout: 20_000 });

const PASSWORD = 'correct horse battery';
let server, App, call, session, email;

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const token = () => SecureStore.getItemAsync('bedside.token');
const microphone = (event) =>
  act(async () => fireEvent(screen.getByLabelText('Hold to talk'), event));

// The app never shuts down, so its timers must be stopped for it.
const timers = [];
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...given) => timers[timers.push(start(...given)) - 1];
}

beforeAll(async () => {
  // A real server replies when it likes, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startServer();
  process.env.EXPO_PUBLIC_API_URL = server.origin;
  if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  ({ App } = require('../App'));
  ({ call } = require('../src/services/api'));
  session = require('../src/store/session');
  require('../src/store/start').startStores();
}, 300_000);
afterAll(async () => {
  await server?.stop();
  for (const timer of timers) clearTimeout(timer);
});

beforeEach(async () => {
  jest.clearAllMocks();
  resetSpeech();
  email = `${crypto.randomUUID()}@example.org`;
  await call('POST', '/auth/sign-up', { data: { email, password: PASSWORD } });
  render(<App />);
  await signIn();
});
afterEach(() => act(() => session.signOut()));

async function signIn() {
  await press('I have an account', 'tab');
  await type('Email', email);
  await type('Password', PASSWORD);
  await press('I understand and accept this', 'checkbox');
  await press('Sign in');
  await screen.findByText(/^Unlock all/);
}

async function startConsultation() {
  await call('POST', '/billing/purchases', {
    data: { store: 'sandbox', planId: 'standard-monthly' },
  });
  await act(() => session.refreshUser());
  await type(/^Search/, 'Dizzy and nearly fainted');
  fireEvent.press((await screen.findAllByText('Dizzy and nearly fainted'))[0]);
  await press('Start consultation');
  await screen.findByLabelText('Hold to talk');
}

async function storedQuestions() {
  const { cases } = await call('GET', '/cases');
  const { inProgress } = cases.find(({ id }) => id === 'graham-okafor');
  return (await call('GET', `/attempts/${inProgress.attemptId}`)).messages;
}

test('a spoken question is shown live, edited, sent, felt and answered aloud', async () => {
  await startConsultation();
  await press('Read replies aloud', 'switch');
  await microphone('pressIn');
  expect(Haptics.impactAsync).toHaveBeenCalledWith('medium');
  expect(Speech.stop).toHaveBeenCalled();
  act(() => emit('start'));
  act(() => hear('Any blood in'));
  expect(screen.getByText('Any blood in')).toBeOnTheScreen();
  await microphone('pressOut');
  act(() => hear('Any blood in your stalls?', true));
  act(() => emit('end'));
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Any blood in your stalls?');

  await type('Your question', 'Any blood in your stools?');
  await press(/^Send/);
  await screen.findByText('1/9');
  const [question, reply] = (await storedQuestions()).slice(-2);
  expect(question).toMatchObject({ text: 'Any blood in your stools?', viaVoice: true });
  expect(Speech.speak).toHaveBeenCalledWith(reply.text, { language: 'en-GB' });
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');

  const secret = await token();
  expect(secret).toEqual(expect.any(String));
  const saved = JSON.stringify(AsyncStorage.multiSet.mock.calls);
  expect(saved).toContain(email);
  expect(saved).not.toContain(secret);
});

test('voice explains itself when it cannot listen, and stops when the screen is left', async () => {
  await startConsultation();
  speech.supportsOnDeviceRecognition.mockReturnValueOnce(false);
  await microphone('pressIn');
  expect(screen.getByText(/needs speech recognition that runs on this device/)).toBeVisible();

  speech.requestMicrophonePermissionsAsync.mockResolvedValueOnce({ granted: false });
  await microphone('pressIn');
  expect(screen.getByText(/may not use the microphone/)).toBeVisible();
  expect(screen.getByLabelText('Your question')).toBeVisible();

  let allow;
  speech.requestMicrophonePermissionsAsync.mockReturnValueOnce(
    new Promise((done) => (allow = done)),
  );
  await microphone('pressIn');
  await microphone('pressOut');
  await act(async () => allow({ granted: true }));
  expect(screen.getByText(/Hold the microphone down/)).toBeVisible();
  expect(speech.start).not.toHaveBeenCalled();

  await microphone('pressIn');
  act(() => emit('start'));
  await press(/^Next/);
  await waitFor(() => expect(speech.abort).toHaveBeenCalled());
  expect(isListenedTo()).toBe(false);
});

test('the reminder needs permission, and follows sign-out, sign-in and deletion', async () => {
  const reminder = (checked) => screen.findByRole('switch', { name: /Weekly case/, checked });
  await press('Settings', 'tab');
  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 });
  fireEvent.press(await reminder(false));
  await screen.findByText(/may not send notifications/);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  expect(await call('GET', '/me')).toMatchObject({ reminderOn: false });

  fireEvent.press(await reminder(false));
  await reminder(true);
  expect(notifee.createTriggerNotification).toHaveBeenCalled();
  expect(notifee.cancelNotification).not.toHaveBeenCalled();

  await press('Sign out');
  await waitFor(() => expect(notifee.cancelNotification).toHaveBeenCalled());
  expect(await token()).toBeNull();

  jest.clearAllMocks();
  await signIn();
  expect(notifee.createTriggerNotification).toHaveBeenCalled();
  await press('Settings', 'tab');
  await press('Delete account');
  await type('Type DELETE to confirm', 'DELETE');
  await press('Delete');
  await waitFor(() => expect(notifee.cancelNotification).toHaveBeenCalled());
  expect(await token()).toBeNull();
});
