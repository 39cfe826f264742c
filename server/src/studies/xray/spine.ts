import { film, type Drawing } from '../drawing.ts';
import type { PictureOf } from '../picture.ts';
import type { Random } from '../random.ts';
import { box, fill, loop, lump, repeat, soft, stack, stroke, transformed, within } from '../svg.ts';
import { bone } from './bone.ts';

/** Each level's place and tilt along the lordosis, seen from the side with the front on the left. */
const LEVELS = [
  { name: 'T11', x: 28, y: 30, tilt: 9 },
  { name: 'T12', x: 5, y: 160, tilt: 10 },
  { name: 'L1', x: -18, y: 292, tilt: 9 },
  { name: 'L2', x: -38, y: 425, tilt: 6 },
  { name: 'L3', x: -50, y: 560, tilt: 1 },
  { name: 'L4', x: -46, y: 696, tilt: -6 },
  { name: 'L5', x: -22, y: 830, tilt: -16 },
];
const BODY = 'M-72,-50 Q0,-42 68,-50 Q60,0 68,50 Q0,42 -72,50 Q-56,0 -72,-50Z';
const SQUARED = 'M-70,-50 Q0,-44 68,-50 Q60,0 68,50 Q0,44 -70,50Z';
const WEDGED = 'M-78,-4 Q-10,-6 68,-46 Q66,0 68,50 Q0,36 -78,38 Q-68,16 -78,-4Z';
const ARCH = loop(
  '66,-38 108,-40 128,-68 146,-40 160,-8 232,8 238,52 168,48 146,84 124,60 116,4 68,-2',
);
const SACRUM = loop('-52,948 10,915 72,885 150,930 225,1060 215,1200 150,1200 90,1060');

export function drawSpineXray({ findings }: PictureOf<'spine-xray'>, random: Random): Drawing {
  const levels = LEVELS.map(({ name, x, y, tilt }) => {
    const wedged = findings.wedgeFracture === name;
    const holes = repeat(name < 'L5' || name === 'T12' ? 2 : 1, () =>
      fill(
        lump(random, within(random, [0, wedged ? 18 : 0], 44, wedged ? 4 : 22), random(9, 17)),
        24,
        0.9,
      ),
    );
    return transformed(
      `translate(${x - 30} ${y}) rotate(${tilt})`,
      bone(wedged ? WEDGED : findings.syndesmophytes ? SQUARED : BODY, wedged ? 0.46 : 0.34, 6),
      bone(ARCH, 0.17, 5),
      name.startsWith('T') && stroke('M110,-30 Q-30,20 -260,190', 100, 24, 0.07),
      findings.lyticLesions && holes,
      findings.syndesmophytes && stroke('M-69,44 Q-80,68 -69,92 M66,46 Q71,66 66,84', 100, 7, 0.7),
    );
  });
  const bones = stack(...levels, transformed('translate(-30 0)', bone(SACRUM, 0.32, 7)));
  return film(820, 1100, '', soft(26, fill(box(-380, -100, 660, 1300), 22)), bones);
}
