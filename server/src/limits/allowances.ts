export interface Allowance {
  points: number;
  minutes: number;
}

/** How much may be asked of the service. LIMIT_SCALE multiplies these. */
export const VOLUMES = {
  requestsByAccount: { points: 1_200, minutes: 1 },
  requestsByAddress: { points: 12_000, minutes: 1 },
  signUpsByAddress: { points: 1_000, minutes: 60 },
  signInsByAddress: { points: 3_000, minutes: 15 },
  resetsByAddress: { points: 600, minutes: 60 },
  modelCallsByAccount: { points: 600, minutes: 60 },
  storeChecksByAccount: { points: 60, minutes: 60 },
} satisfies Record<string, Allowance>;

/**
 * What may be tried against one account. These are never scaled. An address runs out long before
 * the account does, so one attacker cannot use up the owner's allowance.
 */
export const GUARDS = {
  wrongPasswords: {
    fromOneAddress: { points: 10, minutes: 15 },
    fromAnywhere: { points: 100, minutes: 15 },
  },
  resetCodes: {
    fromOneAddress: { points: 3, minutes: 60 },
    fromAnywhere: { points: 12, minutes: 60 },
  },
} satisfies Record<string, { fromOneAddress: Allowance; fromAnywhere: Allowance }>;

/** Scripts and benchmarks on the operator's own machine run far faster than any class. */
export const PRIVATE_SCALE = 100;
