import { challengeFor, randomToken } from '../src/accounts/secrets.ts';
import { answerIn } from './openid.ts';

export const RETURN_URL = 'bedside://signed-in';

export const startPath = (provider, query) =>
  `/api/auth/${provider}/start?${new URLSearchParams({
    redirect_uri: RETURN_URL,
    state: 'from-the-app',
    code_challenge: challengeFor(''),
    ...query,
  })}`;

/** Plays the browser as far as the provider's answer. `deliver` hands that to the server. */
export async function visitProvider(app, provider) {
  const codeVerifier = randomToken();
  const start = await app.inject(
    startPath(provider, { code_challenge: challengeFor(codeVerifier) }),
  );
  const consent = await fetch(start.headers.location, { redirect: 'manual' });
  const answer = answerIn(consent.headers.get('location'));
  const deliver = () =>
    app.inject(
      provider === 'apple'
        ? {
            method: 'POST',
            url: answer.pathname,
            headers: { 'content-type': 'application/x-www-form-urlencoded' },
            payload: answer.searchParams.toString(),
          }
        : answer.pathname + answer.search,
    );
  return { codeVerifier, request: new URL(start.headers.location).searchParams, answer, deliver };
}

/** What the app is sent back with, and the verifier that it holds. */
export async function returnToApp(app, provider) {
  const { codeVerifier, deliver } = await visitProvider(app, provider);
  const { searchParams } = new URL((await deliver()).headers.location);
  return { ...Object.fromEntries(searchParams), codeVerifier };
}
