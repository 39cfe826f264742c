import { clamp, type Derivations, type Known } from './derivation.ts';

const VENOUS_PH_GAP = 0.04;
const VENOUS_PCO2_GAP = 0.8;
/** Dissolved carbon dioxide, in mmol/L for each kPa. */
const SOLUBILITY = 0.23;
const PK = 6.1;

const shifted = (value: number | undefined, by: number) =>
  value === undefined ? undefined : value + by;
const givenPh = (k: Known) => k.given('ph') ?? shifted(k.given('venous-ph'), VENOUS_PH_GAP);
const givenPco2 = (k: Known) =>
  k.given('pco2') ?? shifted(k.given('venous-pco2'), -VENOUS_PCO2_GAP);

const phOf = (bicarbonate: number, pco2: number) =>
  PK + Math.log10(bicarbonate / (SOLUBILITY * pco2));
const bufferRatio = (ph: number) => SOLUBILITY * 10 ** (ph - PK);

// Pregnancy brings a compensated respiratory alkalosis.
const restingBicarbonate = (k: Known) =>
  (k.subject.pregnant ? 19 : 24) + (k.normal('bicarbonate') % 1) * 1.5;

/** The pCO₂ that normal breathing reaches in answer to this bicarbonate. */
function compensatedPco2(k: Known, bicarbonate: number): number {
  const change = bicarbonate - restingBicarbonate(k);
  const resting = restingBicarbonate(k) / bufferRatio(k.subject.pregnant ? 7.42 : 7.4);
  return Math.max(1.3, resting + change * (change < 0 ? 0.16 : 0.09));
}

function bicarbonate(k: Known): number {
  const [ph, pco2, baseExcess] = [givenPh(k), givenPco2(k), k.given('base-excess')];
  if (ph !== undefined && pco2 !== undefined) return pco2 * bufferRatio(ph);
  if (baseExcess !== undefined) return Math.max(2, 24.4 + baseExcess * 0.9);
  if (ph !== undefined) {
    // A pH alone is read as a metabolic disturbance with the usual compensation.
    let level = 2;
    while (level < 60 && phOf(level, compensatedPco2(k, level)) < ph) level += 0.1;
    return level;
  }
  const acids = Math.max(0, k.value('lactate') - 2) + 2.5 * Math.max(0, k.value('ketones') - 1.5);
  const buffering = pco2 === undefined ? 0 : pco2 - compensatedPco2(k, restingBicarbonate(k));
  return Math.max(4, restingBicarbonate(k) - acids + buffering);
}

function pco2(k: Known): number {
  const ph = givenPh(k);
  const level = k.value('bicarbonate');
  return givenPco2(k) ?? (ph === undefined ? compensatedPco2(k, level) : level / bufferRatio(ph));
}

/** Severinghaus's oxygen dissociation curve, solved for the pressure. */
function po2(k: Known): number {
  const saturation = Math.min(k.subject.vitals.oxygenSaturation, 99) / 100;
  const half = 11700 / (1 / saturation - 1);
  const root = Math.sqrt(50 ** 3 + half ** 2);
  const kilopascals = (Math.cbrt(half + root) + Math.cbrt(half - root)) / 7.5;
  return Math.min(kilopascals, 12.4 + saturation);
}

/** Chloride follows sodium, so a fall in bicarbonate opens the anion gap. */
function chloride(k: Known): number {
  const gap = k.given('anion-gap');
  if (gap !== undefined) return k.value('sodium') - k.value('bicarbonate') - gap;
  const usualGap = clamp(k.normal('anion-gap') + (k.subject.pregnant ? 3 : 1), 10, 15);
  return k.value('sodium') - Math.max(k.value('bicarbonate'), restingBicarbonate(k)) - usualGap;
}

export const BLOOD_GAS: Derivations = {
  bicarbonate,
  pco2,
  po2,
  chloride,
  ph: (k) => givenPh(k) ?? phOf(k.value('bicarbonate'), k.value('pco2')),
  'venous-ph': (k) => k.value('ph') - VENOUS_PH_GAP,
  'venous-pco2': (k) => k.value('pco2') + VENOUS_PCO2_GAP,
  'base-excess': (k) => 0.93 * (k.value('bicarbonate') - 24.4 + 14.8 * (k.value('ph') - 7.4)),
  'anion-gap': (k) => k.value('sodium') - k.value('chloride') - k.value('bicarbonate'),
};
