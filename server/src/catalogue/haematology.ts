import { clamp, type Derivations, type Known } from './derivation.ts';

/** Monocytes and basophils, which the count does not list. */
const UNLISTED_SHARE = 0.06;
const SECONDS_PER_INR = 12;

/** The cells of a given total that the other listed lines leave room for. */
function room(total: number, others: number[]): number {
  return Math.max(0, total * (1 - UNLISTED_SHARE) - others.reduce((sum, count) => sum + count, 0));
}

function lymphocytes(k: Known): number | undefined {
  const total = k.given('white-cells');
  if (total === undefined) return undefined;
  const neutrophils = k.given('neutrophils') ?? total * (k.subject.ageYears < 6 ? 0.35 : 0.58);
  const available = room(total, [neutrophils, k.value('eosinophils')]);
  return Math.min(k.normal('lymphocytes'), available);
}

/** A raised total is a neutrophilia unless the case says otherwise. */
function neutrophils(k: Known): number | undefined {
  const total = k.given('white-cells');
  if (total === undefined) return undefined;
  return room(total, [k.value('lymphocytes'), k.value('eosinophils')]);
}

function eosinophils(k: Known): number {
  const total = k.given('white-cells') ?? Infinity;
  const taken = (k.given('neutrophils') ?? 0) + (k.given('lymphocytes') ?? 0);
  return clamp(total - taken, 0, Math.min(k.normal('eosinophils'), total * 0.03));
}

function iron(k: Known): number | undefined {
  const saturation = k.given('transferrin-saturation');
  if (saturation !== undefined) return (saturation / 100) * k.value('tibc');
  return k.isLow('ferritin') ? k.normal('iron') * 0.3 : undefined;
}

export const HAEMATOLOGY: Derivations = {
  lymphocytes,
  neutrophils,
  eosinophils,
  iron,
  'white-cells': (k) =>
    (k.value('neutrophils') + k.value('lymphocytes') + k.value('eosinophils')) /
    (1 - UNLISTED_SHARE),
  tibc: (k) => (k.isLow('ferritin') ? k.normal('tibc') + 22 : undefined),
  'transferrin-saturation': (k) => (100 * k.value('iron')) / k.value('tibc'),
  esr: (k) => k.normal('esr') + clamp((k.value('crp') - 5) * 0.45, 0, 70),
  inr: (k) => k.value('prothrombin-time') / SECONDS_PER_INR,
  'prothrombin-time': (k) =>
    k.given('inr') === undefined ? undefined : k.value('inr') * SECONDS_PER_INR,
};
