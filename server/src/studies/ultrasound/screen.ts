import type { Drawing } from '../drawing.ts';
import type { Random } from '../random.ts';
import { box, fill, inside, moved, repeat, stack, stroke, type Layer } from '../svg.ts';

/** One view, drawn about x = 0 and from the skin at y = 0 to a depth of 600. */
export interface View {
  /** Where the probe is. It never names a finding. */
  title: string;
  body: string;
}

export const FLUID = 3;
export const TISSUE = 38;
export const BRIGHT = 82;

const VIEW_WIDTH = 740;
const VIEW_HEIGHT = 690;
const FAN = 'M-125,0 Q0,50 125,0 L360,490 Q0,715 -360,490Z';
const SLAB = box(-320, 10, 640, 570);

/** Uneven tissue under the layers of the body wall. */
function field(random: Random, outline: string, sag: number, layers: Layer[]): string {
  const streaks = repeat(70, () => {
    const streak = `M${random(-380, 320)},${random(60, 600)}q30,${random(-6, 10)} ${random(40, 90)},${random(-8, 8)}`;
    return stroke(streak, random(18, 62), random(4, 14), 0.35);
  });
  const wall = repeat(5, (index) => {
    const y = 12 + index * 13 - sag / 2;
    return stroke(
      `M-330,${y} Q0,${y + sag * 1.4} 330,${y}`,
      index % 2 ? 22 : 66,
      index % 2 ? 16 : 6,
    );
  });
  return inside(outline, fill(outline, TISSUE), streaks, ...layers, wall);
}

export function curvedView(random: Random, title: string, ...layers: Layer[]): View {
  return { title, body: field(random, FAN, 90, layers) };
}

export function linearView(random: Random, title: string, ...layers: Layer[]): View {
  return { title, body: field(random, SLAB, 0, layers) };
}

/** Sets views out two to a row. An odd one has the first row to itself. */
export function screen(...views: View[]): Drawing {
  const columns = Math.min(2, views.length);
  const alone = views.length === 3 ? 1 : 0;
  const placed = views.map((view, index) => {
    const cell = index + alone;
    const x = (index < alone ? 1 : (cell % columns) + 0.5) * VIEW_WIDTH;
    return { ...view, x, y: Math.floor(cell / columns) * VIEW_HEIGHT };
  });
  return {
    width: columns * VIEW_WIDTH,
    height: Math.ceil(views.length / columns) * VIEW_HEIGHT,
    medium: 'ultrasound',
    body: stack(...placed.map(({ x, y, body }) => moved(x, y + 70, body))),
    labels: placed.map(({ title, x, y }) => ({ text: title, x: x - 320, y: y + 26 })),
  };
}
