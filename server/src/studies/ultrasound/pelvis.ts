import type { Drawing } from '../drawing.ts';
import type { Side } from '../findings.ts';
import type { PictureOf } from '../picture.ts';
import type { Random } from '../random.ts';
import {
  affects,
  curve,
  fill,
  inside,
  loop,
  lump,
  oval,
  polar,
  repeat,
  stroke,
  walled,
  within,
  type Point,
} from '../svg.ts';
import { BRIGHT, curvedView, FLUID, screen } from './screen.ts';

type Findings = PictureOf<'ultrasound-pelvis'>['findings'];

const UTERUS = loop('-205,300 -150,195 -20,178 110,250 235,320 245,390 170,405 40,402 -120,405');
const CAVITY = curve('-130,292 -30,290 70,322 200,360');
const ILIAC_VEIN = curve('-400,500 0,535 400,450');
const CENTRE: Point = [0, 300];

function sac(centre: Point, radius: number, contents: boolean): string {
  const [x, y] = centre;
  const embryo = fill(
    loop([
      [x - 26, y + 20],
      [x - 16, y + 2],
      [x + 4, y + 10],
      [x + 12, y + 26],
      [x - 8, y + 30],
    ]),
    72,
  );
  return (
    walled(oval(x, y, radius, radius * 0.8), FLUID, BRIGHT, 20) +
    (contents ? stroke(oval(x + 16, y - 10, 11), 85, 4) + (radius > 60 ? embryo : '') : '')
  );
}

function fibroid(random: Random, centre: Point, radius: number): string {
  const whorls = repeat(4, (index) =>
    stroke(lump(random, centre, radius * (0.2 + index * 0.19)), 40, 4, 0.6),
  );
  return walled(oval(...centre, radius), 17, 62, 4) + whorls;
}

function uterus(random: Random, finding: Findings['uterus'] = 'empty', ageYears: number): string {
  const lining = stroke(CAVITY, BRIGHT - 6, ageYears > 52 ? 6 : 18);
  const contents = {
    empty: () => lining,
    pregnancy: () => lining + sac([-60, 292], 76, true),
    'empty-sac': () => lining + sac([-55, 292], 86, false),
    'retained-tissue': () =>
      lining +
      fill(lump(random, [-40, 296], 108, 50, 0.2), 68) +
      repeat(16, () =>
        fill(
          lump(random, within(random, [-40, 296], 88, 34), random(6, 15)),
          random(0, 1) < 0.5 ? 6 : 92,
        ),
      ),
    'thick-endometrium': () =>
      lining +
      fill(lump(random, [-42, 296], 122, 54, 0.13), 76) +
      repeat(9, () => fill(oval(...within(random, [-42, 296], 90, 32), random(3, 7)), 40)),
    fibroids: () =>
      lining +
      fibroid(random, [-105, 218], 78) +
      fibroid(random, [10, 378], 66) +
      fibroid(random, [-150, 372], 42),
  };
  return walled(UTERUS, 29, 70, 7) + contents[finding]();
}

function ovary(
  random: Random,
  centre: Point,
  radius: number,
  follicles: number,
  stroma = 28,
): string {
  const rim = repeat(follicles, (index) => {
    const place = polar(
      centre,
      (index * 360) / follicles + random(-5, 5),
      radius * (follicles > 6 ? 0.8 : 0.52),
      radius * (follicles > 6 ? 0.55 : 0.34),
    );
    return oval(...place, follicles > 6 ? random(10, 13) : random(8, 19));
  });
  return walled(oval(...centre, radius, radius * 0.72), stroma, 62, 4) + fill(rim, FLUID);
}

function complexMass(random: Random): string {
  const outline = lump(random, CENTRE, 195, 165, 0.07);
  const septa =
    curve('-60,120 -30,280 -110,460') +
    curve('-30,280 80,270 200,210') +
    curve('70,272 90,370 60,480');
  const solids =
    fill(lump(random, [-125, 350], 66, 62, 0.25), 58) +
    fill(lump(random, [115, 330], 46, 42, 0.3), 62) +
    fill(lump(random, [30, 165], 40, 34, 0.3), 58);
  return (
    fill(outline, FLUID + 3) +
    inside(outline, stroke(septa, 68, 13), solids) +
    stroke(outline, 70, 10)
  );
}

function adnexa(
  random: Random,
  finding: NonNullable<Findings['adnexa']>['finding'] | undefined,
  follicles: number,
): string {
  switch (finding) {
    case 'ectopic':
      return (
        ovary(random, [-115, 340], 85, follicles) +
        fill(oval(88, 275, 82, 72), 62) +
        sac([88, 275], 50, true)
      );
    case 'simple-cyst':
      return (
        ovary(random, [-105, 370], 75, follicles) +
        walled(oval(20, 290, 140, 128), FLUID, BRIGHT, 4)
      );
    case 'endometrioma':
      return ovary(random, [-115, 375], 75, follicles) + walled(oval(20, 290, 135, 120), 24, 72, 9);
    case 'complex-mass':
      return complexMass(random);
    case 'torsion':
      return ovary(random, [0, 320], 225, 9, 54) + walled(oval(35, 315, 92, 76), FLUID, 66, 4);
    case 'polycystic':
      return ovary(random, CENTRE, 165, 22, 52);
    case undefined:
      return ovary(random, CENTRE, follicles ? 95 : 62, follicles);
  }
}

export function drawPelvis(
  { findings, ageYears }: PictureOf<'ultrasound-pelvis'>,
  random: Random,
): Drawing {
  const fluid =
    findings.freeFluid &&
    fill(loop('-190,420 -40,395 200,380 285,450 170,530 20,490 -90,520'), FLUID + 2);
  const side = (which: Side, title: string) => {
    const finding = affects(findings.adnexa?.side, which) ? findings.adnexa?.finding : undefined;
    const iliacVein = stroke(ILIAC_VEIN, 66, 46) + stroke(ILIAC_VEIN, 9, 36);
    return curvedView(random, title, iliacVein, adnexa(random, finding, ageYears > 52 ? 0 : 4));
  };
  return screen(
    curvedView(random, 'Uterus', fluid, uterus(random, findings.uterus, ageYears)),
    side('right', 'Right adnexa'),
    side('left', 'Left adnexa'),
  );
}
