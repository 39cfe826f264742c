import { fill, inside, moved, outside, stack, stroke, transformed, type Layer } from '../svg.ts';

/** A bone that adds to whatever it overlaps, and is densest at its cortex. */
export function bone(path: string, density = 0.3, cortex = 12): string {
  const rims = [2.6, 1.6, 0.6].map((width) => stroke(path, 100, cortex * width, density * 0.45));
  return fill(path, 100, density) + inside(path, ...rims);
}

/** Breaks a drawing along the edge of a region, and displaces what lies in that region. */
export function broken(region: string, displacement: string, ...layers: Layer[]): string {
  const whole = stack(...layers);
  return outside(region, whole) + transformed(displacement, inside(region, whole));
}

/** A column of vertebrae seen from the front, each `pitch` tall with its disc. */
export function vertebrae(top: number, count: number, pitch: number, density: number): string {
  return Array.from({ length: count }, (_, index) => {
    const [w, h] = [pitch * 0.62 + index * 0.8, pitch * 0.8];
    const body = `M${-w},0Q0,5 ${w},0Q${w * 0.76},${h / 2} ${w},${h}Q0,${h - 5} ${-w},${h}Q${-w * 0.76},${h / 2} ${-w},0Z`;
    const pedicles = `M${-w * 0.6},${h * 0.25}v${h * 0.14}M${w * 0.6},${h * 0.25}v${h * 0.14}M0,${h * 0.55}v${h * 0.35}`;
    return moved(
      0,
      top + index * pitch,
      fill(body, 100, density),
      stroke(body, 100, 3, density),
      stroke(pedicles, 100, pitch * 0.16, density),
    );
  }).join('');
}
