import type { Drawing } from '../drawing.ts';
import type { Side } from '../findings.ts';
import type { PictureOf } from '../picture.ts';
import type { Random } from '../random.ts';
import {
  curve,
  direction,
  eachSide,
  fill,
  inside,
  loop,
  lump,
  moved,
  onSide,
  oval,
  polar,
  repeat,
  soft,
  stack,
  stroke,
  transformed,
} from '../svg.ts';
import { lowerLesions, upperLesions, type Findings, type Palette } from './head-lesions.ts';

const PALETTES: Record<'ct-head' | 'mri-head', Palette> = {
  'ct-head': {
    bone: 100,
    scalp: 34,
    cortex: 50,
    white: 41,
    fluid: 9,
    blood: 88,
    oldBlood: 24,
    oedema: 25,
  },
  // On FLAIR, bone and cerebrospinal fluid are dark and oedema is bright.
  'mri-head': {
    bone: 6,
    scalp: 62,
    cortex: 48,
    white: 35,
    fluid: 4,
    blood: 78,
    oldBlood: 84,
    oedema: 88,
  },
};

const VAULT = loop(
  '0,-325 125,-298 215,-200 258,-50 262,90 215,225 115,310 0,332 -115,310 -215,225 -262,90 -258,-50 -215,-200 -125,-298',
);

interface Brain {
  findings: Findings;
  palette: Palette;
  random: Random;
  /** How wide the sulci are, and the ventricles, compared with a young adult's. */
  sulci: number;
  ventricles: number;
  /** The side whose sulci are pressed flat, and from which the midline is pushed. */
  swollen?: Side;
}

function cortex({ palette, random, sulci, swollen, findings }: Brain, side: Side): string {
  const folds = repeat(13, (index) => {
    const degrees = -80 + index * 13.3 + random(-3, 3);
    const depth = random(0.2, 0.3);
    return curve(
      [0, 0.4, 0.7, 1].map((part) =>
        polar(
          [0, 3],
          degrees + random(-2.5, 2.5),
          265 * (1 - part * depth),
          332 * (1 - part * depth),
        ),
      ),
    );
  });
  const tone = findings.subarachnoid ? palette.cortex + 12 : palette.fluid + 8;
  return (
    soft(4, stroke(folds, palette.cortex, 30)) +
    (side === swollen ? '' : stroke(folds, tone, 2.6 * sulci, 0.85))
  );
}

function slice(brain: Brain, ...contents: string[]): string {
  const { palette, findings } = brain;
  return stack(
    stroke(VAULT, palette.scalp, 72),
    stroke(VAULT, palette.bone, 46),
    inside(
      VAULT,
      fill(VAULT, palette.white),
      soft(
        5,
        stroke(VAULT, palette.cortex, 46),
        stroke('M0,-325V-170M0,170V330h1', palette.cortex, 34),
      ),
      eachSide((side) => cortex(brain, side)),
      findings.atrophy && stroke(VAULT, palette.fluid, 20),
      ...contents,
    ),
  );
}

/** The slice through the suprasellar cistern, the midbrain and the temporal lobes. */
function lowerSlice(brain: Brain): string {
  const { palette, findings, sulci } = brain;
  const cistern = findings.subarachnoid ? palette.blood : palette.fluid;
  const width = findings.subarachnoid ? 14 : 4 + 2.2 * sulci;
  const star =
    'M0,-128 Q14,-82 72,-76 Q42,-42 58,8 Q25,-6 0,6 Q-25,-6 -58,8 Q-42,-42 -72,-76 Q-14,-82 0,-128Z';
  const midbrain = loop('0,2 30,-14 56,12 46,58 20,82 -20,82 -46,58 -56,12 -30,-14');
  const folia = repeat(
    5,
    (index) =>
      `M${-32 - index * 17},${150 + index * 30} Q0,${122 + index * 26} ${32 + index * 17},${150 + index * 30}`,
  );
  const horn = findings.hydrocephalus ? 26 : findings.atrophy ? 15 : 4;
  const fissures = curve('50,-72 120,-84 175,-108 232,-128') + curve('172,-106 196,-62 204,-20');
  return slice(
    brain,
    soft(4, fill(loop('0,90 70,130 140,270 0,335 -140,270 -70,130'), palette.cortex - 2)),
    stroke(folia, palette.fluid, 2.5, 0.4),
    lowerLesions(brain.random, findings, palette),
    eachSide(
      () =>
        stroke(fissures, cistern, width) +
        stroke(curve('112,-22 134,-6 142,26'), palette.fluid, horn),
    ),
    stroke(curve('0,-325 2,-220 0,-110'), cistern, width * 0.75),
    fill(star, cistern),
    stroke(midbrain, cistern, width * 2),
    fill(midbrain, palette.white + 3),
    fill(oval(0, 58, findings.hydrocephalus ? 8 : 4), palette.fluid),
    findings.denseArtery
      ? onSide(findings.denseArtery, stroke(curve('52,-72 100,-79 150,-96'), palette.blood, 13))
      : '',
  );
}

