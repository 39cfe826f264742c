import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIBRARY } from '../../test/library.ts';
import { hasEvidence } from '../cases/evidence.ts';
import { essentialTests, requiredSystems } from '../cases/facts.ts';
import { findGiveaway } from '../cases/giveaways.ts';
import { nextHintLine } from './rules.ts';
import { HINT_TIERS } from './tiers.ts';

const NOTHING = {
  uncoveredFindingIds: [],
  toldAnswers: [],
  examSystems: [],
  orderedTestIds: [],
  takenHintLines: [],
  hintPointsUsed: 0,
};

const attempts = fc.constantFrom(...LIBRARY).chain((record) =>
  fc.record({
    record: fc.constant(record),
    uncoveredFindingIds: fc.subarray(Object.keys(record.findings)),
    examSystems: fc.subarray(requiredSystems(record)),
    orderedTestIds: fc.subarray(essentialTests(record)),
    tiers: fc.array(fc.constantFrom(...HINT_TIERS.map(({ id }) => id)), { maxLength: 12 }),
  }),
);

test('a hint is never a repeat, never leaks, and never points to what the learner has', () => {
  fc.assert(
    fc.property(attempts, ({ record, tiers, ...work }) => {
      const state = { ...NOTHING, ...work, takenHintLines: [] };
      const said = [];
      for (const tier of tiers) {
        const line = nextHintLine(record, state, tier);
        if (!line) continue;
        expect(said).not.toContain(line.text);
        expect(findGiveaway(line.text, record.diagnosis)).toBeUndefined();
        if (line.target) expect(hasEvidence(record, state, line.target)).toBe(false);
        said.push(line.text);
        state.takenHintLines.push(line.key);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a line that leaks is passed over, even if it got past the import', () => {
  const [record] = LIBRARY;
  const leak = nextHintLine(record, NOTHING, 'history');
  const diagnosis = { ...record.diagnosis, giveaways: [leak.text] };
  expect(nextHintLine({ ...record, diagnosis }, NOTHING, 'history').key).not.toBe(leak.key);
});
