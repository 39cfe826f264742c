import type { JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Profile } from '../../db/schema/accounts.ts';
import { challengeFor } from '../secrets.ts';

const TIMEOUT_MS = 10_000;

export interface OpenIdSettings {
  provider: Profile['provider'];
  issuer: string;
  clientId: string;
  clientSecret(): Promise<string>;
  callbackUrl: string;
  /** This provider's own additions to the authorisation request. */
  parameters: Record<string, string>;
  keepsRefreshToken: boolean;
}

interface Secrets {
  nonce: string;
  codeVerifier: string;
}

export interface OpenIdClient {
  authorisationUrl(state: string, secrets: Secrets): Promise<string>;
  /** Trades the provider's code for an ID token, and verifies that. */
  identify(code: string, secrets: Secrets): Promise<Profile>;
  revoke(refreshToken: string): Promise<void>;
}

const Endpoints = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  revocation_endpoint: z.url(),
  jwks_uri: z.url(),
});

const Tokens = z.object({ id_token: z.string(), refresh_token: z.string().optional() });

const Claims = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: z.string().toLowerCase().normalize().optional(),
  // Apple sends a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

async function call(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
  return response;
}

export function createOpenIdClient(settings: OpenIdSettings): OpenIdClient {
  const { provider, issuer, clientId, callbackUrl } = settings;
  let discovered: (z.infer<typeof Endpoints> & { keys: JWTVerifyGetKey }) | undefined;

  async function discover(): Promise<NonNullable<typeof discovered>> {
    if (discovered) return discovered;
    const document = await call(`${issuer}/.well-known/openid-configuration`);
    const endpoints = Endpoints.parse(await document.json());
    const { createRemoteJWKSet } = await import('jose');
    discovered = { ...endpoints, keys: createRemoteJWKSet(new URL(endpoints.jwks_uri)) };
    return discovered;
  }

  async function post(url: string, fields: Record<string, string>): Promise<Response> {
    const client = { client_id: clientId, client_secret: await settings.clientSecret() };
    return call(url, { method: 'POST', body: new URLSearchParams({ ...client, ...fields }) });
  }

  return {
    async authorisationUrl(state, { nonce, codeVerifier }) {
      const query = new URLSearchParams({
        ...settings.parameters,
        response_type: 'code',
        client_id: clientId,
        redirect_uri: callbackUrl,
        state,
        nonce,
        code_challenge: challengeFor(codeVerifier),
        code_challenge_method: 'S256',
      });
      return new URL(`?${query}`, (await discover()).authorization_endpoint).href;
    },

    async identify(code, { nonce, codeVerifier }) {
      const { token_endpoint, keys } = await discover();
      const response = await post(token_endpoint, {
        grant_type: 'authorization_code',
        code,
        redirect_uri: callbackUrl,
        code_verifier: codeVerifier,
      });
      const tokens = Tokens.parse(await response.json());
      const { jwtVerify } = await import('jose');
      const { payload } = await jwtVerify(tokens.id_token, keys, {
        issuer,
        audience: clientId,
        requiredClaims: ['exp'],
        clockTolerance: 60,
      });
      const claims = Claims.parse(payload);
      if (claims.nonce !== nonce) throw new Error('The ID token belongs to another sign-in.');
      return {
        provider,
        subject: claims.sub,
        verifiedEmail: claims.email_verified ? claims.email : undefined,
        refreshToken: settings.keepsRefreshToken ? tokens.refresh_token : undefined,
      };
    },

    async revoke(refreshToken) {
      const { revocation_endpoint } = await discover();
      await post(revocation_endpoint, { token: refreshToken, token_type_hint: 'refresh_token' });
    },
  };
}
