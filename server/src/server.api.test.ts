import { randomUUID } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { A_DECISION, learnerWith, PASSWORD, playing } from '../test/learner.ts';
import { emptyDatabase, startServer, temporaryFolder } from '../test/server.ts';

const env = await emptyDatabase();

/** Holds back the next call of a method until `release`. */
function holdNext(object, method) {
  const real = object[method];
  const held = {};
  const reached = new Promise((resolve) => {
    vi.spyOn(object, method).mockImplementationOnce(async (...args) => {
      await new Promise((release) => resolve((held.release = release)));
      return real(...args);
    });
  });
  return Object.assign(held, { reached });
}

test('a start that fails leaves the database free for the next', async () => {
  const broken = join(temporaryFolder(), 'broken.yaml');
  writeFileSync(broken, 'title: [');
  await expect(startServer({ env, caseFiles: [broken] })).rejects.toThrow('broken.yaml:1');
  expect(existsSync(join(env.DATA_DIR, 'database.lock'))).toBe(false);

  const { app, call } = await startServer({ env });
  expect((await call('GET', '/health')).status).toBe(200);
  await app.close();
});

test('stopping lets a turn and a scoring run finish, and takes no new call', async () => {
  const { app, services, signUp } = await startServer({ env });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const learner = await signUp();
  const scoring = holdNext(services.planJudge, 'judge');
  const committed = await learner.start();
  await committed.post('decision', A_DECISION);

  const turn = holdNext(services.patient, 'answer');
  const open = await learner.start();
  const asking = fetch(`${url}/api/attempts/${open.id}/messages`, {
    method: 'POST',
    headers: { authorization: `Bearer ${learner.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ id: randomUUID(), text: 'Do you smoke?' }),
  });
  await Promise.all([scoring.reached, turn.reached]);

  const closing = app.close();
  await expect.poll(() => app.server.listening).toBe(false);
  await expect(fetch(`${url}/api/health`)).rejects.toThrow();
  turn.release();
  const { messages } = await (await asking).json();
  setTimeout(scoring.release, 300);
  await closing;

  const next = await startServer({ env });
  const returning = learnerWith(next.app, learner.token);
  expect((await playing(returning, committed.id).read()).status).toBe('scored');
  expect((await playing(returning, open.id).read()).messages).toEqual(messages);
  await next.app.close();
});

test('one stalled scoring run does not hold up the next', async () => {
  const { app, services, signUp } = await startServer({ env });
  const learner = await signUp();
  const scoring = holdNext(services.planJudge, 'judge');
  const stalled = await learner.start();
  await stalled.post('decision', { ...A_DECISION, plan: 'Admit for fluids and observation.' });
  await scoring.reached;

  await (await learner.start()).commit({ plan: 'Admit for an urgent endoscopy.' });
  expect((await stalled.read()).status).toBe('committed');
  scoring.release();
  await stalled.scorecard();
  await app.close();
});

test('logs are JSON lines with nothing that a learner wrote, even when things fail', async () => {
  const lines = [];
  const { services, signUp, call } = await startServer({
    env: { ...env, LOG_LEVEL: 'debug' },
    logTo: { write: (line) => lines.push(line) },
  });
  const text = 'Quokka marmalade\n    at quokka, typed by a learner';
  const learner = await signUp();
  const attempt = await learner.start();
  await attempt.ask(text);
  await learner.call('GET', '/attempts?q=quokka');
  await learner.call('GET', '/quokka');
  await learner.call('GET', '/cases/quokka%zz');
  await learner.call('POST', '/cases/quokka/attempts', { restart: text });
  await call('POST', '/auth/sign-in', { email: learner.email, password: text });

  vi.spyOn(services.patient, 'answer')
    .mockImplementationOnce(() => JSON.parse(text))
    .mockImplementationOnce(() => services.db.execute(sql`select ${text}::int`));
  for (const id of [randomUUID(), randomUUID()]) {
    expect((await attempt.post('messages', { id, text })).status).toBe(500);
  }
  vi.spyOn(services.planJudge, 'judge').mockRejectedValueOnce(new Error(text));
  await attempt.commit({ diagnosisText: text, plan: text });

  const entries = lines.map((line) => JSON.parse(line));
  expect(entries.filter(({ err }) => err)).toMatchObject([
    { req: { route: '/api/attempts/:id/messages' }, err: { type: 'SyntaxError' } },
    { err: { query: 'select $1::int', cause: { code: '22P02' } } },
    { msg: 'scoring failed', attemptId: attempt.id, err: { frames: expect.any(Array) } },
  ]);
  for (const secret of ['quokka', learner.email, learner.token, PASSWORD]) {
    expect(lines.join().toLowerCase()).not.toContain(secret.toLowerCase());
  }
});
