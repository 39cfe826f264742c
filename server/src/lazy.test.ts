import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { lazyInSteps, mapInSteps } from './lazy.ts';

/** Each step outlasts a slice. */
function slowDoubles(seen) {
  return lazyInSteps(() =>
    mapInSteps([1, 2, 3], (number) => {
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 10);
      seen.push(number);
      return 2 * number;
    }),
  );
}

it('lets other work run while it warms', async () => {
  const seen = [];
  const doubles = slowDoubles(seen);
  const warming = doubles.warm();
  expect(seen).toEqual([]);
  await nextTurn();
  expect(seen.length).toBeLessThan(3);
  await warming;
  expect(seen).toEqual([1, 2, 3]);
});

it('gives the whole value to a use midway, and makes it once', async () => {
  const seen = [];
  const doubles = slowDoubles(seen);
  const warming = doubles.warm();
  await nextTurn();
  expect(doubles()).toEqual([2, 4, 6]);
  await warming;
  expect(seen).toEqual([1, 2, 3]);
});
