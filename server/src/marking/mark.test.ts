import { join } from 'node:path';
import { Marks } from '@bedside/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { essentialTests, requiredSystems } from '../cases/facts.ts';
import { BUNDLED_CASES, readCases } from '../cases/files.ts';
import { EXAMINATIONS } from '../catalogue/examinations.ts';
import { TESTS } from '../catalogue/tests.ts';
import { markAttempt } from './mark.ts';

const [ulcer] = await readCases([join(BUNDLED_CASES, 'bleeding-peptic-ulcer.yaml')]);
const { actions, harmful } = ulcer.management;
const seeded = { seed: 5, numRuns: 60 };

const NO_WORK = { uncoveredFindingIds: [], toldAnswers: [], examSystems: [], orderedTestIds: [] };
const quoted = (ids) => Object.fromEntries(ids.map((id) => [id, `my words for ${id}`]));
const weightOf = (entries, ids, key = 'weight') => ids.reduce((n, id) => n + entries[id][key], 0);

function mark({ record = ulcer, work = {}, decision = {}, done = [], harms = [], flaw } = {}) {
  const marks = markAttempt(
    record,
    { ...NO_WORK, ...work },
    { diagnosisText: 'Gout', differentials: [], plan: 'A plan of some length.', ...decision },
    { actions: quoted(done), harms: quoted(harms), flaw },
  );
  return { ...marks, ...Object.fromEntries(marks.scores.map((s) => [`${s.competency}Row`, s])) };
}

const anyWork = fc.record({
  uncoveredFindingIds: fc.shuffledSubarray(Object.keys(ulcer.findings)),
  examSystems: fc.shuffledSubarray([...EXAMINATIONS.keys()]),
  orderedTestIds: fc.shuffledSubarray([...TESTS.keys()], { maxLength: 12 }),
});
const anyAttempt = fc.record({
  work: anyWork,
  decision: fc.record({ diagnosisText: fc.oneof(fc.constant('PUD'), fc.string({ minLength: 1 })) }),
  done: fc.subarray(Object.keys(actions)),
  harms: fc.subarray(Object.keys(harmful)),
});

describe('the formulas', () => {
  it('give five whole scores out of 10, and their total as a per cent', () => {
    fc.assert(
      fc.property(anyAttempt, (attempt) => {
        const { scores, overall } = Marks.parse(mark(attempt));
        expect(scores).toHaveLength(5);
        for (const { score, max, rationale } of scores) {
          expect([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]).toContain(score);
          expect(max).toBe(10);
          expect(rationale).toMatch(/^[A-Z].*\.$/s);
        }
        expect(overall).toBe(2 * scores.reduce((total, { score }) => total + score, 0));
      }),
      seeded,
    );
  });

  it('weigh the findings and count the required systems', () => {
    const total = weightOf(ulcer.findings, Object.keys(ulcer.findings));
    const required = requiredSystems(ulcer);
    fc.assert(
      fc.property(anyWork, (work) => {
        const { historyRow, examinationRow } = mark({ work });
        const examined = required.filter((id) => work.examSystems.includes(id));
        const found = weightOf(ulcer.findings, work.uncoveredFindingIds);
        expect(historyRow.score).toBe(Math.round((10 * found) / total));
        expect(examinationRow.score).toBe(Math.round((10 * examined.length) / required.length));
      }),
      seeded,
    );
  });

  it('take 2 for each essential test missed and 1 for each needless one', () => {
    const essential = essentialTests(ulcer);
    const needless = [...TESTS.values()]
      .filter(({ id, routine }) => !routine && !ulcer.tests[id])
      .map(({ id }) => id)
      .filter((id) => !ulcer.reasonableTests.includes(id))
      .filter((id) => essential.every((each) => !ulcer.tests[each].alternatives.includes(id)));
    const orders = [fc.subarray(essential), fc.subarray(needless, { maxLength: 12 })];
    fc.assert(
      fc.property(...orders, (good, bad) => {
        const orderedTestIds = [...good, ...bad, ...ulcer.reasonableTests];
        const missed = essential.filter((id) =>
          [id, ...ulcer.tests[id].alternatives].every((way) => !orderedTestIds.includes(way)),
        );
        expect(mark({ work: { orderedTestIds } }).investigationsRow.score).toBe(
          Math.max(0, 10 - 2 * missed.length - bad.length),
        );
      }),
      seeded,
    );
  });

  it('add up the plan, capped without a core action, less its harms', () => {
    const total = weightOf(actions, Object.keys(actions));
    fc.assert(
      fc.property(anyAttempt, ({ done, harms }) => {
        const earned = Math.round((10 * weightOf(actions, done)) / total);
        const cap = done.some((id) => actions[id].weight === 3) ? 10 : 2;
        expect(mark({ done, harms }).managementRow.score).toBe(
          Math.max(0, Math.min(earned, cap) - weightOf(harmful, harms, 'penalty')),
        );
      }),
      seeded,
    );
  });

  it('ignore the order of the work, and repeats', () => {
    fc.assert(
      fc.property(anyWork, (work) => {
        const again = Object.entries(work).map(([key, ids]) => [key, [...ids, ...ids].reverse()]);
        expect(mark({ work: Object.fromEntries(again) })).toEqual(mark({ work }));
      }),
      seeded,
    );
  });

  it.each([
    [{ diagnosisText: 'bleeding duodenal ulcer' }, 'correct', 10],
    [{ differentials: ['Varices', 'Peptic ulcer'] }, 'differential', 5],
    [{ differentials: ['Varices, peptic ulcer, gastric cancer'] }, 'wrong', 0],
  ])('mark the diagnosis %j as %s', (decision, verdict, score) => {
    expect(mark({ decision })).toMatchObject({ verdict, diagnosisRow: { score } });
  });

  it.each(['heap', 'generic'])('cap a plan flawed as %s, and say why', (flaw) => {
    const { managementRow } = mark({ done: Object.keys(actions), flaw });
    expect(managementRow.score).toBe(2);
    expect(managementRow.rationale).toContain('2 at most');
  });
});

