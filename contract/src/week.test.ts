import fc from 'fast-check';
import { expect, test } from 'vitest';
import { weekStart } from './week.ts';

test('the week turns at Monday 00:00 UTC', () => {
  expect(weekStart(new Date('2027-01-10T23:59:59.999Z'))).toEqual(new Date('2027-01-04'));
  expect(weekStart(new Date('2027-01-11T00:00:00Z'))).toEqual(new Date('2027-01-11'));
});

test('every moment lies between its Monday and the next', () => {
  const moments = fc.date({ min: new Date('2000'), max: new Date('2100'), noInvalidDate: true });
  fc.assert(
    fc.property(moments, (moment) => {
      const [start, end] = [weekStart(moment), weekStart(moment, 1)];
      expect(start.getUTCDay()).toBe(1);
      expect(start <= moment && moment < end).toBe(true);
      expect(+end - +start).toBe(7 * 86_400_000);
    }),
    { seed: 1 },
  );
});
