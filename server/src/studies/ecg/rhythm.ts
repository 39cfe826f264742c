import type { PictureOf } from '../picture.ts';
import type { Random } from '../random.ts';

export const STRIP_MS = 10_000;

/** When things happen, in milliseconds from the start of the strip. */
export interface Timing {
  /** The onset of each QRS complex, and of each P wave. */
  beats: number[];
  pWaves: number[];
  rr: number;
  pr: number;
  qrs: number;
  qt: number;
}

/** Times that start before the strip and end after it, so that neither end is blank. */
function train(first: number, interval: number, vary = () => 1): number[] {
  const gaps = Array.from({ length: Math.ceil(STRIP_MS / interval) + 1 }, vary);
  const scale = (interval * gaps.length) / gaps.reduce((sum, gap) => sum + gap);
  let time = first - interval;
  return [time, ...gaps.map((gap) => (time += gap * scale))];
}

function prInterval({ findings, ageYears }: PictureOf<'ecg'>, rate: number): number {
  if (findings.deltaWave) return 96;
  if (ageYears < 12) return 112;
  return rate > 105 ? 132 : 160;
}

function qrsDuration({ findings, ageYears }: PictureOf<'ecg'>): number {
  if (findings.rhythm === 'ventricular-tachycardia') return 168;
  if (findings.bundleBranchBlock || findings.rhythm === 'complete-heart-block') return 148;
  if (findings.deltaWave) return 124;
  return ageYears < 12 ? 68 : 88;
}

export function timingOf(picture: PictureOf<'ecg'>, random: Random): Timing {
  const { rhythm = 'sinus', rate = picture.heartRate, qtc } = picture.findings;
  // A strip needs at least a few beats, whatever the vitals say.
  const rr = 60_000 / Math.max(rate, 20);
  const pr = picture.findings.pr ?? prInterval(picture, rate);
  const qrs = qrsDuration(picture);
  const qt = Math.max(qrs + 130, (qtc ?? (qrs > 120 ? 450 : 405)) * Math.sqrt(rr / 1000));
  const irregularity = rhythm === 'atrial-fibrillation' ? 0.36 : 0;
  const beats = train(pr + 140, rr, () => 1 + random(-irregularity, irregularity));
  // An atrial rate that is no multiple of the ventricular one makes the dissociation plain.
  const independent = rr / (Math.max(1, Math.round(rr / 750 - 0.37)) + 0.37);
  const pWaves =
    rhythm === 'sinus'
      ? beats.map((beat) => beat - pr)
      : rhythm === 'complete-heart-block'
        ? train(pr + 700, independent)
        : [];
  return { beats, pWaves, rr, pr, qrs, qt };
}
