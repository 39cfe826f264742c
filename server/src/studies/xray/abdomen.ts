import { film, type Drawing } from '../drawing.ts';
import type { PictureOf } from '../picture.ts';
import type { Random } from '../random.ts';
import {
  box,
  curve,
  eachSide,
  faded,
  fill,
  loop,
  lump,
  onSide,
  oval,
  polar,
  polyline,
  repeat,
  soft,
  stack,
  stroke,
  transformed,
  within,
  type Point,
} from '../svg.ts';
import { vertebrae } from './bone.ts';
import { pelvis } from './hip.ts';

const COLON: Point[] = [
  [-265, 760],
  [-292, 600],
  [-288, 430],
  [-235, 325],
  [-120, 365],
  [10, 392],
  [140, 340],
  [245, 235],
  [305, 320],
  [312, 500],
  [295, 680],
  [225, 815],
  [110, 860],
];
const SMALL_BOWEL: Point[][] = [
  [
    [-60, 290],
    [50, 245],
    [160, 255],
    [225, 330],
  ],
  [
    [-175, 420],
    [-70, 365],
    [60, 355],
    [170, 400],
    [215, 480],
  ],
  [
    [-205, 560],
    [-130, 490],
    [-10, 470],
    [100, 505],
    [190, 585],
  ],
  [
    [-175, 680],
    [-90, 605],
    [20, 592],
    [115, 650],
    [150, 730],
  ],
  [
    [-125, 775],
    [-45, 715],
    [45, 745],
  ],
];
const STONES = {
  kidney: [165, 345],
  'upper-ureter': [98, 490],
  'lower-ureter': [72, 960],
} satisfies Record<string, Point>;

/** Points at even steps along a course, each with the direction across the bowel there. */
function along(course: Point[], step: number): { centre: Point; across: number }[] {
  return course.slice(1).flatMap(([x, y], index) => {
    const [fromX, fromY] = course[index]!;
    const count = Math.round(Math.hypot(x - fromX, y - fromY) / step);
    const across = (Math.atan2(y - fromY, x - fromX) * 180) / Math.PI + 90;
    return Array.from({ length: count }, (_, i) => {
      const part = (i + 0.5) / count;
      return { centre: [fromX + (x - fromX) * part, fromY + (y - fromY) * part] as Point, across };
    });
  });
}

/** Central loops whose folds cross the whole lumen. */
function dilatedSmallBowel(): string {
  const loops = SMALL_BOWEL.map((course) => {
    const folds = along(course, 19).map(({ centre, across }) =>
      curve([polar(centre, across, 44), polar(centre, across + 90, 5), polar(centre, across, -44)]),
    );
    return (
      stroke(curve(course), 62, 102) +
      stroke(curve(course), 6, 90) +
      stroke(folds.join(''), 55, 3.5, 0.85)
    );
  });
  return faded(0.74, ...loops);
}

/** A peripheral frame whose haustra cross only part of the lumen. */
function dilatedColon(): string {
  const segments = along(COLON, 62);
  const sacs = segments.map(({ centre }) => fill(oval(...centre, 76), 6));
  const haustra = segments.map(({ centre, across }) => {
    const neck = polar(centre, across + 90, 31);
    return repeat(2, (wall) =>
      polyline([polar(neck, across + wall * 180, 70), polar(neck, across + wall * 180, 32)]),
    );
  });
  return faded(0.76, ...sacs, stroke(haustra.join(''), 58, 7));
}

function faeces(random: Random): string {
  const mottling = along(COLON, 14).map(({ centre }) =>
    repeat(5, () => oval(...within(random, centre, 42), random(2, 7))),
  );
  return stack(
    stroke(curve(COLON), 15, 104, 0.35),
    stroke(curve(COLON), 62, 88, 0.5),
    fill(mottling.join(''), 8, 0.6),
  );
}

function normalGas(random: Random): string {
  const pockets = along(COLON, 48).map(
    ({ centre }) =>
      random(0, 1) < 0.55 &&
      fill(lump(random, centre, random(18, 32), random(20, 32), 0.2), 8, 0.5),
  );
  return soft(
    4,
    ...pockets,
    fill(lump(random, [0, 930], 34, 28), 8, 0.45),
    fill(lump(random, [150, 150], 80, 44), 8, 0.55),
  );
}

export function drawAbdominalXray(
  { findings }: PictureOf<'abdominal-xray'>,
  random: Random,
): Drawing {
  const { obstruction, faecalLoading, stone } = findings;
  const organs = eachSide(
    () =>
      fill('M50,250 L165,760 60,760Z', 100, 0.07) +
      fill(loop('130,230 190,235 230,340 215,430 160,420 135,340'), 100, 0.07),
  );
  const ribs = repeat(
    3,
    (index) =>
      `M48,${30 + index * 78} Q${230 - index * 25},${40 + index * 85} ${365 - index * 62},${215 + index * 55}`,
  );
  const bones = stack(
    vertebrae(8, 9, 83, 0.17),
    eachSide(() => stroke(ribs, 100, 20, 0.13)),
    transformed('translate(0 620) scale(.86)', pelvis()),
  );
  const bowel =
    obstruction === 'small-bowel'
      ? dilatedSmallBowel()
      : obstruction
        ? dilatedColon()
        : normalGas(random);
  return film(
    940,
    1180,
    'R',
    soft(
      22,
      fill(box(-410, -100, 820, 1400), 33),
      fill(loop('-390,-50 100,-50 20,160 -200,290 -380,350'), 46),
    ),
    soft(5, organs),
    bones,
    bowel,
    faecalLoading && faeces(random),
    stone && onSide(stone.side, fill(lump(random, STONES[stone.site], 10, 13), 98)),
  );
}
