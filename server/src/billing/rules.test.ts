import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isActive, nextRecheck } from './rules.ts';

const DAY_MS = 86_400_000;
const now = new Date('2027-01-06T12:00:00Z');
const inDays = (days) => new Date(+now + days * DAY_MS);

test('a paid subscription is rechecked within a day, and no later than its end', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.001, max: 400, noNaN: true }), (days) => {
      const next = +nextRecheck(inDays(days), now, now);
      expect(next).toBeGreaterThan(+now);
      expect(next).toBeLessThanOrEqual(+inDays(Math.min(days, 1)));
    }),
    { seed: 1 },
  );
});

test('a lapsed one is rechecked daily for 60 days', () => {
  expect(isActive(now, now)).toBe(false);
  expect(nextRecheck(null, inDays(-59), now)).toEqual(inDays(1));
  expect(nextRecheck(inDays(-60), inDays(-60), now)).toBeNull();
});
