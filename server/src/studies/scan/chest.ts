import { branches } from '../branches.ts';
import type { Drawing } from '../drawing.ts';
import type { Side } from '../findings.ts';
import type { PictureOf } from '../picture.ts';
import type { Random } from '../random.ts';
import {
  affects,
  curve,
  eachSide,
  fill,
  inside,
  loop,
  lump,
  moved,
  outside,
  oval,
  polar,
  repeat,
  soft,
  stack,
  stroke,
  transformed,
  walled,
  within,
  type Point,
} from '../svg.ts';

type Findings = PictureOf<'ct-chest'>['findings'];

/** The same tissues under the two window settings. */
const SOFT_TISSUE = {
  fat: 24,
  muscle: 44,
  lung: 2,
  vessel: 60,
  solid: 45,
  fluid: 33,
  contrast: 88,
};
const LUNG = { fat: 78, muscle: 86, lung: 20, vessel: 82, solid: 86, fluid: 80, contrast: 95 };
type Window = typeof LUNG;

const BODY = loop(
  '0,-262 200,-262 375,-180 440,0 400,180 230,272 0,276 -230,272 -400,180 -440,0 -375,-180 -200,-262',
);
const PLEURA = loop(
  '22,-190 120,-205 255,-150 335,-30 330,100 245,200 135,218 78,170 62,90 30,-40',
);
const COLLAPSED = loop('40,-70 150,-85 245,-20 285,90 235,200 135,222 60,170');
const MEDIASTINUM = loop(
  '0,-205 62,-172 118,-95 128,-10 118,70 108,130 60,165 -45,150 -62,70 -118,10 -122,-80 -70,-160',
);
const HEART = loop(
  '0,-205 110,-188 188,-110 170,-10 108,60 100,130 50,165 -45,150 -60,70 -122,0 -128,-90 -75,-170',
);
const PULMONARY_ARTERIES = {
  trunk: curve('58,-118 62,-70 48,-25'),
  left: curve('48,-25 92,8 138,48'),
  right: curve('48,-25 -10,-8 -80,-4 -140,14'),
};
const CLOTS = {
  left: curve('84,2 108,20 136,46'),
  right: curve('-48,-5 -90,-2 -136,13'),
  bridge: curve('-48,-5 0,-10 46,-16 84,2'),
};

/** Cysts or airways of a given size, scattered over part of a lung. */
function rings(
  random: Random,
  count: number,
  place: () => Point,
  size: number,
  wall: number,
): string {
  return repeat(count, () => walled(oval(...place(), size * random(0.6, 1.2)), 5, 78, wall));
}

function lungDetail(random: Random, findings: Findings): string {
  const subpleural = () => polar([165, 40], random(-35, 115), random(118, 172), random(122, 180));
  return stack(
    findings.emphysema &&
      repeat(60, () => fill(lump(random, within(random, [205, 10], 125, 190), random(8, 22)), 3)),
    findings.fibrosis && rings(random, 170, subpleural, 9, 3.5),
    findings.bronchiectasis &&
      repeat(9, (index) => {
        const [x, y] = within(
          random,
          [160 + (index % 3) * 58, 35 + Math.floor(index / 3) * 56],
          14,
        );
        return rings(random, 1, () => [x, y], 17, 5) + fill(oval(x + 19, y - 13, 6), 85);
      }),
  );
}

function lung(random: Random, findings: Findings, window: Window, side: Side): string {
  const has = (finding?: { side: Side | 'both' }) => affects(finding?.side, side);
  const trunks = [-65, -30, 0, 30, 62].map((degrees): [number, number] => [
    degrees,
    random(52, 70),
  ]);
  const vessels = branches(random, { root: [115, 20], trunks, width: 8, tone: window.vessel });
  const dots = repeat(70, () => oval(...within(random, [200, 10], 130, 190), random(1, 3)));
  const bronchi = () =>
    branches(random, { root: [150, 70], trunks: [[40, 42]], width: 8, tone: 6 });
  const level = findings.effusion?.size === 'large' ? 60 : 150;
  return inside(
    PLEURA,
    fill(PLEURA, window.lung),
    window === LUNG && vessels + fill(dots, window.vessel, 0.7) + lungDetail(random, findings),
    has(findings.consolidation) &&
      soft(6, fill(lump(random, [220, 130], 105, 85, 0.2), window.solid)) + bronchi(),
    has(findings.mass) && fill(lump(random, [235, -40], 44, 42, 0.22), window.solid),
    has(findings.cavity) && walled(lump(random, [225, 85], 42), 3, window.solid, 15),
    has(findings.pneumothorax) &&
      outside(COLLAPSED, fill(PLEURA, 1)) + stroke(COLLAPSED, window.vessel, 2),
    has(findings.effusion) &&
      fill(`M40,${level - 20} Q200,${level + 75} 350,${level - 70} V260 H40Z`, window.fluid),
  );
}

