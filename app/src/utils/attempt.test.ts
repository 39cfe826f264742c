import { isStuck, timeline, withHint, withTurn } from './attempt';

const turn = (position, findings = []) => [
  { id: `q${position}`, role: 'learner', position, findings: [] },
  { id: `a${position}`, role: 'patient', position, findings },
];

const attempt = (extra) => ({
  case: { hintPool: 3, findingCount: 2 },
  hintPointsUsed: 0,
  uncoveredFindingIds: [],
  messages: [],
  exams: [],
  orders: [],
  hints: [],
  ...extra,
});

test('replays everything in the order that it happened', () => {
  const moments = timeline(
    attempt({
      messages: [...turn(5).reverse(), ...turn(1)],
      exams: [{ position: 3, systemId: 'chest' }],
      orders: [{ position: 4, id: 'bloods' }],
      hints: [{ position: 2 }],
    }),
  );
  expect(moments.map(({ key }) => key)).toEqual([
    'q1',
    'a1',
    'hint-2',
    'exam-chest',
    'bloods',
    'q5',
    'a5',
  ]);
});

test('a reply that arrives twice counts once', () => {
  const reply = { messages: turn(1), uncoveredFindingIds: ['cough'] };
  const once = withTurn(attempt(), reply);
  expect(withTurn(once, reply)).toEqual(once);

  const hint = { position: 2, hintPointsUsed: 1, hintOffers: [] };
  expect(withHint(withHint(once, hint), hint).hints).toHaveLength(1);
});

describe('isStuck', () => {
  const fruitless = [1, 2, 3, 4].flatMap((position) => turn(position));
  test.each([
    ['four fruitless questions', { messages: fruitless }, true],
    ['three', { messages: fruitless.slice(2) }, false],
    ['a finding since', { messages: [...fruitless, ...turn(5, [{ id: 'cough' }])] }, false],
    ['no points left', { messages: fruitless, hintPointsUsed: 3 }, false],
    ['nothing left to find', { messages: fruitless, uncoveredFindingIds: ['a', 'b'] }, false],
  ])('with %s', (_name, extra, expected) => {
    expect(isStuck(attempt(extra))).toBe(expected);
  });
});
