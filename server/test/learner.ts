import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';

export const PASSWORD = 'a long password';

/** Makes calls under /api, and gives `{status, body}`. */
export function caller(app, token) {
  return async (method, path, payload) => {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const response = await app.inject({ method, url: `/api${path}`, payload, headers });
    const isJson = response.headers['content-type']?.includes('json');
    return { status: response.statusCode, body: isJson ? response.json() : response.rawPayload };
  };
}

export const refusal = (status, code) => ({ status, body: { code, message: expect.any(String) } });

export const A_DECISION = {
  diagnosisText: 'Common cold',
  differentials: [],
  plan: 'Admit, take observations and discuss with a senior.',
};

/** One attempt, through calls that must succeed. `post` is for those that may not. */
export function playing(learner, id) {
  const path = `/attempts/${id}`;
  const scorecard = () =>
    vi.waitFor(
      async () => {
        const card = await learner.ok('GET', `${path}/scorecard`);
        expect(card.status).toBe('scored');
        return card;
      },
      { timeout: 30_000, interval: 20 },
    );
  return {
    id,
    scorecard,
    post: (action, body) => learner.call('POST', `${path}/${action}`, body),
    read: () => learner.ok('GET', path),
    ask: (text) =>
      learner.ok('POST', `${path}/messages`, { id: randomUUID(), text, viaVoice: false }),
    examine: (systemId) => learner.ok('POST', `${path}/exams`, { systemId }),
    order: (...testIds) => learner.ok('POST', `${path}/orders`, { id: randomUUID(), testIds }),
    hint: (hintId) => learner.ok('POST', `${path}/hints`, { hintId }),
    async commit(decision = {}) {
      await learner.ok('POST', `${path}/decision`, { ...A_DECISION, ...decision });
      return scorecard();
    },
  };
}

export function learnerWith(app, token) {
  const call = caller(app, token);
  const learner = {
    token,
    call,
    async ok(method, path, payload) {
      const { status, body } = await call(method, path, payload);
      expect(status, `${method} ${path}: ${body.message}`).toBe(200);
      return body;
    },
    async start(caseId = 'graham-okafor', options = {}) {
      return playing(learner, (await learner.ok('POST', `/cases/${caseId}/attempts`, options)).id);
    },
  };
  return learner;
}

/** A new learner who has accepted the disclaimer. */
export async function signUp(app, { standard = false } = {}) {
  const email = `${randomUUID()}@example.com`;
  const { body } = await caller(app)('POST', '/auth/sign-up', { email, password: PASSWORD });
  const learner = learnerWith(app, body.token);
  await learner.ok('POST', '/me/disclaimer');
  if (standard) {
    await learner.ok('POST', '/billing/purchases', {
      store: 'sandbox',
      planId: 'standard-monthly',
    });
  }
  return Object.assign(learner, { email, id: body.user.id });
}