function aorta(centre: Point, radius: number, dissected: boolean, window: Window): string {
  if (!dissected) return fill(oval(...centre, radius), window.contrast - 6);
  const wide = radius * 1.3;
  const outline = oval(...centre, wide);
  const trueLumen = oval(centre[0] + wide * 0.75, centre[1] + wide * 0.3, wide * 0.95, wide * 1.15);
  return inside(
    outline,
    fill(outline, window.contrast - 22),
    walled(trueLumen, window.contrast, 22, 5),
  );
}

function greatVessels({ embolus, dissection }: Findings, window: Window): string {
  const clots =
    embolus &&
    {
      left: [CLOTS.left],
      right: [CLOTS.right],
      both: [CLOTS.left, CLOTS.right],
      saddle: Object.values(CLOTS),
    }[embolus];
  return stack(
    stroke(PULMONARY_ARTERIES.trunk, window.contrast, 66),
    stroke(PULMONARY_ARTERIES.left + PULMONARY_ARTERIES.right, window.contrast, 44),
    clots && stroke(clots.join(''), 34, 23),
    aorta([-34, -96], 43, dissection === 'type-a', window),
    fill(oval(-102, -54, 17, 21), window.contrast + 6),
    fill(oval(-48, 42, 20, 13) + oval(38, 42, 19, 12), 2),
  );
}

function skeleton(): string {
  const ribs = [-58, -28, 4, 36, 68].map((degrees) =>
    curve([-7, 0, 7].map((step) => polar([130, 8], degrees + step, 226, 228))),
  );
  return stack(
    eachSide(() => stroke(ribs.join('') + curve('30,196 70,214 112,236'), 97, 14)),
    walled(oval(0, 138, 44, 40), 72, 98, 6),
    walled(oval(0, 198, 21, 18), 40, 98, 9),
    stroke('M0,220V256', 98, 11),
    walled(oval(0, -222, 34, 12), 75, 98, 5),
  );
}

function slice(random: Random, findings: Findings, window: Window, throughHeart: boolean): string {
  return stack(
    fill(BODY, window.fat),
    transformed('scale(.93)', fill(BODY, window.muscle)),
    eachSide((side) => lung(random, findings, window, side)),
    !throughHeart &&
      eachSide(() =>
        stroke('M125,25 L190,5 M130,35 L185,75 M125,20 L165,-45', window.vessel + 12, 11),
      ),
    throughHeart ? fill(HEART, window.solid) : fill(MEDIASTINUM, window.fat + 6),
    findings.mediastinalMass && fill(lump(random, [5, -150], 150, 66, 0.14), window.solid),
    !throughHeart && greatVessels(findings, window),
    aorta([72, 102], 31, findings.dissection !== undefined, window),
    skeleton(),
  );
}

export function drawChestCt({ findings }: PictureOf<'ct-chest'>, random: Random): Drawing {
  // The upper slice keeps only what reaches the level of the pulmonary arteries.
  const { consolidation, mass, cavity } = findings;
  const upperZone =
    findings.emphysema ||
    [consolidation, mass, cavity].some((lesion) => lesion && lesion.zone !== 'lower');
  const atHila = upperZone
    ? findings
    : { ...findings, consolidation: undefined, mass: undefined, cavity: undefined };
  const body = stack(
    moved(490, 310, slice(random, atHila, SOFT_TISSUE, false)),
    moved(
      490,
      890,
      slice(
        random,
        upperZone ? findings : { ...findings, mediastinalMass: false },
        LUNG,
        !upperZone,
      ),
    ),
  );
  const labels = [
    { text: 'R', x: 28, y: 28 },
    { text: 'L', x: 936, y: 28 },
  ];
  return { width: 980, height: 1180, medium: 'film', body, labels };
}
