import type { Side, Sides } from './findings.ts';
import type { Random } from './random.ts';
import { sha256 } from '../hash.ts';

export type Point = [x: number, y: number];
/** SVG markup. A layer that a finding switches off is false or undefined. */
export type Layer = string | false | undefined;
/** A CSS colour, or a grey from 0 (black) to 100 (white). */
export type Tone = string | number;

const colour = (tone: Tone) => (typeof tone === 'string' ? tone : `hsl(0,0%,${tone}%)`);
const at = (x: number, y: number) => `${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`;

function toPoints(points: Point[] | string): Point[] {
  if (typeof points !== 'string') return points;
  return points.split(' ').map((pair) => pair.split(',').map(Number) as Point);
}

/** Catmull-Rom segments from each point to the next. */
function spline(count: number, point: (index: number) => Point): string {
  const segments = repeat(count, (index) => {
    const [a, b, c, d] = [point(index - 1), point(index), point(index + 1), point(index + 2)];
    const first = at(b[0] + (c[0] - a[0]) / 6, b[1] + (c[1] - a[1]) / 6);
    const second = at(c[0] - (d[0] - b[0]) / 6, c[1] - (d[1] - b[1]) / 6);
    return `C${first} ${second} ${at(...c)}`;
  });
  return `M${at(...point(0))}${segments}`;
}

/** A smooth closed path through points, which may be written as "x,y x,y". */
export function loop(through: Point[] | string): string {
  const points = toPoints(through);
  return `${spline(points.length, (index) => points.at(index % points.length)!)}Z`;
}

export function curve(through: Point[] | string): string {
  const points = toPoints(through);
  const last = points.length - 1;
  return spline(last, (index) => points[Math.min(last, Math.max(0, index))]!);
}

export function polyline(points: Point[]): string {
  return `M${points.map((point) => at(...point)).join(' ')}`;
}

export function oval(x: number, y: number, rx: number, ry = rx): string {
  const arc = `A${at(rx, ry)} 0 1 0 `;
  return `M${at(x - rx, y)}${arc}${at(x + rx, y)}${arc}${at(x - rx, y)}Z`;
}

export function box(x: number, y: number, width: number, height: number): string {
  return `M${at(x, y)}h${width}v${height}h${-width}Z`;
}

export function polar([x, y]: Point, degrees: number, rx: number, ry = rx): Point {
  const angle = (degrees * Math.PI) / 180;
  return [x + rx * Math.cos(angle), y + ry * Math.sin(angle)];
}

/** An oval with an uneven edge. */
export function lump(random: Random, centre: Point, rx: number, ry = rx, rough = 0.12): string {
  return loop(
    Array.from({ length: 14 }, (_, index) => {
      const scale = 1 + random(-rough, rough);
      return polar(centre, (index * 360) / 14, rx * scale, ry * scale);
    }),
  );
}

/** A point at random within an oval. */
export function within(random: Random, centre: Point, rx: number, ry = rx): Point {
  const reach = Math.sqrt(random(0, 1));
  return polar(centre, random(0, 360), rx * reach, ry * reach);
}

export function fill(path: string, tone: Tone, opacity = 1): string {
  return `<path d="${path}" fill="${colour(tone)}" fill-opacity="${opacity}"/>`;
}

export function stroke(path: string, tone: Tone, width: number, opacity = 1): string {
  const paint = `stroke="${colour(tone)}" stroke-width="${width}" stroke-opacity="${opacity}"`;
  return `<path d="${path}" fill="none" ${paint}/>`;
}

/** A filled shape with a wall. */
export function walled(path: string, tone: Tone, wall: Tone, width: number): string {
  return fill(path, tone) + stroke(path, wall, width);
}

export function stack(...layers: Layer[]): string {
  return layers.filter(Boolean).join('');
}

export function repeat(count: number, draw: (index: number) => Layer): string {
  return stack(...Array.from({ length: count }, (_, index) => draw(index)));
}

export function soft(blur: number, ...layers: Layer[]): string {
  const region = 'x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB"';
  const filter = `<filter id="blur${blur}" ${region}><feGaussianBlur stdDeviation="${blur}"/></filter>`;
  return `${filter}<g filter="url(#blur${blur})">${stack(...layers)}</g>`;
}

export function inside(path: string, ...layers: Layer[]): string {
  const id = `clip${sha256(path).slice(0, 12)}`;
  const clip = `<clipPath id="${id}"><path d="${path}" clip-rule="evenodd"/></clipPath>`;
  return `${clip}<g clip-path="url(#${id})">${stack(...layers)}</g>`;
}

export function outside(path: string, ...layers: Layer[]): string {
  return inside(box(-3000, -3000, 6000, 6000) + path, ...layers);
}

export function transformed(transform: string, ...layers: Layer[]): string {
  return `<g transform="${transform}">${stack(...layers)}</g>`;
}

export function moved(x: number, y: number, ...layers: Layer[]): string {
  return transformed(`translate(${x} ${y})`, ...layers);
}

export function faded(opacity: number, ...layers: Layer[]): string {
  return `<g opacity="${opacity}">${stack(...layers)}</g>`;
}

/**
 * Anatomy is drawn about x = 0 for the patient's left, which is the viewer's right,
 * and mirrored for the patient's right.
 */
export function onSide(side: Side, ...layers: Layer[]): string {
  return transformed(`scale(${direction(side)} 1)`, ...layers);
}

export function direction(side: Side): number {
  return side === 'left' ? 1 : -1;
}

export function affects(sides: Sides | undefined, side: Side): boolean {
  return sides === side || sides === 'both';
}

export function eachSide(draw: (side: Side) => Layer): string {
  return onSide('right', draw('right')) + onSide('left', draw('left'));
}
