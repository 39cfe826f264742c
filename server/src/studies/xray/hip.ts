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
  oval,
  repeat,
  soft,
  stack,
  stroke,
} from '../svg.ts';
import { bone, broken, vertebrae } from './bone.ts';

const HEMIPELVIS =
  loop(
    '92,160 150,85 250,58 345,100 398,190 385,262 347,322 338,380 348,418 310,470 275,545 ' +
      '262,615 235,675 185,688 120,658 50,628 12,612 9,545 40,522 120,500 183,452 203,382 175,322 115,290 98,225',
  ) + loop('95,572 140,545 195,535 215,575 190,630 135,618');
const SACRUM = loop(
  '0,168 70,160 122,178 118,260 80,320 45,395 0,430 -45,395 -80,320 -118,260 -122,178 -70,160',
);
const FEMUR =
  'M352,455 A62,62 0 1 0 292,540 C325,555 352,595 358,635 C335,655 330,690 360,712 C368,760 366,900 362,1100 ' +
  'H442 C446,850 452,720 474,630 C498,575 484,505 448,486 C430,482 428,508 410,506 C385,502 368,480 352,455Z';
/** What lies beyond each line of injury, and how it moves. */
const FRACTURES = {
  neck: [
    'M392,430 L366,486 352,494 348,516 330,524 322,548 290,585 V1200 H700 V430Z',
    'translate(14 -40) rotate(5 340 520)',
  ],
  intertrochanteric: [
    'M520,495 L462,545 448,570 422,578 402,610 378,618 356,648 300,660 V1200 H700 V495Z',
    'translate(22 4) rotate(7 420 590)',
  ],
} as const;
const PHYSIS = 'M352,440 Q300,478 268,545';
const BEYOND_PHYSIS = `${PHYSIS} V1200 H700 V440Z`;

/** The pelvic ring, which the abdominal film shows too. */
export function pelvis(): string {
  const foramina = repeat(4, (index) => oval(48 - index * 7, 215 + index * 42, 11, 7));
  return stack(
    bone(SACRUM, 0.2, 5),
    eachSide(
      () =>
        bone(HEMIPELVIS, 0.24, 8) +
        fill(foramina, 0, 0.25) +
        stroke(curve('108,172 116,225 112,285'), 10, 5, 0.55),
    ),
    soft(
      24,
      eachSide(() => fill(oval(265, 195, 80, 75), 0, 0.25)),
    ),
  );
}

function femur({ findings, ageYears }: PictureOf<'hip-xray'>, side: Side): string {
  const whole = bone(FEMUR, 0.36, 9) + stroke('M372,745V1100M438,745L432,1100', 100, 15, 0.25);
  if (findings.fracture?.side === side) {
    const [region, displacement] = FRACTURES[findings.fracture.site];
    return broken(region, displacement, whole);
  }
  if (findings.slippedEpiphysis === side) return broken(BEYOND_PHYSIS, 'translate(33 -27)', whole);
  return ageYears < 16 ? broken(BEYOND_PHYSIS, 'translate(4 4)', whole) : whole;
}

function socket(random: Random, arthritic: boolean): string {
  const roof = 'M228,440 A77,77 0 0 1 342,416';
  if (!arthritic)
    return stroke('M228,462 A69,69 0 0 1 340,425', 12, 10, 0.5) + stroke(roof, 100, 7, 0.5);
  return stack(
    soft(4, stroke('M240,438 A66,66 0 0 1 345,432', 100, 32, 0.5)),
    fill(
      'M335,402 L385,428 345,436Z M350,452 L378,456 366,480Z M282,538 L278,566 308,550Z',
      100,
      0.65,
    ),
    fill(
      lump(random, [285, 390], 11) + lump(random, [316, 392], 8) + lump(random, [300, 446], 9),
      25,
      0.7,
    ),
  );
}

function sacroiliitis(random: Random): string {
  const erosions = repeat(9, (index) => oval(113 + random(-7, 7), 172 + index * 14, random(3, 7)));
  return soft(8, fill(oval(120, 228, 30, 72), 100, 0.62)) + fill(erosions, 25, 0.65);
}

export function drawHipXray(picture: PictureOf<'hip-xray'>, random: Random): Drawing {
  const { findings } = picture;
  const flesh = loop(
    '0,-100 420,-80 480,250 560,600 540,1100 130,1100 60,790 0,740 -60,790 -130,1100 -540,1100 -560,600 -480,250 -420,-80',
  );
  const hip = (side: Side) =>
    stack(
      socket(random, affects(findings.osteoarthritis, side)),
      femur(picture, side),
      findings.sacroiliitis && sacroiliitis(random),
    );
  return film(
    1200,
    940,
    'R',
    soft(22, fill(flesh, 21)),
    stack(vertebrae(-22, 2, 94, 0.26), pelvis(), eachSide(hip)),
  );
}
