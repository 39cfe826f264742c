import { film, type Drawing } from '../drawing.ts';
import type { Side } from '../findings.ts';
import type { PictureOf } from '../picture.ts';
import type { Random } from '../random.ts';
import {
  affects,
  curve,
  eachSide,
  fill,
  loop,
  lump,
  moved,
  polar,
  polyline,
  repeat,
  stack,
  stroke,
  walled,
  type Point,
} from '../svg.ts';

const URETER: Point[] = [
  [165, 335],
  [132, 395],
  [122, 480],
  [122, 620],
  [135, 760],
  [118, 850],
  [82, 895],
];
const STONES = {
  kidney: [208, 375],
  'upper-ureter': URETER[2]!,
  'lower-ureter': [98, 878],
} satisfies Record<string, Point>;
const KIDNEY = loop(
  '165,205 222,208 272,290 282,385 240,445 190,432 178,380 196,335 160,290 142,245',
);
const URINE = 33;

function urinaryTract(
  { stone, hydronephrosis }: PictureOf<'ct-kub'>['findings'],
  side: Side,
  random: Random,
): string {
  const blocked = affects(hydronephrosis, side);
  const site = stone?.side === side ? stone.site : undefined;
  const dilated = site === 'upper-ureter' ? URETER.slice(0, 3) : URETER;
  const pelvis: Point = [188, 325];
  const calyces = repeat(4, (index) => polyline([pelvis, polar(pelvis, -82 + index * 48, 58, 78)]));
  return stack(
    fill(KIDNEY, 54),
    fill(lump(random, [205, 325], 30, 58), 20),
    stroke(curve(URETER), 52, 7),
    blocked
      ? stack(
          stroke(curve(dilated), 56, 25),
          stroke(curve(dilated), URINE, 17),
          stroke(calyces, URINE, 30),
          fill(lump(random, [180, 330], 36, 42, 0.04), URINE),
        )
      : stroke(calyces, 42, 5),
    site && fill(lump(random, STONES[site], 10, 12), 100),
  );
}

/** A coronal view that follows the ureters. */
export function drawKubCt({ findings }: PictureOf<'ct-kub'>, random: Random): Drawing {
  const trunk = loop(
    '0,-120 350,-60 385,250 360,560 410,880 390,1200 -390,1200 -410,880 -360,560 -385,250 -350,-60',
  );
  const flank = stack(
    stroke(curve('340,-20 352,250 328,520 322,640'), 45, 24),
    fill(loop('55,330 85,420 112,640 190,850 160,880 70,680'), 44),
    fill(loop('290,660 335,700 330,900 370,1120 200,1120 190,940'), 44),
    walled(loop('290,630 305,650 255,780 250,890 190,925 205,830 240,730'), 68, 98, 6),
    walled(lump(random, [248, 975], 50, 50, 0.02), 70, 98, 6),
    repeat(3, (index) => fill(lump(random, [345, 60 + index * 95], 9, 16), 98)),
    repeat(3, (index) =>
      walled(
        lump(random, [262 - index * 26, 505 + index * 52], 26, 22),
        index === 1 ? 40 : 4,
        48,
        5,
      ),
    ),
  );
  const vertebra = 'M-48,0 H48 Q38,32 48,64 H-48 Q-38,32 -48,0Z';
  const body = stack(
    walled(trunk, 20, 42, 5),
    fill(loop('-320,0 -100,-30 40,20 -60,150 -190,190 -290,300 -325,200'), 55),
    fill(loop('170,30 290,10 322,120 305,215 250,150'), 52),
    eachSide(() => flank),
    repeat(9, (index) => moved(0, 20 + index * 82, walled(vertebra, 70, 97, 5))),
    eachSide((side) => urinaryTract(findings, side, random)),
    walled(loop('0,860 70,878 92,940 50,1000 -50,1000 -92,940 -70,878'), URINE, 52, 7),
  );
  return film(900, 1080, 'R', body);
}
