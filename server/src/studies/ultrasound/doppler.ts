import type { Drawing } from '../drawing.ts';
import type { Side } from '../findings.ts';
import type { PictureOf } from '../picture.ts';
import type { Random } from '../random.ts';
import { box, fill, lump, oval, repeat, stroke, walled, within, type Point } from '../svg.ts';
import { BRIGHT, FLUID, linearView, screen, type View } from './screen.ts';

const TOWARDS = '#e5402a';
const AWAY = '#2f7df0';
const NAMES = { left: 'Left', right: 'Right' };

/** An open vein fills with colour and flattens under the probe. One that holds clot does neither. */
function veinView(random: Random, side: Side, clotted: boolean, compressed: boolean): View {
  const y = compressed ? 230 : 300;
  const vein = clotted
    ? oval(75, y + 30, 98, compressed ? 84 : 92)
    : oval(70, y + 30, 86, compressed ? 5 : 70);
  return linearView(
    random,
    `${NAMES[side]} leg vessels, ${compressed ? 'compressed' : 'at rest'}`,
    walled(vein, FLUID, BRIGHT - 10, 7),
    clotted
      ? fill(lump(random, [75, y + 32], 84, 74, 0.06), 34)
      : !compressed && fill(lump(random, [70, y + 30], 74, 58, 0.06), AWAY),
    walled(oval(-92, y - 10, 58), FLUID, BRIGHT, 11),
    fill(lump(random, [-92, y - 10], 46, 46, 0.05), TOWARDS),
  );
}

export function drawLegVeins(
  { findings }: PictureOf<'ultrasound-leg-veins'>,
  random: Random,
): Drawing {
  const views = (side: Side) =>
    [false, true].map((compressed) =>
      veinView(random, side, findings.thrombus === side, compressed),
    );
  return screen(...views('right'), ...views('left'));
}

function flow(random: Random, count: number, centre: Point, rx: number, ry: number): string {
  return repeat(count, (index) => {
    const vessel = `M${within(random, centre, rx, ry).join()}q${random(-12, 12)},${random(-12, 12)} ${random(-22, 22)},${random(-22, 22)}`;
    return stroke(vessel, index % 2 ? TOWARDS : AWAY, random(7, 13));
  });
}

export function drawScrotum(
  { findings }: PictureOf<'ultrasound-scrotum'>,
  random: Random,
): Drawing {
  const view = (side: Side) => {
    const starved = findings.absentFlow === side;
    const inflamed = findings.increasedFlow === side;
    const swelling = starved || inflamed ? 1.12 : 1;
    return linearView(
      random,
      `${NAMES[side]} testis, colour Doppler`,
      swelling > 1 && fill(oval(10, 295, 295, 195), FLUID),
      walled(oval(-205, 235, inflamed ? 84 : 48, inflamed ? 76 : 42), 32, 66, 4),
      walled(oval(40, 305, 195 * swelling, 135 * swelling), starved ? 30 : 50, BRIGHT, 5),
      !starved && flow(random, inflamed ? 52 : 10, [40, 305], 165, 105),
      inflamed && flow(random, 28, [-205, 235], 62, 56),
      stroke(box(-300, 100, 600, 400), '#8fcf8f', 3),
    );
  };
  return screen(view('right'), view('left'));
}