function lateralVentricle({ palette, ventricles, swollen }: Brain, side: Side): string {
  const horns =
    loop('5,-35 6,-95 30,-128 54,-140 50,-112 26,-75 16,-38') +
    loop('40,78 62,82 80,125 78,172 62,140 46,108');
  if (side === swollen) return transformed('scale(.6 .92)', fill(horns, palette.fluid));
  const ballooned = loop(
    '6,-40 8,-130 50,-178 98,-160 94,-90 74,-20 92,60 122,140 104,205 58,180 30,90 8,40',
  );
  if (ventricles > 3) return fill(ballooned, palette.fluid);
  return fill(horns, palette.fluid) + stroke(horns, palette.fluid, (ventricles - 1) * 12);
}

/** The slice through the lateral ventricles and the basal ganglia. */
function upperSlice(brain: Brain): string {
  const { palette, findings, swollen, sulci } = brain;
  const shift = swollen ? -30 * direction(swollen) : 0;
  const nuclei =
    loop('58,-112 72,-85 52,-48 32,-58') +
    loop('98,-82 128,-30 122,30 74,-18') +
    oval(42, 36, 30, 44);
  const sylvian = curve('258,-48 205,-40 168,-28') + curve('160,-85 168,-28 164,38');
  const fissure = findings.subarachnoid ? palette.blood : palette.fluid;
  return slice(
    brain,
    moved(
      shift,
      0,
      soft(
        4,
        eachSide(() => fill(nuclei, palette.cortex)),
      ),
    ),
    eachSide(
      (side) =>
        side !== swollen && stroke(sylvian, fissure, findings.subarachnoid ? 10 : 3.5 * sulci),
    ),
    upperLesions(brain.random, findings, palette),
    stroke(
      `M0,-325 Q0,-220 ${shift},-150 M${shift},130 Q0,220 0,332`,
      fissure,
      findings.subarachnoid ? 9 : 3 * sulci,
    ),
    moved(
      shift,
      0,
      eachSide((side) => lateralVentricle(brain, side)),
      fill(lump(brain.random, [0, 12], 2 + 3 * brain.ventricles, 40, 0.05), palette.fluid),
    ),
  );
}

export function drawHead(
  { kind, findings, ageYears }: PictureOf<'ct-head' | 'mri-head'>,
  random: Random,
): Drawing {
  const all: Findings = findings;
  const ageing = ageYears > 65 ? 1.35 : 1;
  const brain: Brain = {
    findings: all,
    palette: PALETTES[kind],
    random,
    sulci: all.atrophy ? 4.2 : all.hydrocephalus ? 0.7 : ageing,
    ventricles: all.hydrocephalus ? 4 : all.atrophy ? 2.4 : ageing,
    swollen: all.subdural?.side ?? all.extradural ?? all.mass,
  };
  const body = stack(moved(350, 420, lowerSlice(brain)), moved(1010, 420, upperSlice(brain)));
  const labels = [
    { text: 'R', x: 28, y: 28 },
    { text: 'L', x: 1316, y: 28 },
  ];
  return { width: 1360, height: 820, medium: 'film', body, labels };
}