describe('tests', () => {
  it('accepts an alternative for an essential test, at no cost', () => {
    const fbc = { ...ulcer.tests.fbc, alternatives: ['mri-spine'] };
    const record = { ...ulcer, tests: { ...ulcer.tests, fbc } };
    const orderedTestIds = essentialTests(ulcer).map((id) => (id === 'fbc' ? 'mri-spine' : id));
    expect(mark({ record, work: { orderedTestIds } }).investigationsRow.score).toBe(10);
  });

  it('explains the mark when no test was essential', () => {
    expect(mark({ record: { ...ulcer, tests: {} } }).investigationsRow).toMatchObject({
      score: 10,
      rationale: 'No test was essential for this patient. You ordered nothing unnecessary.',
    });
  });

  it('charges for a routine test only when the case objects to it', () => {
    const work = { orderedTestIds: ['crp'] };
    const crp = { inappropriate: 'It changes nothing.', alternatives: [] };
    const record = { ...ulcer, tests: { ...ulcer.tests, crp } };
    expect(mark({ work }).unnecessaryTests).toEqual([]);
    expect(mark({ record, work }).unnecessaryTests).toMatchObject([{ why: 'It changes nothing.' }]);
  });
});

describe('the debrief', () => {
  const marks = mark({
    work: {
      uncoveredFindingIds: ['melaena'],
      examSystems: ['abdominal'],
      orderedTestIds: ['urea-electrolytes', 'mri-spine'],
    },
    done: ['endoscopy'],
    harms: ['nsaid'],
  });

  it('names this learner’s work in each rationale', () => {
    expect(marks.historyRow.rationale).toMatch(
      /uncovered 1 of .*tarry stools.*Still to find.*ibuprofen/,
    );
    expect(marks.examinationRow.rationale).toMatch(/abdom.*Next time.*rectal/i);
    expect(marks.investigationsRow.rationale).toMatch(
      /urea.*not ordered.*full blood.*Not needed.*MRI/i,
    );
    expect(marks.diagnosisRow.rationale).toMatch(/“Gout”.*Bleeding peptic ulcer.*melaena/);
    expect(marks.managementRow.rationale).toMatch(/endoscopy.*lost 2 marks for giving an NSAID/);
  });

  it('shows what each missed thing would have given', () => {
    const byId = (list, id) => list.find((each) => each.id === id);
    expect(byId(marks.missedFindings, 'nsaid').answer).toContain('ibuprofen');
    expect(byId(marks.missedExams, 'rectal').finding).toContain('tarry');
    expect(byId(marks.missedTests, 'fbc').result.values).toContainEqual(
      expect.objectContaining({ value: 76, flag: 'low' }),
    );
    expect(byId(marks.unnecessaryTests, 'mri-spine').why).toContain(TESTS.get('mri-spine').purpose);
    expect(byId(marks.planActions, 'endoscopy').quote).toBe('my words for endoscopy');
    expect(byId(marks.planActions, 'ppi').quote).toBeNull();
  });

  it('marks the evidence that the learner had, with the right diagnosis first', () => {
    expect(marks.reasoning.map(({ diagnosis }) => diagnosis)).toEqual(
      [ulcer.diagnosis, ...ulcer.rivals].map(({ title }) => title),
    );
    expect(marks.reasoning[0].for.filter(({ had }) => had).map(({ text }) => text)).toEqual([
      'Four days of melaena',
      'High urea with a normal creatinine',
    ]);
  });
});
