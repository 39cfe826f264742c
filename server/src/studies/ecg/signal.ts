import type { Lead } from '../findings.ts';
import type { PictureOf } from '../picture.ts';
import { shapeOf, type Shape } from './morphology.ts';
import { STRIP_MS, type Timing } from './rhythm.ts';

export const SAMPLE_MS = 4;

const FLUTTER_SIZE: Partial<Record<Lead, number>> = {
  II: 0.26,
  III: 0.26,
  aVF: 0.26,
  aVR: -0.14,
  aVL: -0.12,
  V1: -0.14,
};

/** A smooth rise from 0 to 1 between two times. */
function ramp(time: number, from: number, to: number): number {
  if (time <= from) return 0;
  return time >= to ? 1 : (1 - Math.cos((Math.PI * (time - from)) / (to - from))) / 2;
}

function hump(time: number, from: number, peak: number, to: number): number {
  return ramp(time, from, peak) - ramp(time, peak, to);
}

function sampled(duration: number, voltage: (time: number) => number): number[] {
  return Array.from({ length: Math.ceil(duration / SAMPLE_MS) }, (_, i) => voltage(i * SAMPLE_MS));
}

function atrialWave(shape: Shape, { pr }: Timing): number[] {
  const width = Math.min(100, pr * 0.68);
  return sampled(pr + 30, (time) => {
    const segment = ramp(time, width * 0.7, width + 8) - ramp(time, pr, pr + 30);
    return (
      shape.p * hump(time, -8, width / 2, width + 8) * ramp(time, 0, 8) + shape.prSegment * segment
    );
  });
}

function ventricularWave(
  { findings }: PictureOf<'ecg'>,
  shape: Shape,
  { qrs, qt }: Timing,
): number[] {
  const moments = findings.deltaWave ? [0.42, 0.6, 0.8] : [0.2, 0.45, 0.72];
  // Turning points sit on samples, or the peaks would be clipped.
  const times = [0, ...moments, 1].map((part) => Math.round((part * qrs) / SAMPLE_MS) * SAMPLE_MS);
  const heights = [0, ...shape.qrs, shape.st];
  const tWidth = Math.min((qt - qrs) * 0.85, findings.peakedT ? 150 : 215);
  const tPeak = qt - tWidth * (findings.peakedT ? 0.5 : 0.38);
  return sampled(qt + 200, (time) => {
    const next = times.findIndex((turn) => turn > time);
    if (next > 0) {
      const progress = (time - times[next - 1]!) / (times[next]! - times[next - 1]!);
      return heights[next - 1]! + progress * (heights[next]! - heights[next - 1]!);
    }
    const t = hump(time, qt - tWidth, tPeak, qt);
    const tent = 1 - Math.min(1, Math.abs(time - tPeak) / (tWidth / 2));
    return (
      shape.st * (1 - ramp(time, tPeak - 20, qt)) +
      shape.t * (findings.peakedT ? (t + 2 * tent) / 3 : t) +
      shape.u * hump(time, qt - 10, qt + 80, qt + 190)
    );
  });
}

/** Fibrillation or flutter waves, which run on through the whole strip. */
function baseline({ findings, seed }: PictureOf<'ecg'>, lead: Lead, { rr }: Timing): number[] {
  if (findings.rhythm === 'atrial-fibrillation') {
    const size = lead === 'V1' ? 0.04 : lead.startsWith('V') ? 0.015 : 0.026;
    const wave = (time: number) => Math.sin(time / 24 + 2 * Math.sin(time / 210 + seed));
    return sampled(STRIP_MS, (time) => size * (wave(time) + 0.6 * Math.sin(time / 15.3 + seed)));
  }
  if (findings.rhythm === 'atrial-flutter') {
    const cycle = rr / Math.max(1, Math.round(rr / 200));
    return sampled(STRIP_MS, (time) => {
      const phase = (time % cycle) / cycle;
      const tooth = phase < 0.7 ? 1 - phase / 0.7 : (phase - 0.7) / 0.3;
      return (FLUTTER_SIZE[lead] ?? 0.04) * (tooth - 0.6);
    });
  }
  return new Array<number>(STRIP_MS / SAMPLE_MS).fill(0);
}

/** Ten seconds of one lead, in millivolts. */
export function signalOf(picture: PictureOf<'ecg'>, lead: Lead, timing: Timing): number[] {
  const shape = shapeOf(picture, lead);
  const signal = baseline(picture, lead, timing);
  const stamp = (wave: number[], onsets: number[]) => {
    for (const onset of onsets) {
      const start = Math.round(onset / SAMPLE_MS);
      const end = Math.min(signal.length, start + wave.length);
      for (let i = Math.max(0, start); i < end; i++) signal[i]! += wave[i - start]!;
    }
  };
  stamp(atrialWave(shape, timing), timing.pWaves);
  stamp(ventricularWave(picture, shape, timing), timing.beats);
  return signal;
}
