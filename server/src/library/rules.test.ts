import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextWeeklyCase } from './rules.ts';

function schedule(specialties, weeks) {
  const candidates = specialties.map((specialty, at) => ({ id: `${specialty}${at}`, specialty }));
  const earlier = [];
  while (earlier.length < weeks) earlier.push(nextWeeklyCase(candidates, earlier));
  return earlier;
}

test('every case has its week before any has a second, and then they go round again', () => {
  const libraries = fc.array(fc.constantFrom('a', 'b', 'c', 'd'), { minLength: 1, maxLength: 20 });
  fc.assert(
    fc.property(libraries, (specialties) => {
      const weeks = schedule(specialties, 2 * specialties.length);
      const firstRound = weeks.splice(0, specialties.length);
      expect(new Set(firstRound).size).toBe(specialties.length);
      expect(weeks).toEqual(firstRound);
    }),
    { seed: 1 },
  );
});

test('specialties take turns', () => {
  expect(
    schedule([...'aaabbc'], 6)
      .map((id) => id[0])
      .join(''),
  ).toBe('abcaba');
});
