import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { A_DECISION, learnerWith, playing, refusal } from '../../test/learner.ts';
import { relayTo } from '../../test/outage.ts';
import { emptyDatabase, startServer } from '../../test/server.ts';
import migrations from '../../migrations/meta/_journal.json';

describe.runIf(process.env.TEST_DATABASE_URL)('on PostgreSQL', () => {
  test('servers started together set up once, and score each attempt once', async () => {
    const env = await emptyDatabase();
    const onProgress = vi.fn();
    const servers = await Promise.all([1, 2, 3].map(() => startServer({ env, onProgress })));
    const { db } = servers[0].services;
    const count = (table) => db.$count(sql.raw(table));

    expect(await count('drizzle.__drizzle_migrations')).toBe(migrations.entries.length);
    expect(await count('pgboss.version')).toBe(1);
    expect(await count('case_versions')).toBe(2);
    expect(onProgress.mock.calls.filter(([text]) => /Loading cases/.test(text))).toHaveLength(1);

    const { token } = await servers[0].signUp();
    const visits = servers.map(({ app }) => learnerWith(app, token));
    const libraries = await Promise.all(visits.map((visit) => visit.ok('GET', '/cases')));
    expect(new Set(libraries.map(({ weekly }) => weekly.caseId)).size).toBe(1);
    expect(await count('weekly_cases')).toBe(5);

    const judges = servers.map(({ services }) => vi.spyOn(services.planJudge, 'judge'));
    for (let round = 0; round < 6; round++) {
      const { id } = await visits[round % 3].start();
      const copies = visits.map((visit) => playing(visit, id));
      const message = { id: randomUUID(), text: 'Do you smoke?' };
      const replies = await Promise.all(copies.map((copy) => copy.post('messages', message)));
      expect(replies).toEqual(Array(3).fill({ status: 200, body: replies[0].body }));
      const plan = `${A_DECISION.plan} Review in ${round} hours.`;
      await Promise.all(copies.map((copy) => copy.commit({ plan })));
    }
    expect(judges.flatMap(({ mock }) => mock.calls)).toHaveLength(6);
    expect([await count('scorecards'), await count('attempt_events')]).toEqual([6, 6]);
  });

  async function behindRelay() {
    const env = await emptyDatabase();
    const link = await relayTo(env.DATABASE_URL);
    const server = await startServer({ env: { ...env, DATABASE_URL: link.url } });
    const learner = await server.signUp();
    return { link, server, learner, attempt: await learner.start() };
  }
  const TRY_AGAIN = refusal(503, 'database_unavailable');

  test('calls are told to try again while the database is down, then succeed', async () => {
    const { link, server, attempt } = await behindRelay();
    const message = { id: randomUUID(), text: 'Do you smoke?' };
    link.isDown = true;
    link.dropAll();
    expect(await server.call('GET', '/health')).toEqual(TRY_AGAIN);
    expect(await attempt.post('messages', message)).toEqual(TRY_AGAIN);

    link.isDown = false;
    expect((await attempt.post('messages', message)).status).toBe(200);
    expect(await attempt.commit()).toMatchObject({ status: 'scored' });
  });

  test('a connection lost at any step of a transaction is replaced', async () => {
    const { link, server, attempt } = await behindRelay();
    const moreThanThePoolHolds = 12;
    for (link.dropsAt of ['begin\0', 'pgboss.job', 'commit\0']) {
      for (let tries = 0; tries < moreThanThePoolHolds; tries++) {
        expect(await attempt.post('decision', A_DECISION)).toEqual(TRY_AGAIN);
      }
    }
    expect((await attempt.read()).status).toBe('in_progress');

    link.dropsAt = 'insert into "scorecards"';
    await attempt.post('decision', A_DECISION);
    await expect
      .poll(async () => (await attempt.read()).status, { timeout: 20_000 })
      .toBe('scoring_failed');
    link.dropsAt = undefined;
    server.advanceDays(1);
    expect(await attempt.scorecard()).toMatchObject({ status: 'scored' });
  });
});
