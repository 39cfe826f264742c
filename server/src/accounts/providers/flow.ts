import type { Provider, ProviderCallback, ProviderStartQuery } from '@bedside/contract';
import dayjs from 'dayjs';
import { and, eq, gt } from 'drizzle-orm';
import { signInCodes, signInFlows } from '../../db/schema/accounts.ts';
import { notFound, Refusal } from '../../errors.ts';
import { sha256 } from '../../hash.ts';
import type { Services } from '../../services.ts';
import { randomToken } from '../secrets.ts';
import type { OpenIdClient } from './openid.ts';

const FLOW_MINUTES = 15;
const CODE_MINUTES = 2;
const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

export const signInExpired = (): Refusal =>
  new Refusal(400, 'sign_in_expired', 'That sign-in has expired. Please start again.');

function clientFor({ providers }: Services, provider: Provider): OpenIdClient {
  const client = providers[provider];
  if (!client) throw notFound('way of signing in');
  return client;
}

function backToApp(
  { returnUrl, appState }: { returnUrl: string; appState: string },
  outcome: { code: string } | { error: string },
): string {
  return `${returnUrl}?${new URLSearchParams({ ...outcome, state: appState })}`;
}

/** Where to send the browser: to the provider, or back to the app if that is out of reach. */
export async function startFlow(
  services: Services,
  provider: Provider,
  query: ProviderStartQuery,
): Promise<string> {
  const { config, db, log, now } = services;
  const client = clientFor(services, provider);
  const allowed = [...config.SIGN_IN_RETURN_URLS, `${config.PUBLIC_URL}/signed-in`];
  if (!allowed.includes(query.redirect_uri)) {
    throw new Refusal(400, 'invalid_request', 'This server does not return to that address.');
  }

  const state = randomToken();
  const flow = {
    stateHash: sha256(state),
    provider,
    nonce: randomToken(),
    codeVerifier: randomToken(),
    returnUrl: query.redirect_uri,
    appState: query.state,
    appChallenge: query.code_challenge,
    expiresAt: dayjs(now()).add(FLOW_MINUTES, 'minute').toDate(),
  };
  await db.insert(signInFlows).values(flow);
  return client.authorisationUrl(state, flow).catch((err: unknown) => {
    log.error({ err, provider }, 'a sign-in provider is out of reach');
    return backToApp(flow, { error: 'temporarily_unavailable' });
  });
}

/** Takes the provider's answer, and gives the app's address with a one-time code or an error. */
export async function finishFlow(
  services: Services,
  provider: Provider,
  answer: ProviderCallback,
): Promise<string> {
  const { db, log, now } = services;
  const client = clientFor(services, provider);
  const [flow] = await db
    .delete(signInFlows)
    .where(
      and(
        eq(signInFlows.stateHash, sha256(answer.state)),
        eq(signInFlows.provider, provider),
        gt(signInFlows.expiresAt, now()),
      ),
    )
    .returning();
  if (!flow) throw signInExpired();
  if (!answer.code) {
    const cancelled = CANCELLATIONS.includes(answer.error ?? '');
    return backToApp(flow, { error: cancelled ? 'access_denied' : 'server_error' });
  }

  const profile = await client
    .identify(answer.code, flow)
    .catch((err: unknown) => log.error({ err, provider }, 'a sign-in could not be verified'));
  if (!profile) return backToApp(flow, { error: 'server_error' });
  const code = randomToken();
  await db.insert(signInCodes).values({
    codeHash: sha256(code),
    appChallenge: flow.appChallenge,
    profile,
    expiresAt: dayjs(now()).add(CODE_MINUTES, 'minute').toDate(),
  });
  return backToApp(flow, { code });
}
