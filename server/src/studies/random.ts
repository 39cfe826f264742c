import { createHash } from 'node:crypto';

/** A number from 0 up to 1 that depends only on its keys. */
export function stableFraction(...keys: (string | number)[]): number {
  return createHash('sha256').update(keys.join('\n')).digest().readUInt32BE() / 2 ** 32;
}

export type Random = (low: number, high: number) => number;

/** A repeatable stream of numbers (Park and Miller's), quick enough to scatter texture. */
export function seededRandom(...keys: (string | number)[]): Random {
  const modulus = 2 ** 31 - 1;
  let state = 1 + Math.floor(stableFraction(...keys) * (modulus - 1));
  return (low, high) => {
    state = (state * 48271) % modulus;
    return low + (state / modulus) * (high - low);
  };
}
