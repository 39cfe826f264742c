import * as Sentry from '@sentry/react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Text } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { startCrashReports } from './crashReports';

// On a phone the real SDK hands each report to its native half, which posts it unchanged.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const { NativeModules } = require('react-native');
  NativeModules.RNSentry ??= {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    fetchNativeRelease: async () => ({ id: 'app.bedside', version: '0.1.0', build: '1' }),
    fetchNativeSdkInfo: async () => null,
    fetchModules: async () => null,
    fetchNativeDeviceContexts: async () => ({
      contexts: { device: { model: 'Phone 9', name: 'SECRET phone' } },
      breadcrumbs: [{ category: 'http', data: { url: '/api/diagnoses?q=SECRET' } }],
    }),
    addBreadcrumb: jest.fn(),
    setUser: () => {},
    disableNativeFramesTracking: () => {},
    setExtra: () => {},
    closeNativeSdk: async () => {},
  };
  return registry;
});

jest.useFakeTimers({ advanceTimers: true });

const native = () => NativeModules.RNSentry;

async function reports() {
  await Sentry.flush();
  return native().captureEnvelope.mock.calls.map(([bytes]) => atob(bytes));
}

beforeAll(() => {
  // A release build: in development, Sentry asks Metro to name the frames.
  globalThis.__DEV__ = false;
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterAll(() => Sentry.close());

test('Sentry starts only with a DSN, and its native half keeps no breadcrumbs', async () => {
  startCrashReports();
  expect(Sentry.getClient()).toBeUndefined();
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'http://key@127.0.0.1/1';
  startCrashReports();
  await reports();
  expect(native().initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, sendDefaultPii: false }),
  );
});

test('a crashed screen is reported without any text, and can be tried again', async () => {
  Sentry.setUser({ email: 'SECRET@example.org' });
  Sentry.setExtra('token', 'SECRET');
  console.error('SECRET transcript');
  let broken = true;
  function Plan() {
    if (!broken) return <Text>Recovered</Text>;
    throw new TypeError('SECRET plan\nat night (SECRET)\nat SECRET 10:30\nSECRET@example.org/a', {
      cause: new Error('SECRET question'),
    });
  }
  render(
    <ErrorBoundary>
      <Plan />
    </ErrorBoundary>,
  );
  Sentry.captureException({ SECRET: 'SECRET' });
  Sentry.captureException('SECRET');
  Sentry.captureMessage('SECRET');

  const sent = await reports();
  expect(sent).toHaveLength(4);
  expect(sent.join()).not.toContain('SECRET');
  for (const kept of ['"type":"TypeError"', '"function":"Plan"', 'Phone 9', 'app.bedside@0.1.0'])
    expect(sent.join()).toContain(kept);
  expect(native().addBreadcrumb).not.toHaveBeenCalled();

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
