import { film, type Drawing } from '../drawing.ts';
import type { Side } from '../findings.ts';
import type { PictureOf } from '../picture.ts';
import {
  curve,
  fill,
  loop,
  moved,
  onSide,
  oval,
  soft,
  stack,
  stroke,
  transformed,
} from '../svg.ts';
import { bone, broken } from './bone.ts';

// Lateral is towards positive x, and the knee's joint line is y = 0.
const FEMUR =
  'M-62,-700 C-62,-350 -80,-260 -150,-170 C-185,-120 -180,-20 -125,-12 C-70,-6 -40,-18 -22,-38 Q0,-52 22,-38 ' +
  'C45,-16 90,-10 130,-16 C178,-26 176,-120 148,-170 C85,-260 66,-350 66,-700Z';
const TIBIA =
  'M-168,22 C-120,26 -60,24 -32,8 L-16,-14 0,2 16,-14 32,8 C70,22 130,22 170,18 C185,70 130,130 95,200 ' +
  'C55,300 46,700 46,1100 C46,1400 70,1500 88,1620 H-55 L-75,1690 C-135,1680 -120,1590 -95,1520 ' +
  'C-60,1400 -52,1200 -54,1000 C-56,600 -60,300 -105,190 C-140,120 -182,80 -168,22Z';
const FIBULA =
  'M165,85 C215,100 215,160 182,225 C160,300 156,900 142,1400 C138,1550 175,1680 125,1735 ' +
  'C85,1700 85,1600 100,1480 C112,1200 122,400 130,240 C105,170 115,100 165,85Z';
const TALUS = loop('-48,1642 20,1640 82,1642 90,1740 20,1790 -60,1750');
const GROWTH_PLATES =
  curve('-160,-140 -70,-128 0,-145 70,-128 158,-140') + curve('-158,84 0,76 155,84');

const markerOf = (side?: Side) => (side ? side[0]!.toUpperCase() : '');
const thigh = () => bone(FEMUR, 0.4, 12) + bone(oval(8, -175, 78, 88), 0.13, 5);
const growthPlates = (ageYears: number) => ageYears < 16 && stroke(GROWTH_PLATES, 22, 8, 0.8);

function arthritis(): string {
  const spurs = 'M-165,18 L-212,14 -170,58Z M-160,-42 L-205,-20 -140,-16Z M168,16 L198,12 172,46Z';
  return (
    soft(6, stroke('M-160,24 Q-105,30 -48,20 M-150,-20 Q-105,-8 -55,-20', 100, 30, 0.6)) +
    fill(spurs, 100, 0.55)
  );
}

export function drawKneeXray({ findings, ageYears }: PictureOf<'knee-xray'>): Drawing {
  const bulge = findings.swelling ? 325 : 235;
  const flesh = loop(
    `0,-800 250,-700 ${bulge},-200 ${bulge - 25},50 235,400 200,800 -200,800 -225,400 ${25 - bulge},50 ${-bulge},-200 -250,-700`,
  );
  // Losing the medial cartilage tips the thigh inwards.
  const tilt = findings.osteoarthritis ? 'translate(0 7) rotate(-4.5 130 0)' : 'translate(0 -8)';
  const knee = stack(
    soft(14, fill(flesh, 20)),
    findings.swelling && soft(18, fill(oval(0, -190, 255, 215), 42, 0.8)),
    stack(
      transformed(tilt, thigh()),
      bone(TIBIA, 0.4, 12),
      bone(FIBULA, 0.3, 7),
      growthPlates(ageYears),
      findings.osteoarthritis && arthritis(),
      findings.chondrocalcinosis && fill('M-165,-8 L-62,4 -165,12Z M168,-12 L66,2 168,8Z', 95, 0.8),
    ),
  );
  return film(
    860,
    1000,
    markerOf(findings.side),
    onSide(findings.side ?? 'right', moved(0, 500, knee)),
  );
}

export function drawLowerLegXray({ findings, ageYears }: PictureOf<'lower-leg-xray'>): Drawing {
  const distal =
    'M-300,800 L-56,850 -25,895 -5,890 22,950 48,975 110,900 128,872 140,884 160,850 400,850 V2000 H-300Z';
  const tibia = bone(TIBIA, 0.42, 17) + bone(TALUS, 0.36, 8);
  const fibula = bone(FIBULA, 0.34, 8);
  const bulge = findings.fracture ? 305 : 255;
  const flesh = loop(
    `0,-400 235,-300 240,100 ${bulge + 20},650 205,1400 195,1950 -140,1950 -135,1400 ${30 - bulge},650 -225,100 -235,-300`,
  );
  const shin = {
    none: tibia + fibula,
    tibia: broken(distal, 'translate(12 34)', tibia) + fibula,
    'tibia-and-fibula': broken(distal, 'translate(40 14) rotate(3 0 900)', tibia, fibula),
  }[findings.fracture ?? 'none'];
  const leg = stack(soft(18, fill(flesh, 21)), thigh(), shin, growthPlates(ageYears));
  return film(
    760,
    1100,
    markerOf(findings.side),
    onSide(findings.side ?? 'right', transformed('translate(-10 110) scale(.55)', leg)),
  );
}
