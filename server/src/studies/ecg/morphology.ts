import type { Lead } from '../findings.ts';
import type { PictureOf } from '../picture.ts';

type Findings = PictureOf<'ecg'>['findings'];
type Qrs = [early: number, middle: number, late: number];

/** The heights of one lead's waves, in millivolts. */
export interface Shape {
  p: number;
  prSegment: number;
  qrs: Qrs;
  st: number;
  t: number;
  u: number;
}

/** Each limb lead's angle in the frontal plane. Projecting onto these keeps Einthoven's law. */
const LIMB_ANGLES: Partial<Record<Lead, number>> = {
  I: 0,
  II: 60,
  III: 120,
  aVR: -150,
  aVL: -30,
  aVF: 90,
};
const AXES = { normal: 48, left: -55, right: 120 };

type Vector = [degrees: number, millivolts: number];

interface Pattern {
  /** The heart's vector at three moments of the QRS complex, and in the T wave. */
  frontal(axis: number): [Vector, Vector, Vector, Vector];
  /** The same four heights in V1 to V6. */
  chest: [...Qrs, number][];
}

const ADULT: Pattern = {
  frontal: (axis) => [
    [axis + 170, 0.07],
    [axis, 1.2],
    [-115, 0.2],
    [42, 0.34],
  ],
  chest: [
    [0.18, -0.35, -0.9, 0.06],
    [0.2, 0.4, -1.25, 0.45],
    [0.1, 0.8, -0.85, 0.45],
    [-0.04, 1.35, -0.5, 0.42],
    [-0.08, 1.45, -0.25, 0.35],
    [-0.08, 1.15, -0.1, 0.26],
  ],
};

const YOUNG_CHILD: Pattern = {
  frontal: (axis) => ADULT.frontal(axis === AXES.normal ? 72 : axis),
  chest: [
    [0.15, 0.8, -0.6, -0.22],
    [0.2, 1.2, -1.1, -0.25],
    [0.1, 1.2, -0.9, -0.1],
    ...ADULT.chest.slice(3),
  ],
};

const RIGHT_BLOCK: Pattern = {
  frontal: (axis) => [
    [axis, 1],
    [axis === AXES.left ? -95 : 200, 0.34],
    [190, 0.36],
    [42, 0.3],
  ],
  chest: [
    [0.3, -0.35, 1.05, -0.25],
    [0.45, -0.6, 0.85, -0.2],
    [0.8, -0.55, -0.1, 0.2],
    [1.2, -0.45, -0.4, 0.35],
    [1.3, -0.35, -0.38, 0.33],
    [1.05, -0.28, -0.33, 0.26],
  ],
};

const LEFT_BLOCK: Pattern = {
  frontal: (axis) => {
    const mean = axis === AXES.normal ? 5 : axis;
    return [
      [mean, 0.85],
      [mean, 0.7],
      [mean, 1],
      [mean + 180, 0.28],
    ];
  },
  chest: [
    [-0.9, -1.6, -1.1, 0.5],
    [-1, -1.9, -1.3, 0.65],
    [-0.6, -1.5, -1.1, 0.55],
    [0.2, -0.6, -0.4, 0.3],
    [0.9, 0.72, 1.1, -0.3],
    [1, 0.82, 1.25, -0.35],
  ],
};

const VENTRICULAR: Pattern = {
  frontal: () => [
    [-95, 0.9],
    [-95, 1.5],
    [-95, 1],
    [85, 0.65],
  ],
  chest: [1.3, 1.5, 1.4, 1.2, 1.1, 0.9].map((r) => [r * 0.6, r, r * 0.68, -r * 0.45]),
};

function patternOf({ findings, ageYears }: PictureOf<'ecg'>): Pattern {
  if (findings.rhythm === 'ventricular-tachycardia') return VENTRICULAR;
  if (findings.bundleBranchBlock)
    return findings.bundleBranchBlock === 'left' ? LEFT_BLOCK : RIGHT_BLOCK;
  // The escape rhythm starts below the block, so it is broad.
  if (findings.rhythm === 'complete-heart-block') return RIGHT_BLOCK;
  return ageYears < 8 ? YOUNG_CHILD : ADULT;
}

