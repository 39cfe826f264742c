import { expect, test } from 'vitest';
import { refusal } from '../../test/learner.ts';
import { caseIn, startServer, ULCER_FILE } from '../../test/server.ts';
import { secondsAtWork } from './digest.ts';

const server = await startServer();
const ulcer = caseIn(ULCER_FILE);
const learner = await server.signUp({ standard: true });

const abandoned = await learner.start();
const poor = await learner.start(undefined, { restart: true });
await poor.order('ct-head');
await poor.commit({ diagnosisText: 'Ménière’s disease' });
const better = await learner.start();
await better.hint('history');
await better.ask(ulcer.findings.melaena.question);
await better.examine('rectal');
await better.commit({ diagnosisText: 'duodenal ulcer', plan: ulcer.management.modelPlan });
const other = await learner.start('maya-collins');
await other.commit();

const listed = async (query) =>
  (await learner.ok('GET', `/attempts?${query}`)).attempts.map(({ id }) => id);

test('lists newest first, a page at a time', async () => {
  const first = await learner.ok('GET', '/attempts?limit=3');
  expect(first.attempts.map(({ id }) => id)).toEqual([other.id, better.id, poor.id]);
  expect(await listed(`cursor=${first.nextCursor}`)).toEqual([abandoned.id]);
  expect((await learner.ok('GET', '/attempts?limit=4')).nextCursor).toBeNull();
  expect(await learner.call('GET', '/attempts?cursor=x')).toEqual(refusal(400, 'invalid_request'));
  expect((await (await server.signUp()).ok('GET', '/attempts')).attempts).toEqual([]);
});

test('filters and searches', async () => {
  expect(await listed('status=abandoned')).toEqual([abandoned.id]);
  expect(await listed('status=finished&caseId=graham-okafor')).toEqual([better.id, poor.id]);
  expect(await listed('specialty=Dermatology')).toEqual([]);
  expect(await listed('q=MENIERE')).toEqual([poor.id]);
  expect(await listed('q=breathless+may')).toEqual([other.id]);
});

test('compares the scored attempts at a case', async () => {
  const { total, attempts } = await learner.ok('GET', '/cases/graham-okafor/comparison');
  expect(total).toBe(2);
  expect(attempts).toMatchObject([
    {
      number: 2,
      verdict: 'wrong',
      findings: [],
      unnecessaryTests: { length: 1 },
      questionCount: 0,
    },
    {
      number: 3,
      verdict: 'correct',
      findings: ['Black, tarry stools'],
      missedPlanActions: [],
      questionCount: 1,
      hints: [{ followed: true }],
    },
  ]);
});

test('shows trends and the topics missed most', async () => {
  const insights = await learner.ok('GET', '/insights');
  expect(insights).toMatchObject({ finishedAttempts: 3, finishedCases: 2 });
  expect(insights.trends).toContainEqual({ competency: 'diagnosis', scores: [0, 10, 0] });
  expect(insights.missedTopics[0].missed).toBeGreaterThanOrEqual(2);
});

test('numbers everything in the order it happened', async () => {
  const { hints, messages, exams } = await better.read();
  expect([...hints, ...messages, ...exams].map(({ position }) => position)).toEqual([1, 2, 2, 3]);
});

test('a long break counts as five minutes', () => {
  expect(secondsAtWork([0, 86_400_000, 30_000])).toBe(330);
});
