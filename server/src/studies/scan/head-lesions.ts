import type { PictureOf } from '../picture.ts';
import type { Random } from '../random.ts';
import {
  eachSide,
  fill,
  loop,
  lump,
  onSide,
  oval,
  repeat,
  soft,
  stack,
  transformed,
  walled,
  within,
} from '../svg.ts';

export type Findings = PictureOf<'ct-head'>['findings'] & PictureOf<'mri-head'>['findings'];

/** How bright each tissue is on one kind of scan. */
export type Palette = Record<
  'bone' | 'scalp' | 'cortex' | 'white' | 'fluid' | 'blood' | 'oldBlood' | 'oedema',
  number
>;

const CRESCENT = 'M60,-325 C170,-240 205,-110 206,0 C206,120 170,240 70,330 H330 V-325Z';
const LENS = 'M205,-215 C140,-130 150,10 266,85 L330,-100Z';

/** Where plaques lie, pointing away from the ventricles: x, y and angle. */
const PLAQUES = [
  [84, -142, -35],
  [104, 112, 15],
  [96, 186, 45],
  [140, -150, -30],
] as const;

export function lowerLesions(random: Random, findings: Findings, palette: Palette): string {
  const { temporalOedema, plaques } = findings;
  return stack(
    temporalOedema &&
      onSide(
        temporalOedema,
        soft(
          9,
          fill(loop('72,-52 150,-76 222,-85 238,-10 190,60 110,85 74,30'), palette.oedema, 0.92),
        ),
      ),
    plaques &&
      stack(
        fill(lump(random, [-165, 70], 15, 10), palette.oedema),
        fill(lump(random, [52, 190], 12, 10), palette.oedema),
      ),
  );
}

export function upperLesions(random: Random, findings: Findings, palette: Palette): string {
  const { subdural, extradural, haemorrhage, infarct, mass, temporalOedema, plaques } = findings;
  const fingers = () =>
    repeat(7, () => fill(lump(random, within(random, [130, -90], 60, 95), 42), palette.oedema));
  const plaque = ([x, y, degrees]: (typeof PLAQUES)[number]) =>
    transformed(
      `translate(${x + random(-8, 8)} ${y + random(-12, 12)}) rotate(${degrees})`,
      fill(oval(0, 0, random(12, 26), random(8, 13)), palette.oedema),
    );
  return stack(
    infarct &&
      onSide(
        infarct,
        soft(7, fill('M92,-45 L205,-215 300,-120 300,130 235,185 108,45Z', palette.oedema, 0.92)),
      ),
    temporalOedema &&
      onSide(temporalOedema, soft(8, fill(oval(165, -15, 26, 72), palette.oedema, 0.9))),
    mass && onSide(mass, soft(7, fingers()), walled(lump(random, [135, -95], 48), 30, 68, 13)),
    haemorrhage &&
      onSide(
        haemorrhage,
        soft(6, fill(oval(112, -15, 66, 86), palette.oedema)),
        fill(lump(random, [112, -15], 48, 68), palette.blood),
      ),
    subdural &&
      onSide(
        subdural.side,
        fill(CRESCENT, subdural.age === 'acute' ? palette.blood - 4 : palette.oldBlood),
      ),
    extradural && onSide(extradural, fill(LENS, palette.blood - 4)),
    plaques && eachSide((side) => stack(...PLAQUES.slice(0, side === 'left' ? 4 : 3).map(plaque))),
  );
}
