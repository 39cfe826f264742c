import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { refusal } from '../../test/learner.ts';
import { caseIn, startServer, ULCER_FILE } from '../../test/server.ts';
import { HINT_TIERS } from './tiers.ts';

const server = await startServer();
const ulcer = caseIn(ULCER_FILE);
const learner = await server.signUp();
const freshAttempt = () => learner.start(undefined, { restart: true });

test('a nudge points to the weightiest thing still missing, and never repeats', async () => {
  const attempt = await freshAttempt();
  await attempt.ask(ulcer.findings.melaena.question);
  expect((await attempt.hint('history')).text).toBe(ulcer.findings.nsaid.nudge);
  expect((await attempt.hint('history')).text).toBe(ulcer.findings['coffee-grounds'].nudge);
  await attempt.ask(ulcer.findings.nsaid.question);
  expect((await attempt.commit()).hints).toMatchObject([
    { target: ulcer.findings.nsaid.label, followed: true },
    { target: ulcer.findings['coffee-grounds'].label, followed: false },
  ]);
});

test('with nothing missing it says so once, and then costs nothing', async () => {
  const attempt = await freshAttempt();
  for (const system of Object.keys(ulcer.examination)) await attempt.examine(system);
  const { text, hintOffers } = await attempt.hint('examination');
  expect(text).toBe(`You have examined everything that matters. ${ulcer.hints.examinationDone}`);
  expect(hintOffers[1]).toMatchObject({ id: 'examination', unavailable: 'nothing_new' });
  expect(await attempt.post('hints', { hintId: 'examination' })).toEqual(
    refusal(409, 'nothing_new'),
  );
  expect(await attempt.post('hints', { hintId: 'answer' })).toEqual(refusal(404, 'not_found'));
  expect((await attempt.read()).hintPointsUsed).toBe(1);
});

test('the pool holds when many requests race, and a restart refills it', async () => {
  for (let round = 0; round < 5; round++) {
    const attempt = await freshAttempt();
    const tiers = [...HINT_TIERS, ...HINT_TIERS, ...HINT_TIERS].reverse();
    const replies = await Promise.all(tiers.map(({ id }) => attempt.post('hints', { hintId: id })));
    const granted = replies.filter(({ status }) => status === 200).map(({ body }) => body);
    expect(granted.reduce((sum, { cost }) => sum + cost, 0)).toBe(ulcer.hintPool);
    expect(new Set(granted.map(({ text }) => text)).size).toBe(granted.length);
    expect(await attempt.read()).toMatchObject({
      hintPointsUsed: 3,
      hints: { length: granted.length },
    });
  }
});

test('a request repeated under its id is the same hint, paid for once', async () => {
  const attempt = await freshAttempt();
  const request = { hintId: 'direction', id: randomUUID() };
  const replies = await Promise.all([1, 2, 3, 4].map(() => attempt.post('hints', request)));
  for (const reply of replies) expect(reply).toEqual({ status: 200, body: replies[0].body });
  expect((await attempt.read()).hintPointsUsed).toBe(2);
});

test('the same actions earn the same marks and rationales, with hints or without', async () => {
  const actions = fc.array(
    fc.oneof(
      fc.tuple(
        fc.constant('ask'),
        fc.constantFrom(...Object.values(ulcer.findings).map((f) => f.question)),
      ),
      fc.tuple(fc.constant('examine'), fc.constantFrom('general', 'rectal', 'respiratory')),
      fc.tuple(fc.constant('order'), fc.constantFrom('fbc', 'ct-head', 'coagulation')),
      fc.tuple(fc.constant('hint'), fc.constantFrom(...HINT_TIERS.map(({ id }) => id))),
    ),
  );
  async function play(steps, plan) {
    const attempt = await freshAttempt();
    for (const [action, what] of steps) {
      await (action === 'hint' ? attempt.post('hints', { hintId: what }) : attempt[action](what));
    }
    const { hints, ...marks } = await attempt.commit({ plan });
    return { hints, marks };
  }
  const plans = fc.constantFrom(ulcer.management.modelPlan, 'IV fluids, then an endoscopy.');
  await fc.assert(
    fc.asyncProperty(actions, plans, async (steps, plan) => {
      const helped = await play([['hint', 'history'], ...steps], plan);
      const alone = await play(
        steps.filter(([action]) => action !== 'hint'),
        plan,
      );
      expect(helped.hints).not.toEqual(alone.hints);
      expect(helped.marks).toEqual(alone.marks);
    }),
    { seed: 1, numRuns: 10 },
  );
});
