import { branches } from '../branches.ts';
import type { Side } from '../findings.ts';
import type { PictureOf } from '../picture.ts';
import type { Random } from '../random.ts';
import {
  affects,
  box,
  curve,
  faded,
  fill,
  inside,
  loop,
  lump,
  outside,
  oval,
  polar,
  polyline,
  repeat,
  soft,
  stack,
  stroke,
  within,
  type Point,
} from '../svg.ts';

type Findings = PictureOf<'chest-xray'>['findings'];

const ZONES = { upper: [200, 285], middle: [245, 465], lower: [250, 630] } satisfies Record<
  string,
  Point
>;
const HILUM: Point = [92, 440];
const COLLAPSED = {
  small: loop('-60,250 110,205 205,250 275,390 325,560 362,730 330,900 -60,900'),
  large: loop('-60,290 90,250 175,300 225,420 250,570 255,700 200,820 -60,820'),
  tension: loop('-90,330 30,320 95,370 125,470 115,580 50,650 -90,650'),
};

export function isDistended({ pneumothorax, hyperinflation }: Findings, side: Side): boolean {
  const tension = pneumothorax?.side === side && pneumothorax.size === 'tension';
  return tension || affects(hyperinflation, side);
}

/** The hemidiaphragm, from the costophrenic angle to beyond the midline. */
export function dome(findings: Findings, side: Side): string {
  if (isDistended(findings, side)) return '392,880 C330,835 200,815 -80,812';
  const top = (side === 'right' ? 690 : 720) - (findings.fibrosis ? 25 : 0);
  return `384,${top + 125} C350,${top + 5} 200,${top - 45} -80,${top + 60}`;
}

function vessels(random: Random, findings: Findings, side: Side): string {
  const trunks = [-72, -52, -25, 5, 32, 52, 66, 78].map((degrees): [number, number] => [
    degrees,
    random(88, 108) + (degrees > 40 ? 22 : 0),
  ]);
  const tree = branches(random, {
    root: HILUM,
    trunks,
    width: findings.oedema ? 15 : 11,
    tone: 100,
  });
  const opacity = affects(findings.hyperinflation, side) ? 0.12 : 0.18;
  const artery = stroke(curve('60,415 105,430 122,480 138,550'), 100, 30, 0.24);
  return faded(opacity, tree) + soft(7, artery);
}

function fluff(random: Random, centre: Point, rx: number, ry: number, opacity: number): string {
  const puffs = repeat(70, () =>
    fill(oval(...within(random, centre, rx, ry), random(8, 22)), 85, opacity * 0.33),
  );
  return soft(22, fill(oval(...centre, rx * 0.92, ry * 0.92), 78, opacity)) + soft(6, puffs);
}

function consolidation(random: Random, centre: Point): string {
  const root: Point = [centre[0] - 110, centre[1] + (HILUM[1] - centre[1]) * 0.35];
  const degrees = (Math.atan2(centre[1] - root[1], centre[0] - root[0]) * 180) / Math.PI;
  const bronchi = branches(random, { root, trunks: [[degrees, 62]], width: 8, tone: 15 });
  return fluff(random, centre, 135, 105, 0.72) + faded(0.45, bronchi);
}

function mass(random: Random, centre: Point): string {
  const spicules = repeat(22, () =>
    polyline([centre, polar(centre, random(0, 360), random(58, 80))]),
  );
  return stack(stroke(spicules, 75, 3, 0.45), fill(lump(random, centre, 52), 68, 0.85));
}

function cavity(random: Random, centre: Point): string {
  const wall = lump(random, centre, 46, 44, 0.09);
  return (
    fluff(random, centre, 125, 115, 0.36) + stack(fill(wall, 9, 0.92), stroke(wall, 70, 15, 0.8))
  );
}

function oedema(random: Random): string {
  const kerleyLines = repeat(
    7,
    (index) => `M${392},${585 + index * 21}h${-random(55, 75) - (6 - index) * 3}`,
  );
  return fluff(random, [165, 480], 120, 165, 0.5) + stroke(kerleyLines, 80, 3, 0.7);
}

/** Reticulation, worst at the base and the edge of the lung. */
function fibrosis(random: Random): string {
  const cells = repeat(430, () => {
    const y = 800 - 480 * random(0, 1) ** 1.7;
    return oval(385 - (800 - y) * 0.12 - random(0, 1) ** 1.5 * (y - 260) * 0.62, y, random(4, 10));
  });
  return (
    soft(24, fill(loop('345,420 390,800 110,760 250,620'), 70, 0.3)) + stroke(cells, 85, 2.4, 0.42)
  );
}

function bronchiectasis(random: Random): string {
  const rings = repeat(16, () => oval(...within(random, [235, 635], 95, 65), random(8, 15)));
  const tramLines = repeat(4, (index) => {
    const degrees = 32 + index * 13 + random(-3, 3);
    return repeat(2, (rail) => {
      const start = polar(HILUM, degrees + rail * 7, 95);
      return polyline([start, polar(start, degrees + 3, 125)]);
    });
  });
  return (
    fluff(random, [225, 620], 110, 80, 0.14) +
    stack(fill(rings, 5, 0.4), stroke(rings + tramLines, 85, 4, 0.5))
  );
}

function effusion(size: 'small' | 'large', side: Side): string {
  const level = size === 'large' ? 490 : side === 'right' ? 680 : 705;
  const edge = size === 'large' ? 352 : 385;
  const meniscus = `M-80,${level} C160,${level + 22} ${edge - 45},${level + 30} ${edge},${level - 115} L440,${level - 115} V950 H-80Z`;
  return soft(7, fill(meniscus, 68));
}

/** One lung field with whatever lies in it. The heart and ribs are laid over it later. */
export function lung(random: Random, findings: Findings, side: Side): string {
  const wall = 'M-80,260 L35,190 C50,95 150,95 215,165 C310,270 365,480 378,690';
  const field = `${wall} L${dome(findings, side)}Z`;
  const zoneOf = (finding: Findings['mass']) =>
    finding && affects(finding.side, side) && ZONES[finding.zone];
  const [consolidated, tumour, cavitating] = [
    findings.consolidation,
    findings.mass,
    findings.cavity,
  ].map(zoneOf);
  const collapsed = findings.pneumothorax?.side === side && COLLAPSED[findings.pneumothorax.size];
  const contents = stack(
    fill(field, affects(findings.hyperinflation, side) ? 7 : 15),
    soft(26, stroke(wall, 45, 60, 0.55)),
    vessels(random, findings, side),
    findings.oedema && oedema(random),
    findings.fibrosis && fibrosis(random),
    findings.bronchiectasis && bronchiectasis(random),
    consolidated && consolidation(random, consolidated),
    tumour && mass(random, tumour),
    cavitating && cavity(random, cavitating),
    affects(findings.hilarNodes, side) &&
      soft(
        3,
        fill(lump(random, [128, 410], 42), 72, 0.8),
        fill(lump(random, [146, 475], 44), 72, 0.8),
      ),
    collapsed &&
      fill(collapsed, 80, 0.14) +
        outside(collapsed, fill(field, 2)) +
        stroke(collapsed, 78, 3, 0.85),
    findings.effusion &&
      affects(findings.effusion.side, side) &&
      effusion(findings.effusion.size, side),
  );
  // Only a side under pressure reaches across the midline.
  const medial = isDistended(findings, side) && findings.hyperinflation !== 'both' ? -80 : 10;
  return inside(box(medial, 0, 600, 1000), inside(field, contents));
}
