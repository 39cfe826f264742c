import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_MS = 4;

/** Makes a value on first use, so that a command which never needs it does not pay for it. */
export function lazy<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

export interface Warmable<Value> {
  (): Value;
  /** Makes the value a slice at a time, so that other work goes on meanwhile. */
  warm(): Promise<void>;
}

/** As `lazy`, for a slow `make` that yields wherever it may pause. A use midway finishes it. */
export function lazyInSteps<Value>(make: () => Generator<void, Value>): Warmable<Value> {
  const steps = lazy(make);
  let made: { value: Value } | undefined;
  const runUntil = (deadline: number): void => {
    while (!made && performance.now() < deadline) {
      const step = steps().next();
      if (step.done) made = step;
    }
  };
  const get = (): Value => {
    runUntil(Infinity);
    return made!.value;
  };
  const warm = async (): Promise<void> => {
    while (!made) {
      await nextTurn();
      runUntil(performance.now() + SLICE_MS);
    }
  };
  return Object.assign(get, { warm });
}

/** `map`, with a pause after each item. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  change: (item: Item) => Result,
): Generator<void, Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(change(item));
    yield;
  }
  return results;
}
