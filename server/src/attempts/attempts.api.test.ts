import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { A_DECISION, learnerWith, playing, refusal } from '../../test/learner.ts';
import { caseIn, startServer, ULCER_FILE } from '../../test/server.ts';
import { findGiveaway } from '../cases/giveaways.ts';

const server = await startServer();
const ulcer = caseIn(ULCER_FILE);
const freshAttempt = async () => (await server.signUp()).start();

describe('starting', () => {
  test('needs the disclaimer', async () => {
    const account = { email: 'new@example.com', password: 'long enough' };
    const { token } = (await server.call('POST', '/auth/sign-up', account)).body;
    const started = await learnerWith(server.app, token).call(
      'POST',
      '/cases/graham-okafor/attempts',
    );
    expect(started).toEqual(refusal(403, 'disclaimer_required'));
  });

  test('several starts at once make one attempt', async () => {
    const learner = await server.signUp();
    const started = await Promise.all(Array.from({ length: 6 }, () => learner.start()));
    expect(new Set(started.map(({ id }) => id)).size).toBe(1);
  });

  test('a restart abandons the old attempt once, however often it is sent', async () => {
    const learner = await server.signUp();
    const first = await learner.start();
    const restart = { restart: true, id: randomUUID() };
    const second = await learner.start(undefined, restart);
    expect((await learner.start(undefined, restart)).id).toBe(second.id);
    expect(await first.read()).toMatchObject({ status: 'abandoned', number: 1 });
    expect(await second.read()).toMatchObject({ status: 'in_progress', number: 2 });
    expect(await learner.ok('GET', `/attempts/${first.id}/scorecard`)).toEqual({
      status: 'abandoned',
    });
  });
});

describe('asking', () => {
  test('a finding is reported once, with its label', async () => {
    const attempt = await freshAttempt();
    const first = await attempt.ask('How much alcohol do you drink?');
    expect(first.uncoveredFindingIds).toEqual(['little-alcohol']);
    expect(first.messages[1].findings).toEqual([
      { id: 'little-alcohol', label: 'Drinks very little alcohol' },
    ]);
    const again = await attempt.ask('How much alcohol do you drink?');
    expect(again.uncoveredFindingIds).toEqual([]);
    expect(again.reply).not.toBe(first.reply);
    expect((await attempt.read()).uncoveredFindingIds).toEqual(['little-alcohol']);
  });

  test('a message sent several times under one id is one turn', async () => {
    const attempt = await freshAttempt();
    const message = { id: randomUUID(), text: 'Do you smoke?', viaVoice: true };
    const replies = await Promise.all([1, 2, 3, 4].map(() => attempt.post('messages', message)));
    for (const reply of replies) expect(reply).toEqual({ status: 200, body: replies[0].body });
    expect((await attempt.read()).messages).toEqual(replies[0].body.messages);
    expect(replies[0].body.messages[0]).toMatchObject(message);
    expect(await attempt.post('messages', { ...message, text: 'Other' })).toEqual(
      refusal(409, 'id_reused'),
    );
  });

  test('the 121st question is refused, even in a race', async () => {
    const attempt = await freshAttempt();
    for (let turn = 0; turn < 117; turn++) await attempt.ask('Okay.');
    const last = await Promise.all(
      Array.from({ length: 6 }, () =>
        attempt.post('messages', { id: randomUUID(), text: 'Okay.' }),
      ),
    );
    expect(last.filter(({ status }) => status !== 200)).toEqual(
      Array(3).fill(refusal(409, 'turn_limit')),
    );
    expect((await attempt.read()).messages).toHaveLength(240);
  });

  test.each(['', '  \n', 'a'.repeat(501), 'nul\0', 'lone \ud83d'])(
    'refuses text %#',
    async (text) => {
      const attempt = await freshAttempt();
      expect(await attempt.post('messages', { id: randomUUID(), text })).toEqual(
        refusal(400, 'invalid_request'),
      );
    },
  );

  test('keeps 500 emoji, markup and SQL as they were typed', async () => {
    const attempt = await freshAttempt();
    const texts = [
      '🙂'.repeat(500),
      '<b>"x"</b> \\u0000 $1 %s',
      "'); drop table users; --",
      '__proto__',
    ];
    for (const text of texts) await attempt.ask(text);
    const { messages } = await attempt.read();
    expect(messages.filter(({ role }) => role === 'learner').map(({ text }) => text)).toEqual(
      texts,
    );
  });
});

