import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { auth } from '@googleapis/androidpublisher';
import { SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';
import { afterAll } from 'vitest';
import { connectAppStore } from '../src/billing/app-store.ts';
import { connectGooglePlay } from '../src/billing/google-play.ts';
import { PEM } from './openid.ts';

const APP = { bundleId: 'app.bedside', appAppleId: 1234 };
const DAY_MS = 86_400_000;

export const inDays = (days) => Date.now() + days * DAY_MS;

function certificate(name, issuer, extensions) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signer = issuer ?? { name, privateKey };
  const issued = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${signer.name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '20990101000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKey.export(PEM),
  });
  return { name, privateKey, der: Buffer.from(issued.getEncodedHex(), 'hex') };
}

/** A certificate chain with the marks that Apple's library looks for. */
export function appleSigner() {
  const authority = { extname: 'basicConstraints', cA: true };
  const mark = (extname) => ({ extname, extn: '0500' });
  const root = certificate('Root', undefined, [authority]);
  const middle = certificate('Middle', root, [authority, mark('1.2.840.113635.100.6.2.1')]);
  const leaf = certificate('Leaf', middle, [mark('1.2.840.113635.100.6.11.1')]);
  const x5c = [leaf, middle, root].map(({ der }) => der.toString('base64'));
  return {
    root: root.der,
    sign: (payload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}

/** Stand-ins for both stores' APIs on loopback. A purchase is changed by assigning to it. */
export async function startStores(folder) {
  const { root, sign } = appleSigner();
  const purchases = new Map();
  const stores = { isDown: false };

  async function appleStatuses(purchase) {
    const { originalTransactionId, status } = purchase;
    const signed = await sign({ ...purchase });
    const latest = {
      originalTransactionId,
      status,
      signedTransactionInfo: signed,
      signedRenewalInfo: signed,
    };
    return { ...APP, data: [{ lastTransactions: [latest] }] };
  }

  const server = createServer(async (request, response) => {
    const [, id, acknowledging] = /\/([\w.-]+)(:acknowledge)?\??$/.exec(request.url);
    const purchase = purchases.get(id);
    const status = stores.isDown ? 503 : purchase ? 200 : 404;
    response.writeHead(status, { 'content-type': 'application/json' });
    if (status !== 200) return response.end('{}');
    if (acknowledging) purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    const isApple = request.url.startsWith('/inApps/v1/subscriptions/');
    response.end(JSON.stringify(isApple ? await appleStatuses(purchase) : purchase));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;

  const key = certificate('Key', undefined, []).privateKey.export(PEM);
  function file(name, contents) {
    writeFileSync(join(folder, name), contents);
    return join(folder, name);
  }

  return Object.assign(stores, {
    env: {
      APP_STORE_BUNDLE_ID: APP.bundleId,
      APP_STORE_APP_ID: String(APP.appAppleId),
      APP_STORE_ISSUER_ID: 'issuer',
      APP_STORE_KEY_ID: 'key',
      APP_STORE_KEY_FILE: file('store.p8', key),
      APP_STORE_ROOT_FILE: file('root.cer', root),
      GOOGLE_PLAY_PACKAGE: APP.bundleId,
      GOOGLE_PLAY_KEY_FILE: file(
        'play.json',
        JSON.stringify({ client_email: 'a@example.com', private_key: key }),
      ),
      GOOGLE_PLAY_NOTIFICATION_KEY: 'a-key-of-twenty-letters',
    },

    /** The stores' own clients, pointed at the stand-ins. */
    connect(config) {
      const credentials = new auth.OAuth2();
      credentials.setCredentials({ access_token: 'preset', expiry_date: inDays(1) });
      return {
        apple: connectAppStore(config, {
          apiUrls: { Production: url, Sandbox: url },
          onlineChecks: false,
        }),
        google: connectGooglePlay(config, { auth: credentials, rootUrl: url }),
      };
    },

    async buyFromApple(changes = {}) {
      const purchase = {
        ...APP,
        environment: 'Production',
        originalTransactionId: randomUUID(),
        productId: 'standard_monthly',
        status: 1,
        expiresDate: inDays(30),
        ...changes,
      };
      purchases.set(purchase.originalTransactionId, purchase);
      const notification = async () => {
        const signedTransactionInfo = await sign({ ...purchase });
        const data = { ...APP, environment: purchase.environment, signedTransactionInfo };
        return { signedPayload: await sign({ data }) };
      };
      const claim = { store: 'apple', purchaseToken: await sign({ ...purchase }) };
      return { purchase, claim, notification };
    },

    buyFromGoogle(changes = {}) {
      const purchaseToken = randomUUID();
      const purchase = {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        lineItems: [{ productId: 'standard_monthly', expiryTime: new Date(inDays(30)) }],
        ...changes,
      };
      purchases.set(purchaseToken, purchase);
      const notification = (kind = 'subscriptionNotification') => ({
        message: { data: btoa(JSON.stringify({ [kind]: { purchaseToken } })) },
      });
      return { purchase, claim: { store: 'google', purchaseToken }, notification };
    },
  });
}
