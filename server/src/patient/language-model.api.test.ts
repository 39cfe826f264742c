import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { startChatEndpoint } from '../../test/chat-endpoint.ts';
import { A_DECISION, learnerWith, playing, refusal } from '../../test/learner.ts';
import { caseIn, startServer, ULCER_FILE } from '../../test/server.ts';
import { answersOf } from '../cases/facts.ts';
import { ChatUnavailable, connectChatModel } from '../models/chat.ts';
import { settleDoubt } from './language-model.ts';
import { FRESH_MEMORY } from './memory.ts';

const endpoint = await startChatEndpoint();
const server = await startServer({ env: { LLM_BASE_URL: endpoint.url } });
const learner = await server.signUp();
const freshAttempt = () => learner.start(undefined, { restart: true });

const ulcer = caseIn(ULCER_FILE);
const QUESTION = 'How much alcohol do you drink?';
const [LINE] = answersOf(ulcer).get('alcohol');

const fail = (status, headers) => (_, response) =>
  void response.writeHead(status, headers).end('{}');

test('a faithful rewording reaches the learner, from a prompt that names nobody', async () => {
  endpoint.behave = ({ line }) => `Well, um, ${line}`;
  expect((await (await freshAttempt()).ask(QUESTION)).reply).toBe(`Well, um, ${LINE}`);
  const sent = JSON.stringify(endpoint.requests);
  for (const secret of [learner.email, learner.id, 'ulcer', 'ibuprofen'])
    expect(sent).not.toContain(secret);
});

test.each([
  ['invents a symptom', (line) => `${line} I've been coughing up blood too.`],
  ['blurts the diagnosis', (line) => `${line} It's a peptic ulcer.`],
  ['drops the fact', () => "I'd rather not say."],
  ['says nothing', () => ''],
  ['returns broken JSON', () => '{"topic": "alc'],
])('a model that %s is replaced by the case’s own line', async (_, reword) => {
  endpoint.behave = ({ line }) => reword(line);
  const turn = await (await freshAttempt()).ask(QUESTION);
  expect(turn).toMatchObject({ reply: LINE, uncoveredFindingIds: ['little-alcohol'] });
});

test.each([429, 500, 401, 200])(
  'an empty %i spends no turn, and the same id can be retried',
  async (status) => {
    const attempt = await freshAttempt();
    const message = { id: randomUUID(), text: QUESTION };
    endpoint.behave = fail(status, { 'retry-after-ms': '1' });
    expect(await attempt.post('messages', message)).toEqual(refusal(503, 'patient_unavailable'));
    expect(await attempt.read()).toMatchObject({ messages: [], uncoveredFindingIds: [] });
    endpoint.behave = ({ line }) => line;
    expect((await attempt.post('messages', message)).body.uncoveredFindingIds).toEqual([
      'little-alcohol',
    ]);
  },
);

test.each([
  ['never answers', () => {}],
  ['stalls in the body', (_, response) => void response.writeHead(200).write('{')],
  ['asks for a long wait', fail(429, { 'retry-after': '3' })],
])('an endpoint that %s is given up on at the deadline', async (_, behave) => {
  endpoint.behave = behave;
  const turn = server.services.patient.answer(ulcer, FRESH_MEMORY, QUESTION, Date.now() + 300);
  await expect(turn).rejects.toThrow(ChatUnavailable);
});

test('the model settles a doubt only from the top of the shortlist', async () => {
  const chat = await connectChatModel({ baseUrl: endpoint.url, model: 'any' });
  const doubt = {
    asks: [],
    unsure: { topic: 'cough' },
    shortlist: ['cough', 'wheeze', 'sputum', 'fever'],
  };
  const settled = (content) => {
    endpoint.behave = () => content;
    return settleDoubt(chat, { question: 'Chesty?' }, doubt, AbortSignal.timeout(10_000));
  };
  expect(await settled('{"topic":"wheeze"}')).toMatchObject({
    asks: [{ topic: 'wheeze' }],
    unsure: undefined,
  });
  expect(await settled('{"topic":"fever"}')).toMatchObject({
    asks: [],
    unsure: { topic: 'fever' },
  });
  for (const useless of ['{"topic":"none"}', '{"topic":"alcohol"}', '{"top']) {
    expect(await settled(useless)).toEqual(doubt);
  }
});

test('failed scoring is pending, survives a restart and retries by itself', async () => {
  const attempt = await freshAttempt();
  endpoint.behave = fail(400);
  await attempt.post('decision', { ...A_DECISION, plan: 'IV fluids and then an endoscopy.' });
  await vi.waitFor(
    async () => expect((await attempt.read()).status).toBe('scoring_failed'),
    20_000,
  );
  await server.app.close();

  const { LLM_BASE_URL, ...embedded } = server.settings;
  const { app } = await startServer({ env: embedded });
  const { scores } = await playing(learnerWith(app, learner.token), attempt.id).scorecard();
  expect(scores.at(-1)).toMatchObject({ competency: 'management', score: 4 });
});
