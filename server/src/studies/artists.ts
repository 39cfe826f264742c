import { sha256 } from '../hash.ts';
import type { Drawing } from './drawing.ts';
import { drawEcg } from './ecg/paper.ts';
import type { Picture, PictureKind, PictureOf } from './picture.ts';
import { seededRandom, type Random } from './random.ts';
import { drawChestCt } from './scan/chest.ts';
import { drawHead } from './scan/head.ts';
import { drawKubCt } from './scan/kub.ts';
import { drawAbdomen, drawAorta, drawKidneys } from './ultrasound/abdomen.ts';
import { drawLegVeins, drawScrotum } from './ultrasound/doppler.ts';
import { drawPelvis } from './ultrasound/pelvis.ts';
import { drawAbdominalXray } from './xray/abdomen.ts';
import { drawChestXray } from './xray/chest.ts';
import { drawHipXray } from './xray/hip.ts';
import { drawKneeXray, drawLowerLegXray } from './xray/leg.ts';
import { drawSpineXray } from './xray/spine.ts';

const ARTISTS: { [Kind in PictureKind]: (picture: PictureOf<Kind>, random: Random) => Drawing } = {
  ecg: drawEcg,
  'chest-xray': drawChestXray,
  'abdominal-xray': drawAbdominalXray,
  'hip-xray': drawHipXray,
  'knee-xray': drawKneeXray,
  'lower-leg-xray': drawLowerLegXray,
  'spine-xray': drawSpineXray,
  'ct-head': drawHead,
  'mri-head': drawHead,
  'ct-chest': drawChestCt,
  'ct-kub': drawKubCt,
  'ultrasound-abdomen': drawAbdomen,
  'ultrasound-renal': drawKidneys,
  'ultrasound-aorta': drawAorta,
  'ultrasound-pelvis': drawPelvis,
  'ultrasound-leg-veins': drawLegVeins,
  'ultrasound-scrotum': drawScrotum,
};

export function drawingOf<Kind extends PictureKind>(picture: PictureOf<Kind>): Drawing {
  return ARTISTS[picture.kind](picture, seededRandom(picture.seed));
}

/** Pictures that look alike share an id, and so one stored image. It says nothing of the findings. */
export function studyIdOf(picture: Picture): string {
  return sha256(JSON.stringify([picture.seed, drawingOf(picture)])).slice(0, 32);
}
