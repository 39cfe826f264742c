import fc from 'fast-check';
import { changesByArea, choosePair, measures, summarise } from './comparison';

const COMPETENCIES = ['history', 'examination', 'investigations', 'diagnosis', 'management'];

const digest = (marks = [5, 5, 5, 5, 5], extra = {}) => ({
  scores: marks.map((score, index) => ({ competency: COMPETENCIES[index], score, max: 10 })),
  findings: [],
  missedFindings: [],
  systems: [],
  missedSystems: [],
  tests: [],
  missedTests: [],
  unnecessaryTests: [],
  planActions: [],
  missedPlanActions: [],
  harmfulActions: [],
  verdict: 'correct',
  questionCount: 10,
  seconds: 300,
  hintPointsUsed: 0,
  ...extra,
});

const changesIn = (area, before, after) =>
  Object.fromEntries(
    (
      changesByArea(digest(undefined, before), digest(undefined, after)).find(
        (each) => each.area === area,
      )?.changes ?? []
    ).map(({ kind, items }) => [kind, items]),
  );

describe('summarise', () => {
  test.each([
    [
      digest([3, 5, 6, 10, 4]),
      digest([8, 5, 7, 10, 6], { missedSystems: ['Rectal'] }),
      'History improved most, by 5 marks; next, work on examination, where you left out “Rectal”.',
    ],
    [
      digest([10, 10, 10, 10, 9]),
      digest([10, 10, 10, 10, 10]),
      'Management improved most, by 1 mark, and you have full marks throughout.',
    ],
    [
      digest([8, 8, 8, 0, 8]),
      digest([8, 8, 8, 0, 8], { verdict: 'wrong' }),
      'Your marks did not change; next, work on diagnosis.',
    ],
    [
      digest([8, 8, 8, 10, 8]),
      digest([8, 8, 8, 10, 2], {
        harmfulActions: ['Giving an NSAID'],
        missedPlanActions: ['Endoscopy'],
      }),
      'No mark rose this time; next, work on management, where “Giving an NSAID” cost you marks.',
    ],
  ])('names what improved and what to work on (%#)', (before, after, sentence) => {
    expect(summarise(before, after)).toBe(sentence);
  });

  test('of two equally weak competencies, picks the one that fell', () => {
    expect(summarise(digest([4, 9, 9, 10, 9]), digest([4, 9, 4, 10, 9]))).toContain(
      'work on investigations',
    );
  });

  test('is always one finished sentence', () => {
    const marks = fc.array(fc.nat(10), { minLength: 5, maxLength: 5 });
    fc.assert(
      fc.property(marks, marks, (before, after) => {
        expect(summarise(digest(before), digest(after))).toMatch(/^[A-Z][^.{}]+\.$/);
      }),
      { seed: 5 },
    );
  });
});

describe('changesByArea', () => {
  test('sorts findings into gained, lost and still missed', () => {
    expect(
      changesIn(
        'findings',
        { findings: ['Kept', 'Lost'], missedFindings: ['Gained', 'Never'] },
        { findings: ['Kept', 'Gained'], missedFindings: ['Lost', 'Never'] },
      ),
    ).toEqual({ gained: ['Gained'], lost: ['Lost'], stillMissed: ['Never'] });
  });

  test('tells tests that cost marks from those that are merely different', () => {
    expect(
      changesIn(
        'tests',
        { tests: ['CT', 'MRI', 'ECG'], unnecessaryTests: ['CT', 'MRI'] },
        { tests: ['MRI', 'PET', 'CRP'], unnecessaryTests: ['MRI', 'PET'] },
      ),
    ).toEqual({
      stopped: ['CT'],
      started: ['PET'],
      repeated: ['MRI'],
      added: ['CRP'],
      dropped: ['ECG'],
    });
  });

  test('leaves out an area with nothing to say', () => {
    const same = digest(undefined, { findings: ['Kept'] });
    expect(changesByArea(same, same)).toEqual([]);
  });

  test('what is gained one way is lost the other', () => {
    const all = ['a', 'b', 'c', 'd'];
    const found = fc.subarray(all).map((findings) => ({
      findings,
      missedFindings: all.filter((each) => !findings.includes(each)),
    }));
    fc.assert(
      fc.property(found, found, (one, other) => {
        expect(changesIn('findings', one, other).gained).toEqual(
          changesIn('findings', other, one).lost,
        );
      }),
      { seed: 5 },
    );
  });
});

test('fewer unnecessary tests is better, and hints are neither better nor worse', () => {
  const rows = measures(
    digest([5, 5, 5, 5, 5], { unnecessaryTests: ['CT'] }),
    digest([7, 4, 5, 5, 5], { hintPointsUsed: 3 }),
  );
  expect(Object.fromEntries(rows.map(({ name, verdict }) => [name, verdict]))).toMatchObject({
    history: 'better',
    examination: 'worse',
    investigations: 'neutral',
    unnecessaryTests: 'better',
    hintPoints: 'neutral',
  });
});

describe('choosePair', () => {
  const attempts = ['a', 'b', 'c'].map((id) => ({ id }));
  test.each([
    [undefined, undefined, 'bc'],
    [undefined, 'b', 'ab'],
    [undefined, 'a', 'ab'],
    ['c', 'a', 'ac'],
    ['c', 'c', 'bc'],
    ['gone', 'pending', 'bc'],
  ])('given %s and %s', (first, second, expected) => {
    expect(
      choosePair(attempts, first, second)
        .map(({ id }) => id)
        .join(''),
    ).toBe(expected);
  });

  test('needs two attempts', () => {
    expect(choosePair([])).toBeNull();
    expect(choosePair(attempts.slice(0, 1))).toBeNull();
  });
});
