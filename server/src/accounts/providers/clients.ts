import { createPrivateKey } from 'node:crypto';
import type { Provider } from '@bedside/contract';
import { isConfigured, type Config, type ConfigWith } from '../../config.ts';
import { createOpenIdClient, type OpenIdClient } from './openid.ts';

/** Only those that the operator has configured. */
export type Providers = Partial<Record<Provider, OpenIdClient>>;

function appleClient(config: ConfigWith<'appleSignIn'>): OpenIdClient {
  return createOpenIdClient({
    provider: 'apple',
    issuer: config.APPLE_ISSUER,
    clientId: config.APPLE_CLIENT_ID,
    async clientSecret() {
      const { SignJWT } = await import('jose');
      return new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_KEY_ID })
        .setIssuer(config.APPLE_TEAM_ID)
        .setSubject(config.APPLE_CLIENT_ID)
        .setAudience(config.APPLE_ISSUER)
        .setIssuedAt()
        .setExpirationTime('5 minutes')
        .sign(createPrivateKey(config.APPLE_KEY_FILE));
    },
    callbackUrl: `${config.PUBLIC_URL}/api/auth/apple/callback`,
    // Apple gives the email only to a callback that takes a form.
    parameters: { scope: 'email', response_mode: 'form_post' },
    keepsRefreshToken: true,
  });
}

function googleClient(config: ConfigWith<'googleSignIn'>): OpenIdClient {
  return createOpenIdClient({
    provider: 'google',
    issuer: config.GOOGLE_ISSUER,
    clientId: config.GOOGLE_CLIENT_ID,
    clientSecret: async () => config.GOOGLE_CLIENT_SECRET,
    callbackUrl: `${config.PUBLIC_URL}/api/auth/google/callback`,
    parameters: { scope: 'openid email', prompt: 'select_account' },
    keepsRefreshToken: false,
  });
}

export function createProviders(config: Config): Providers {
  return {
    apple: isConfigured(config, 'appleSignIn') ? appleClient(config) : undefined,
    google: isConfigured(config, 'googleSignIn') ? googleClient(config) : undefined,
  };
}
