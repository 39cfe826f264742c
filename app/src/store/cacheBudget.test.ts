import fc from 'fast-check';
import { fitToBudget } from './cacheBudget';

const saved = (queryKey, data, dataUpdatedAt = 0, state = {}) => ({
  queryKey,
  queryHash: JSON.stringify(queryKey),
  state: { data, dataUpdatedAt, status: 'success', error: null, ...state },
});

const padding = 'x'.repeat(1000);

test('keeps lists and attempts in progress, then the newest', () => {
  const kept = fitToBudget(
    [
      saved(['attempt', 'old'], { status: 'scored', padding }, 2),
      saved(['attempt', 'new'], { status: 'scored', padding }, 3),
      saved(['attempt', 'open'], { status: 'in_progress', padding }, 1),
      saved(['library'], { padding }, 0),
    ],
    4000,
  );
  expect(kept.map(({ queryKey }) => queryKey.at(-1))).toEqual(['open', 'library', 'new']);
});

test('saves the data of a query whose refresh failed, without the failure', () => {
  const [kept] = fitToBudget([
    saved(['library'], { cases: [] }, 1, { status: 'error', error: new Error('Down') }),
  ]);
  expect(kept.state).toMatchObject({ status: 'success', error: null, data: { cases: [] } });
});

test('saves only the first pages of a long history', () => {
  const pages = Array.from({ length: 40 }, (_, index) => index);
  const [kept] = fitToBudget([saved(['history', {}], { pages, pageParams: pages })]);
  expect(kept.state.data).toEqual({ pages: [0, 1, 2, 3], pageParams: [0, 1, 2, 3] });
});

test('never exceeds the budget in bytes, whatever the script', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' })),
      fc.nat(4000),
      (texts, budget) => {
        const kept = fitToBudget(
          texts.map((text, index) => saved(['attempt', index], { text }, index)),
          budget,
        );
        const bytes = kept.reduce(
          (sum, query) => sum + Buffer.byteLength(JSON.stringify(query)),
          0,
        );
        expect(bytes).toBeLessThanOrEqual(budget);
      },
    ),
    { seed: 8 },
  );
});
