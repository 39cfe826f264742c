import { film, type Drawing } from '../drawing.ts';
import type { Side } from '../findings.ts';
import type { PictureOf } from '../picture.ts';
import type { Random } from '../random.ts';
import {
  box,
  curve,
  direction,
  eachSide,
  faded,
  fill,
  inside,
  loop,
  lump,
  moved,
  soft,
  stack,
  stroke,
  transformed,
} from '../svg.ts';
import { bone, vertebrae } from './bone.ts';
import { dome, isDistended, lung } from './lung.ts';

type Findings = PictureOf<'chest-xray'>['findings'];

const TRUNK =
  'M-2,-60 H105 C110,50 200,75 330,95 C450,105 540,160 560,330 L470,360 C440,420 440,700 445,1080 H-2Z';
/** How far each rib reaches from the midline. */
const RIB_REACH = [150, 222, 275, 315, 345, 366, 380, 390, 396, 398, 392];

function ribs(count: number, slope: number): string {
  const back = RIB_REACH.slice(0, count)
    .map((reach, index) => {
      const y = 128 + index * 63;
      const drop = (48 + index * 7) * slope;
      return `M42,${y} C${reach * 0.45},${y - 34} ${reach * 0.92},${y - 12} ${reach},${y + drop}`;
    })
    .join('');
  const front = RIB_REACH.slice(0, 7).map((reach, index) => {
    const y = 128 + index * 63 + (48 + index * 7) * slope;
    return `M${reach},${y} Q${reach - 4},${y + 62 + index * 5} ${reach * 0.56},${y + 72 + index * 12}`;
  });
  return stack(
    stroke(back, 100, 24, 0.13),
    moved(0, -10, stroke(back, 100, 4, 0.08)),
    moved(0, 10, stroke(back, 100, 3, 0.05)),
    stroke(front.join(''), 100, 26, 0.06),
  );
}

function shoulder(): string {
  return stack(
    bone(
      loop('42,196 52,172 130,160 230,128 345,112 385,122 350,136 240,152 140,186 62,210'),
      0.2,
      4,
    ),
    bone(loop('395,185 425,150 480,150 515,210 660,480 590,490 465,265 410,235'), 0.2, 6),
    fill(loop('300,175 385,165 392,240 372,400 340,440 312,320'), 100, 0.06),
  );
}

function mediastinum(random: Random, { findings, ageYears }: PictureOf<'chest-xray'>): string {
  const slim = findings.hyperinflation === 'both';
  const size = findings.cardiomegaly
    ? 1.42
    : slim
      ? 0.86
      : ageYears < 3
        ? 1.12
        : random(0.97, 1.04);
  const base = isDistended(findings, 'left') || isDistended(findings, 'right') ? 850 : 790;
  const [right, left] = [-112 * size, 215 * size];
  const heart =
    `M-48,110 C-52,250 -66,330 -68,470 C${right - 12},540 ${right - 14},680 ${right + 22},${base} ` +
    `H${left - 30} C${left + 42},690 ${left - 25},570 ${88 * size},470 C78,430 72,400 66,378 ` +
    'C104,360 98,298 56,288 C48,240 48,180 48,110Z';
  const unfolded = loop('-70,170 -122,290 -135,420 -90,540 100,600 138,460 168,330 125,235 65,170');
  return soft(
    3.5,
    faded(
      0.94,
      findings.wideMediastinum && fill(unfolded, 64),
      findings.mediastinalMass &&
        fill(lump(random, [-88, 335], 78, 115, 0.1), 64) +
          fill(lump(random, [98, 365], 80, 112, 0.1), 64),
      fill(heart, 68),
    ),
  );
}

/** Tension, or air trapped in one lung, pushes the mediastinum to the other side. */
function shiftOf({ pneumothorax, hyperinflation }: Findings): number {
  if (pneumothorax?.size === 'tension') return -90 * direction(pneumothorax.side);
  return hyperinflation && hyperinflation !== 'both' ? -36 * direction(hyperinflation) : 0;
}

/** A crescent of gas that shows the diaphragm as a thin line. */
function freeAir(findings: Findings, side: Side): string {
  const edge = `M${dome(findings, side)}`;
  const crescent =
    side === 'right'
      ? 'M45,640 V712 Q215,738 358,772 V640Z'
      : 'M200,640 V722 Q300,762 375,822 V640Z';
  return inside(`${edge}V1000H400Z`, fill(crescent, 8), stroke(edge, 66, 14));
}

export function drawChestXray(picture: PictureOf<'chest-xray'>, random: Random): Drawing {
  const { findings, ageYears } = picture;
  const shift = shiftOf(findings);
  const fundus = `M150,${isDistended(findings, 'left') ? 905 : 815} c0,-62 130,-66 136,0Z`;
  const airway =
    curve('0,20 0,200 -4,360') + curve('-4,360 -35,405 -62,450') + curve('-4,360 35,400 75,425');
  const chest = stack(
    soft(
      12,
      eachSide(() => fill(TRUNK, 30)),
    ),
    soft(
      26,
      fill(loop('-380,420 -250,150 0,60 250,150 380,420 410,1100 -410,1100'), 44),
      fill(box(-405, 690, 810, 460), 68),
    ),
    eachSide((side) => lung(random, findings, side)),
    soft(14, fill(box(-50 + shift, -40, 100, 840), 62), fill(box(-85 + shift, 720, 170, 400), 68)),
    moved(shift, 0, mediastinum(random, picture)),
    soft(6, fill(fundus, 24, 0.6)),
    findings.freeAir && eachSide((side) => freeAir(findings, side)),
    vertebrae(-10, 18, 58, 0.07),
    moved(shift, 0, stroke(airway, 10, 28, 0.36)),
    eachSide(
      (side) => ribs(isDistended(findings, side) ? 11 : 10, ageYears < 5 ? 0.55 : 1) + shoulder(),
    ),
  );
  // A small child's chest is short and broad.
  return film(
    1040,
    1000,
    'R',
    ageYears < 5 ? transformed('translate(0 10) scale(1 .92)', chest) : chest,
  );
}
