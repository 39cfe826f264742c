import type { Derivations, Known } from './derivation.ts';

/** CKD-EPI 2021, which takes creatinine in mg/dL. */
function egfr(k: Known): number {
  const female = k.subject.sex === 'female';
  const ratio = k.value('creatinine') / 88.4 / (female ? 0.7 : 0.9);
  const exponent = ratio > 1 ? -1.2 : female ? -0.241 : -0.302;
  return 142 * ratio ** exponent * 0.9938 ** k.subject.ageYears * (female ? 1.012 : 1);
}

const albuminCorrection = (k: Known) => 0.02 * (40 - k.value('albumin'));

/** A rule for an analyte that rises when the case raises its partner. */
function risesWith(id: string, partner: string, share: number): Derivations[string] {
  return (k) => {
    if (k.given(partner) === undefined || k.timesUpperLimit(partner) <= 1) return undefined;
    return Math.max(k.normal(id), k.value(partner) * share);
  };
}

function conjugatedBilirubin(k: Known): number | undefined {
  if (k.timesUpperLimit('bilirubin') <= 1) return k.value('bilirubin') * 0.28;
  const hepatic = k.timesUpperLimit('alt') > 1 || k.timesUpperLimit('alp') > 1;
  return hepatic ? k.value('bilirubin') * 0.7 : undefined;
}

/** A raised alkaline phosphatase is taken to come from bone unless the liver is abnormal too. */
function ggt(k: Known): number | undefined {
  const hepatic = k.timesUpperLimit('alt') > 1 || k.timesUpperLimit('bilirubin') > 1;
  return hepatic ? risesWith('ggt', 'alp', 0.9)(k) : undefined;
}

function fev1(k: Known): number | undefined {
  if (k.given('fvc') === undefined && k.given('fev1-fvc') === undefined) return undefined;
  return (k.value('fvc') * (k.given('fev1-fvc') ?? k.normal('fev1-fvc'))) / k.normal('fev1-fvc');
}

export const CHEMISTRY: Derivations = {
  egfr,
  ggt,
  fev1,
  'conjugated-bilirubin': conjugatedBilirubin,
  calcium: (k) => k.value('adjusted-calcium') - albuminCorrection(k),
  'adjusted-calcium': (k) =>
    k.given('calcium') === undefined ? undefined : k.value('calcium') + albuminCorrection(k),
  'serum-osmolality': (k) =>
    2 * k.value('sodium') + k.value('glucose') + k.value('urea') + k.value('ethanol') / 46 - 3,
  ast: risesWith('ast', 'alt', 0.8),
  lipase: risesWith('lipase', 'amylase', 1.2),
  amylase: risesWith('amylase', 'lipase', 0.8),
  'urine-acr': risesWith('urine-acr', 'urine-pcr', 0.65),
  'urine-pcr': risesWith('urine-pcr', 'urine-acr', 1.5),
  'free-t3': (k) => (k.given('free-t4') === undefined ? undefined : k.value('free-t4') * 0.31),
  'csf-glucose': (k) => k.value('glucose') * 0.65,
  'fev1-fvc': (k) =>
    k.given('fev1') === undefined
      ? undefined
      : Math.min(0.92, (k.normal('fev1-fvc') * k.value('fev1')) / k.value('fvc')),
};
