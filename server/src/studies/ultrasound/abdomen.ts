import type { Drawing } from '../drawing.ts';
import type { Side } from '../findings.ts';
import type { PictureOf } from '../picture.ts';
import type { Random } from '../random.ts';
import {
  affects,
  box,
  curve,
  fill,
  loop,
  lump,
  moved,
  oval,
  polyline,
  repeat,
  soft,
  stack,
  stroke,
  transformed,
  walled,
  within,
} from '../svg.ts';
import { BRIGHT, curvedView, FLUID, linearView, screen, type View } from './screen.ts';

type Findings = PictureOf<'ultrasound-abdomen'>['findings'];

const LIVER = 42;

function kidney(random: Random, hydronephrosis: boolean): string {
  const pyramids = repeat(5, (index) =>
    oval(-124 + index * 62, -52 + Math.abs(index - 2) * 9, 15, 12),
  );
  const calyces = repeat(
    4,
    (index) =>
      stroke(
        polyline([
          [0, 26],
          [-108 + index * 72, -24],
        ]),
        FLUID,
        34,
      ) + fill(oval(-112 + index * 75, -26, 30, 27), FLUID),
  );
  return stack(
    walled(oval(0, 0, 200, 96), 27, 72, 5),
    fill(pyramids, 15),
    fill(lump(random, [0, 8], 128, 36, 0.2), 76),
    hydronephrosis &&
      calyces + fill(oval(0, 36, 72, 42), FLUID) + stroke(curve('0,40 40,95 110,130'), FLUID, 32),
  );
}

function gallbladderView(
  random: Random,
  { gallstones, thickGallbladder, dilatedDuct }: Findings,
): View {
  const gallbladder = loop('-130,262 -70,205 40,168 140,178 172,240 120,295 10,300 -80,296');
  const stones = [
    [-20, 280, 22],
    [36, 278, 25],
    [90, 276, 19],
  ] as const;
  const duct = curve('-225,335 -150,358 -60,425');
  const portalVein = curve('-250,362 -170,384 -80,450');
  const width = dilatedDuct ? 54 : 9;
  const branches = curve('-225,335 -170,250 -135,170') + curve('-170,250 -205,215 -200,170');
  return curvedView(
    random,
    'Gallbladder and bile duct',
    fill(loop('-330,60 0,20 260,80 150,170 -40,330 -170,470 -380,480'), LIVER),
    soft(14, fill('M-70,300 H150 L200,600 H-60Z', 70, 0.5)),
    thickGallbladder &&
      stack(
        stroke(gallbladder, FLUID + 6, 74),
        stroke(gallbladder, 68, 56),
        stroke(gallbladder, 34, 32),
      ),
    stroke(gallbladder, BRIGHT, thickGallbladder ? 16 : 9),
    fill(gallbladder, FLUID),
    moved(0, width / 2, stroke(portalVein, BRIGHT, 44), stroke(portalVein, FLUID + 6, 33)),
    stroke(duct, BRIGHT, width + 11),
    dilatedDuct && stroke(branches, BRIGHT, 24) + stroke(branches, FLUID, 15),
    stroke(duct, FLUID, width),
    gallstones && soft(4, fill('M-42,286 H110 L160,640 H-56Z', 2, 0.93)),
    gallstones &&
      stack(
        ...stones.map(([x, y, radius]) =>
          fill(
            `M${x - radius},${y + 6} a${radius},${radius} 0 1 1 ${radius * 2},0 q${-radius},-8 ${-radius * 2},0Z`,
            97,
          ),
        ),
      ),
  );
}

function liverView(random: Random, { ascites, cirrhosis }: Findings): View {
  const smooth = loop('-290,380 -200,130 0,85 190,130 120,230 -20,320 -150,470');
  const nodules = repeat(60, () =>
    fill(oval(...within(random, [-80, 250], 105, 85), random(7, 15)), random(30, 72), 0.8),
  );
  const knobbly = stack(
    repeat(22, (index) => {
      const angle = (index * Math.PI) / 11;
      return fill(
        oval(
          -78 + 135 * Math.cos(angle),
          258 + 92 * Math.sin(angle) - 42 * Math.cos(angle),
          random(19, 27),
        ),
        54,
      );
    }),
    transformed('rotate(-26 -78 258)', fill(oval(-78, 258, 152, 88), 54)),
    nodules,
  );
  return curvedView(
    random,
    'Liver and right kidney',
    ascites && fill(loop('-360,420 -240,60 0,40 260,90 290,260 130,310 -20,410 -170,520'), FLUID),
    cirrhosis
      ? knobbly
      : transformed(
          ascites ? 'translate(-5 40) scale(.86)' : '',
          fill(smooth, LIVER + 3),
          stroke(curve('-170,330 -110,260 -40,225'), FLUID + 6, 13),
        ),
    stroke(curve('-325,330 -275,470 -160,560'), 92, 12),
    transformed('translate(95 425) rotate(-28) scale(.85)', kidney(random, false)),
  );
}

