import { expect, test } from 'vitest';
import { readConfig } from './config.ts';

test('a server is private only on loopback with nothing in front of it', () => {
  expect(readConfig({}).isPrivate).toBe(true);
  for (const env of [
    { HOST: '0.0.0.0' },
    { NODE_ENV: 'production' },
    { PUBLIC_URL: 'https://bedside.example' },
    { TRUST_PROXY: '10.0.0.0/8, loopback' },
  ]) {
    expect(readConfig(env).isPrivate).toBe(false);
  }
});

test.each([
  [{ GOOGLE_CLIENT_ID: 'id' }, 'GOOGLE_CLIENT_ID also needs GOOGLE_CLIENT_SECRET, PUBLIC_URL.'],
  [{ SMTP_URL: 'smtp://mail.example' }, 'SMTP_URL also needs MAIL_FROM.'],
  [{ APPLE_KEY_FILE: 'no-such-key.p8' }, /APPLE_KEY_FILE: .*no-such-key/],
  [{ APP_STORE_ROOT_FILE: import.meta.filename }, /could not be read as a certificate/],
  [{ TRUST_PROXY: 'true' }, /TRUST_PROXY.*CIDR/],
  [{ LIMIT_SCALE: '0' }, /LIMIT_SCALE/],
])('%j stops the start with the reason', (env, reason) => {
  expect(() => readConfig(env)).toThrow(reason);
});