function baseShape(picture: PictureOf<'ecg'>, lead: Lead): Shape {
  const pattern = patternOf(picture);
  const angle = LIMB_ANGLES[lead];
  const project = ([degrees, size]: Vector) =>
    size *
    Math.cos(((degrees - (angle ?? 0)) * Math.PI) / 180) *
    (lead.startsWith('a') ? 0.866 : 1);
  const heights =
    angle === undefined
      ? pattern.chest[Number(lead[1]) - 1]
      : pattern.frontal(AXES[picture.findings.axis ?? 'normal']).map(project);
  const [early, middle, late, t] = heights as [...Qrs, number];
  const p = angle === undefined ? 0.09 : project([55, 0.17]);
  const st = pattern === LEFT_BLOCK || pattern === VENTRICULAR ? t * 0.3 : 0;
  return { p, prSegment: 0, qrs: [early, middle, late], st, t, u: 0 };
}

const HYPERTROPHY_GAIN: Partial<Record<Lead, number>> = {
  I: 1.6,
  aVL: 2,
  V1: 2.2,
  V2: 1.7,
  V4: 1.4,
  V5: 1.8,
  V6: 1.9,
};

function applyWidespread(shape: Shape, lead: Lead, findings: Findings): void {
  const gain = findings.lowVoltage ? 0.3 : findings.lvh ? (HYPERTROPHY_GAIN[lead] ?? 1) : 1;
  shape.qrs = shape.qrs.map((height) => height * gain) as Qrs;
  if (findings.lowVoltage) shape.t *= 0.45;
  if (findings.deltaWave) {
    shape.qrs[0] = shape.qrs[1] * 0.34;
  }
  if (findings.peakedT) {
    shape.t *= 2.8;
    shape.p *= 0.45;
  }
  if (findings.uWaves) {
    shape.u = shape.t * 0.48;
    shape.t *= 0.25;
  }
  if (findings.pericarditis) {
    const sign = { aVR: -1, V1: -0.4, aVL: 0.4, III: 0.5 }[lead as string] ?? 1;
    shape.st = 0.19 * sign;
    shape.prSegment = -0.09 * sign;
    if (sign > 0) shape.qrs[2] *= 0.6;
  }
}

function applyRegional(shape: Shape, lead: Lead, findings: Findings): void {
  const strained = findings.s1q3t3 && lead === 'III';
  if (findings.s1q3t3 && lead === 'I') shape.qrs[2] = -0.55;
  if (strained) shape.qrs[1] = Math.max(shape.qrs[1], 0.55);
  if (strained || findings.qWaves?.includes(lead)) {
    const [, r, s] = shape.qrs;
    // Where the R wave was small to begin with, losing it leaves a QS complex.
    shape.qrs = r < -s ? [-0.6, s, s * 0.55] : [-0.42, r * (strained ? 1 : 0.55), s];
  }
  // Pericarditis has an ST shape of its own, which a list of leads must not turn into an infarct's.
  if (findings.stElevation?.includes(lead) && !findings.pericarditis) {
    shape.st = lead.startsWith('V') ? 0.42 : lead === 'III' ? 0.38 : 0.3;
    shape.t = 0.2;
    shape.qrs = [shape.qrs[0], Math.max(shape.qrs[1], 0.7), 0.15 + shape.qrs[2] * 0.25];
  }
  if (findings.stDepression?.includes(lead)) {
    shape.st = -0.2;
    shape.t = Math.max(0.22, shape.t * 0.7);
  }
  if (strained || findings.tInversion?.includes(lead)) {
    shape.t = -(lead.startsWith('V') ? 0.38 : 0.26) - Math.max(0, shape.st);
  }
}

export function shapeOf(picture: PictureOf<'ecg'>, lead: Lead): Shape {
  const shape = baseShape(picture, lead);
  applyWidespread(shape, lead, picture.findings);
  applyRegional(shape, lead, picture.findings);
  return shape;
}