/** Concentric layers of bowel wall, from the outside in: radius and brightness. */
function target(x: number, y: number, ...layers: [number, number][]): string {
  return stack(...layers.map(([radius, tone]) => fill(oval(x, y, radius, radius * 0.9), tone)));
}

function bowelView(random: Random, bowel: NonNullable<Findings['bowel']>): View {
  if (bowel === 'intussusception') {
    const mesentery = fill('M-30,245 Q75,235 55,335 Q30,280 -30,245Z', 90);
    return linearView(
      random,
      'Right upper quadrant',
      target(0, 300, [195, 72], [184, 12], [148, 72], [126, 16], [92, 68], [58, 14], [22, 70]),
      mesentery,
    );
  }
  if (bowel === 'appendicitis') {
    const tube = curve('-330,370 -140,310 40,270 170,290');
    const layers = [
      [190, 68],
      [108, 12],
      [80, 78],
      [56, 8],
    ] as const;
    return linearView(
      random,
      'Right iliac fossa',
      ...layers.map(([width, tone]) => stroke(tube, tone, width)),
    );
  }
  const muscle = (y: number) =>
    walled(
      loop(
        `-130,${y} -90,${y - 42} 40,${y - 46} 170,${y - 36} 200,${y} 170,${y + 36} 40,${y + 44} -90,${y + 42}`,
      ),
      13,
      72,
      5,
    );
  return linearView(
    random,
    'Epigastrium',
    fill(box(-330, 60, 660, 110), LIVER),
    walled(oval(-270, 320, 165, 150), FLUID + 5, 70, 8),
    muscle(252),
    muscle(372),
    stroke('M-135,304 Q40,296 200,306 M-135,320 Q40,326 200,318', 88, 8),
  );
}

export function drawAbdomen(
  { findings }: PictureOf<'ultrasound-abdomen'>,
  random: Random,
): Drawing {
  const views = [gallbladderView(random, findings), liverView(random, findings)];
  return screen(...(findings.bowel ? [bowelView(random, findings.bowel)] : []), ...views);
}

export function drawKidneys({ findings }: PictureOf<'ultrasound-renal'>, random: Random): Drawing {
  const view = (side: Side, title: string) =>
    curvedView(
      random,
      title,
      fill(loop('-330,380 -200,70 60,70 40,200 -150,300'), LIVER),
      transformed(
        'translate(5 345) rotate(-10) scale(1.14)',
        kidney(random, affects(findings.hydronephrosis, side)),
      ),
    );
  return screen(view('right', 'Right kidney'), view('left', 'Left kidney'));
}

export function drawAorta(
  { findings, ageYears }: PictureOf<'ultrasound-aorta'>,
  random: Random,
): Drawing {
  const pixelsPerCm = 36;
  const diameter = findings.diameter ?? Math.min(0.6 + ageYears * 0.06, random(1.6, 2));
  const radius = (diameter * pixelsPerCm) / 2;
  const y = 462 - radius;
  const view = curvedView(
    random,
    `Aorta, transverse: ${diameter.toFixed(1)} cm`,
    fill('M-85,520 Q10,440 105,520 L130,660 H-110Z', 4),
    stroke('M-85,520 Q10,440 105,520', 92, 12),
    walled(oval(-42 - radius, 448, 44, 22), FLUID + 3, 66, 4),
    walled(oval(25, y, radius), diameter >= 4 ? 30 : FLUID, BRIGHT, 7),
    diameter >= 4 && fill(oval(25 - radius * 0.15, y + radius * 0.2, radius * 0.58), FLUID),
  );
  const callipers = repeat(2, (end) => `M11,${y + (end ? radius : -radius)}h28m-14,-14v28`);
  return screen({ ...view, body: view.body + stroke(callipers, '#ffe14d', 6) });
}
