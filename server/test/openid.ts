import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';

export const PEM = { type: 'pkcs8', format: 'pem' };

/** The callback address and fields that the provider answers with, by form or by redirect. */
export const answerIn = (location) => new URL(decodeURIComponent(location.split('/form?').at(-1)));

function postingPage({ origin, pathname, searchParams }) {
  const inputs = [...searchParams].map(
    ([name, value]) => `<input name="${name}" value="${value}">`,
  );
  return `<body onload="document.forms[0].submit()"><form method="post" action="${origin}${pathname}">${inputs.join('')}</form>`;
}

/**
 * A local OpenID server that plays both Apple and Google. Set `claims` to who signs in next, and
 * `isDown` to have it fail.
 */
export async function startOpenId(folder) {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  const openId = { service, claims: {}, isDown: false, tokenRequests: [], revocations: [] };
  service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, openId.claims));
  service.on('beforeResponse', ({ body }, request) =>
    openId.tokenRequests.push({ ...request.body, refreshToken: body.refresh_token }),
  );

  // The mock answers only in the query. Apple's page posts a form from its own site.
  service.on('beforeAuthorizeRedirect', ({ url }, { query }) => {
    if (query.response_mode === 'form_post')
      url.href = `${issuer.url}/form?${encodeURIComponent(url)}`;
  });

  const server = createServer(async (request, response) => {
    if (request.url.startsWith('/form?')) {
      return response
        .setHeader('content-type', 'text/html')
        .end(postingPage(answerIn(request.url)));
    }
    if (request.url !== '/revoke' && !openId.isDown)
      return service.requestHandler(request, response);
    // The mock's own handler does not read what is being revoked.
    const fields = Object.fromEntries(new URLSearchParams(await text(request)));
    openId.revocations.push({ ...fields, accepted: !openId.isDown });
    response.writeHead(openId.isDown ? 503 : 200).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  issuer.url = `http://127.0.0.1:${server.address().port}`;

  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const keyFile = join(folder, 'apple-sign-in.p8');
  writeFileSync(keyFile, privateKey.export(PEM));

  return Object.assign(openId, {
    applePublicKey: publicKey,
    googleEnv: {
      GOOGLE_ISSUER: issuer.url,
      GOOGLE_CLIENT_ID: 'google-client',
      GOOGLE_CLIENT_SECRET: 'google-secret',
    },
    appleEnv: {
      APPLE_ISSUER: issuer.url,
      APPLE_CLIENT_ID: 'apple-client',
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_KEY_FILE: keyFile,
    },
    stop: () => server.close().closeAllConnections(),
  });
}
