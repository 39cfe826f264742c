import type { Random } from './random.ts';
import { polar, polyline, stroke, type Point, type Tone } from './svg.ts';

interface Tree {
  root: Point;
  /** The direction of each trunk in degrees, and its length. */
  trunks: [degrees: number, length: number][];
  width: number;
  tone: Tone;
}

const GENERATIONS = 5;

/** Vessels that divide and taper as they leave a hilum. */
export function branches(random: Random, { root, trunks, width, tone }: Tree): string {
  const paths = new Array<string>(GENERATIONS).fill('');
  const grow = (from: Point, degrees: number, length: number, generation: number) => {
    if (generation === GENERATIONS) return;
    const bend = polar(from, degrees + random(-9, 9), length / 2);
    const tip = polar(from, degrees, length);
    paths[generation] += polyline([from, bend, tip]);
    grow(tip, degrees + random(4, 30), length * random(0.55, 0.85), generation + 1);
    grow(tip, degrees - random(4, 30), length * random(0.55, 0.85), generation + 1);
  };
  for (const [degrees, length] of trunks) grow(root, degrees, length, 0);
  return paths.map((path, i) => stroke(path, tone, width * 0.64 ** i, 1 - i * 0.1)).join('');
}
