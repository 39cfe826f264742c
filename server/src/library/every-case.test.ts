import { describe, expect, test } from 'vitest';
import { refusal } from '../../test/learner.ts';
import { EVERY_CASE, LIBRARY, LIBRARY_FILES } from '../../test/library.ts';
import { startServer } from '../../test/server.ts';
import { essentialTests, requiredSystems } from '../cases/facts.ts';
import { findGiveaway } from '../cases/giveaways.ts';
import { GENERIC_PLAN } from '../marking/check.ts';

const server = await startServer({ caseFiles: LIBRARY_FILES });

const learner = await server.signUp({ standard: true });

const distinct = (pick) => new Set(LIBRARY.map(pick)).size;

test('the library holds 136 different cases over the curriculum', async () => {
  const { cases } = await learner.ok('GET', '/cases');
  expect(cases.filter(({ locked }) => !locked)).toHaveLength(136);
  expect(distinct(({ diagnosis }) => diagnosis.code)).toBe(136);
  expect(distinct(({ title }) => title)).toBe(136);
  expect(distinct(({ specialty }) => specialty)).toBeGreaterThanOrEqual(14);
  const lookAlikes = ({ presentation }) =>
    LIBRARY.filter((other) => other.presentation === presentation);
  const groups = LIBRARY.filter((record) => lookAlikes(record).length >= 3);
  expect(new Set(groups.map(({ presentation }) => presentation)).size).toBeGreaterThanOrEqual(20);
});

describe.each(EVERY_CASE)('%s', (_, record) => {
  const start = () => learner.start(record.id, { restart: true });

  test('an ideal learner scores at least 90%', async () => {
    const attempt = await start();
    for (const { question } of Object.values(record.findings)) await attempt.ask(question);
    for (const system of requiredSystems(record)) await attempt.examine(system);
    for (const id of essentialTests(record)) await attempt.order(id);
    const decision = { diagnosisText: record.diagnosis.title, plan: record.management.modelPlan };
    const card = await attempt.commit(decision);
    expect(card.missedFindings.map(({ id }) => id)).toEqual([]);
    expect(card.overall).toBeGreaterThanOrEqual(90);
    expect(card.nextCase.id).not.toBe(record.id);
  });

  test('one who asks nothing and guesses scores under 30%, with hints or without', async () => {
    const guess = { diagnosisText: record.rivals[0].title, plan: GENERIC_PLAN };
    const alone = await (await start()).commit(guess);
    expect(alone.overall).toBeLessThan(30);

    const attempt = await start();
    const hints = [await attempt.hint('thinking')];
    if (record.hintPool > 3)
      hints.push(await attempt.hint(record.hintPool > 4 ? 'direction' : 'examination'));
    const { hintOffers } = hints.at(-1);
    expect(hintOffers.map(({ unavailable }) => unavailable).slice(3)).toEqual(
      Array(2).fill('not_enough_points'),
    );
    expect(await attempt.post('hints', { hintId: 'direction' })).toEqual(
      refusal(409, 'not_enough_points'),
    );
    hints.push(await attempt.hint('history'));
    for (const { text } of hints) expect(findGiveaway(text, record.diagnosis)).toBeUndefined();
    expect((await attempt.commit(guess)).scores).toEqual(alone.scores);
  });

  test('doing what a hint suggests gains what it pointed to', async () => {
    const attempt = await start();
    const [, question] = /“(.+)”/.exec((await attempt.hint('direction')).text);
    await attempt.ask(question);
    const [area, section, act] = essentialTests(record).length
      ? ['investigations', record.tests, attempt.order]
      : ['examination', record.examination, attempt.examine];
    const { text } = await attempt.hint(area);
    await act(Object.keys(section).find((id) => section[id].nudge === text));
    expect((await attempt.commit()).hints).toMatchObject([{ followed: true }, { followed: true }]);
  });
});
