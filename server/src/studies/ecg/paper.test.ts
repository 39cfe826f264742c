import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { drawingOf } from '../artists.ts';
import { LEADS } from '../findings.ts';
import { PIXELS_PER_MM } from './paper.ts';

/** Reads the drawn traces back as a learner would: 25 mm a second and 10 mm a millivolt. */
function read(findings, heartRate = 60, seed = 1) {
  const { body, labels } = drawingOf({ kind: 'ecg', seed, ageYears: 50, heartRate, findings });
  const traces = [...body.matchAll(/d="M([-\d., ]+)"/g)].map(([, path], index) => {
    const baseline = (30 + 35 * (index < 12 ? index % 3 : 3)) * PIXELS_PER_MM;
    return path.split(' ').map((pair) => {
      const [x, y] = pair.split(',').map(Number);
      return { ms: Math.round((x / PIXELS_PER_MM) * 40), mv: (baseline - y) / PIXELS_PER_MM / 10 };
    });
  });
  const names = labels.slice(1, 13).map(({ text }) => text);
  return { ...Object.fromEntries(names.map((name, i) => [name, traces[i]])), strip: traces[12] };
}

const peaks = (trace, low, high = Infinity) =>
  trace
    .filter(({ mv }, i) => mv > low && mv < high && mv > trace[i - 1]?.mv && mv >= trace[i + 1]?.mv)
    .map(({ ms }) => ms);
const gaps = (times) => times.slice(1).map((time, i) => time - times[i]);
const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;
const voltageAt = (trace, time) => trace.findLast(({ ms }) => ms <= time).mv;
const netDeflection = (trace) =>
  Math.max(...trace.map(({ mv }) => mv)) + Math.min(...trace.map(({ mv }) => mv));

/** The P wave, QRS complex and T wave of the first beat, as spells away from the baseline. */
function waves(trace) {
  const spells = [];
  for (const { ms } of trace.filter(({ mv }) => Math.abs(mv) > 0.001)) {
    if (ms - spells.at(-1)?.end <= 8) spells.at(-1).end = ms;
    else spells.push({ start: ms, end: ms });
  }
  const [firstR] = peaks(trace, 0.5);
  const index = spells.findIndex(({ end }) => end > firstR);
  return spells.slice(index - 1, index + 2);
}

describe('the drawn ECG', () => {
  it('beats at the rate in the vitals', () => {
    fc.assert(
      fc.property(fc.integer({ min: 30, max: 220 }), (rate) => {
        const measured = 60_000 / mean(gaps(peaks(read({}, rate).strip, 0.8)));
        expect(Math.abs(measured - rate)).toBeLessThan(0.5);
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  it.each([
    [{}, 60, 160, 88, 405],
    [{ pr: 280, qtc: 520 }, 60, 280, 88, 520],
    [{ qtc: 440 }, 94, 160, 88, 352],
    [{ bundleBranchBlock: 'right' }, 60, 160, 148, 450],
  ])('has the intervals of %o at %i a minute', (findings, rate, pr, qrs, qt) => {
    const [p, complex, t] = waves(read(findings, rate).strip);
    const measured = [complex.start - p.start, complex.end - complex.start, t.end - complex.start];
    // Half a small square is as close as the paper can be read.
    [pr, qrs, qt].forEach((ms, i) => expect(Math.abs(measured[i] - ms)).toBeLessThan(20));
  });

  it('is irregular in atrial fibrillation, at the right average rate', () => {
    const intervals = gaps(peaks(read({ rhythm: 'atrial-fibrillation' }, 120).strip, 0.8));
    expect(Math.max(...intervals) - Math.min(...intervals)).toBeGreaterThan(200);
    expect(Math.abs(60_000 / mean(intervals) - 120)).toBeLessThan(6);
  });

  it('dissociates the P waves in complete heart block', () => {
    const { strip } = read({ rhythm: 'complete-heart-block', rate: 36 });
    const [beats, pWaves] = [peaks(strip, 0.7), peaks(strip, 0.15, 0.19)];
    const leadTimes = beats.map((beat) => beat - pWaves.findLast((p) => p < beat) || 0);
    expect(pWaves.length).toBeGreaterThan(beats.length);
    expect(Math.max(...leadTimes) - Math.min(...leadTimes)).toBeGreaterThan(300);
  });

  it('shifts the ST segment in the leads named and no others', () => {
    const ecg = read({ stElevation: ['II', 'III', 'aVF'], stDepression: ['aVL'] });
    const beats = peaks(ecg.strip, 0.8);
    const level = (lead) => {
      const beat = beats.find((time) => time > ecg[lead][0].ms);
      return voltageAt(ecg[lead], beat + 70);
    };
    expect(LEADS.filter((lead) => level(lead) > 0.1)).toEqual(['II', 'III', 'aVF']);
    expect(LEADS.filter((lead) => level(lead) < -0.1)).toEqual(['aVL']);
  });

  it.each([
    ['normal', 1, 1],
    ['left', 1, -1],
    ['right', -1, 1],
  ])('shows a %s axis in leads I and II', (axis, first, second) => {
    const { I, II } = read({ axis });
    expect([I, II].map((trace) => Math.sign(netDeflection(trace)))).toEqual([first, second]);
  });

  it('meets the Sokolow-Lyon criterion only in hypertrophy', () => {
    const sum = ({ V1, V5 }) =>
      Math.max(...V5.map(({ mv }) => mv)) - Math.min(...V1.map(({ mv }) => mv));
    expect(sum(read({}))).toBeLessThan(3.5);
    expect(sum(read({ lvh: true }))).toBeGreaterThan(3.5);
  });
});