describe('examining and ordering', () => {
  test('gives the case’s findings, or normal ones', async () => {
    const attempt = await freshAttempt();
    expect((await attempt.examine('rectal')).text).toBe(ulcer.examination.rectal.finding);
    expect((await attempt.examine('respiratory')).text).toMatch(/breath sounds/i);
    await attempt.examine('rectal');
    expect((await attempt.read()).examSystems).toEqual(['rectal', 'respiratory']);
  });

  test('flags a low haemoglobin, serves the image and counts a repeat once', async () => {
    const attempt = await freshAttempt();
    const { results } = await attempt.order('fbc', 'ecg', 'fbc');
    expect(results[0].values[0]).toMatchObject({ value: 76, flag: 'low', refLow: 130 });
    const image = await server.app.inject(results[1].imageUrl);
    expect((await sharp(image.rawPayload).metadata()).format).toBe('webp');
    expect((await attempt.order('fbc')).results).toEqual([results[0]]);
    expect(await attempt.read()).toMatchObject({
      orderedTestIds: ['fbc', 'ecg'],
      orders: { length: 2 },
    });
  });

  test.each(['nothing', 'constructor'])(
    'refuses the unknown id %s and keeps nothing',
    async (id) => {
      const attempt = await freshAttempt();
      expect(await attempt.post('exams', { systemId: id })).toEqual(refusal(404, 'not_found'));
      const order = { id: randomUUID(), testIds: ['fbc', id] };
      expect(await attempt.post('orders', order)).toEqual(refusal(404, 'not_found'));
      expect((await attempt.read()).orderedTestIds).toEqual([]);
    },
  );
});

describe('deciding', () => {
  test('remembers the step and the draft', async () => {
    const learner = await server.signUp();
    const attempt = await learner.start();
    const draft = { diagnosisText: '', differentials: ['Angina'], plan: 'Fluids ' };
    await learner.ok('PATCH', `/attempts/${attempt.id}`, { draft });
    await learner.ok('PATCH', `/attempts/${attempt.id}`, { step: 'decision' });
    expect(await attempt.read()).toMatchObject({ step: 'decision', draft });
  });

  test('asks for a plan of 20 characters', async () => {
    const { body } = await (
      await freshAttempt()
    ).post('decision', { ...A_DECISION, plan: ' '.repeat(30) });
    expect(body.message).toBe('Write a plan of at least 20 characters.');
  });

  test('locks the attempt, and takes only the same decision again', async () => {
    const attempt = await freshAttempt();
    await attempt.examine('general');
    const card = await attempt.commit();
    expect(card.scores.map(({ score }) => score)).toEqual([0, 3, 2, 0, 0]);
    expect(await attempt.commit()).toEqual(card);
    for (const [action, body] of Object.entries({
      messages: { id: randomUUID(), text: 'Hello' },
      exams: { systemId: 'general' },
      orders: { id: randomUUID(), testIds: ['fbc'] },
      hints: { hintId: 'history' },
      decision: { ...A_DECISION, diagnosisText: 'Peptic ulcer' },
    })) {
      expect(await attempt.post(action, body), action).toEqual(refusal(409, 'attempt_closed'));
    }
  });
});

test('nothing sent before the commit gives away the answer or an unearned finding', async () => {
  const learner = await server.signUp();
  const attempt = await learner.start();
  const { tests, examSystems, ...detail } = await learner.ok('GET', '/cases/graham-okafor');
  const sent = JSON.stringify([
    detail,
    await attempt.read(),
    await learner.ok('GET', '/cases'),
    await learner.ok('GET', '/attempts'),
    await learner.ok('GET', `/attempts/${attempt.id}/scorecard`),
    await learner.ok('GET', '/cases/graham-okafor/comparison'),
  ]);
  expect(findGiveaway(sent, ulcer.diagnosis)).toBeUndefined();
  for (const [id, { label }] of Object.entries(ulcer.findings)) {
    expect(sent).not.toContain(id);
    expect(sent).not.toContain(label);
  }
  expect({ tests, examSystems }).toEqual(await learner.ok('GET', '/catalogue'));
});

test('another user’s attempt is not found', async () => {
  const attempt = playing(await server.signUp(), (await freshAttempt()).id);
  expect(await attempt.post('exams', { systemId: 'general' })).toEqual(refusal(404, 'not_found'));
  expect(await attempt.post('decision', A_DECISION)).toEqual(refusal(404, 'not_found'));
});
