import type { Drawing, Label } from '../drawing.ts';
import { LEADS, type Lead } from '../findings.ts';
import type { PictureOf } from '../picture.ts';
import type { Random } from '../random.ts';
import { polyline, repeat, stroke, type Point } from '../svg.ts';
import { STRIP_MS, timingOf } from './rhythm.ts';
import { SAMPLE_MS, signalOf } from './signal.ts';

export const PIXELS_PER_MM = 8;
const PIXELS_PER_MS = (25 * PIXELS_PER_MM) / 1000;
const PIXELS_PER_MV = 10 * PIXELS_PER_MM;
const WIDTH = 270 * PIXELS_PER_MM;
const HEIGHT = 155 * PIXELS_PER_MM;
const LEFT = 15 * PIXELS_PER_MM;
const COLUMN_MS = STRIP_MS / 4;
const INK = '#161616';

const baselineOf = (row: number) => (30 + 35 * row) * PIXELS_PER_MM;

function grid(millimetres: number): string {
  const step = millimetres * PIXELS_PER_MM;
  return (
    repeat(WIDTH / step + 1, (index) => `M${index * step + 0.5},0V${HEIGHT}`) +
    repeat(HEIGHT / step + 1, (index) => `M0,${index * step + 0.5}H${WIDTH}`)
  );
}

/** One millivolt for 200 ms. */
function calibrationPulse(row: number): string {
  const [lead, width] = [2 * PIXELS_PER_MM, 200 * PIXELS_PER_MS];
  return `M${3 * PIXELS_PER_MM},${baselineOf(row)}h${lead}v${-PIXELS_PER_MV}h${width}v${PIXELS_PER_MV}h${lead}`;
}

function trace(signal: number[], row: number, fromMs: number, toMs: number): string {
  const points: Point[] = [];
  const [first, last] = [fromMs / SAMPLE_MS, toMs / SAMPLE_MS - 1];
  for (let i = first; i <= last; i++) {
    const flat = signal[i] === signal[i - 1] && signal[i] === signal[i + 1];
    if (flat && i !== first && i !== last) continue;
    points.push([
      LEFT + i * SAMPLE_MS * PIXELS_PER_MS,
      baselineOf(row) - signal[i]! * PIXELS_PER_MV,
    ]);
  }
  return stroke(polyline(points), INK, 2.6);
}

export function drawEcg(picture: PictureOf<'ecg'>, random: Random): Drawing {
  const timing = timingOf(picture, random);
  const labels: Label[] = [{ text: '25 mm/s   10 mm/mV', x: WIDTH - 320, y: HEIGHT + 20 }];
  const panel = (lead: Lead, row: number, fromMs: number, toMs: number) => {
    const x = LEFT + fromMs * PIXELS_PER_MS;
    labels.push({ text: lead, x: x + 6, y: baselineOf(row) - 19 * PIXELS_PER_MM });
    const divider = fromMs > 0 ? stroke(`M${x},${baselineOf(row) - 44}v22m0,44v22`, INK, 2) : '';
    return divider + trace(signalOf(picture, lead, timing), row, fromMs, toMs);
  };
  const twelveLeads = LEADS.map((lead, index) => {
    const fromMs = Math.floor(index / 3) * COLUMN_MS;
    return panel(lead, index % 3, fromMs, fromMs + COLUMN_MS);
  });
  const body = [
    stroke(grid(1), '#f6d3d0', 1),
    stroke(grid(5), '#e89a96', 1.6),
    stroke(repeat(4, calibrationPulse), INK, 2.6),
    ...twelveLeads,
    panel('II', 3, 0, STRIP_MS),
  ].join('');
  return { width: WIDTH, height: HEIGHT, medium: 'paper', body, labels };
}
