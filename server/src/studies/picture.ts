import type { z } from 'zod';
import type { Subject } from '../catalogue/subject.ts';
import { FINDINGS } from './findings.ts';
import { stableFraction } from './random.ts';

export type PictureKind = keyof typeof FINDINGS;

export const PICTURE_KINDS = Object.keys(FINDINGS) as PictureKind[];

export interface PictureOf<Kind extends PictureKind> {
  kind: Kind;
  /** Varies the texture. */
  seed: number;
  ageYears: number;
  heartRate: number;
  findings: z.infer<(typeof FINDINGS)[Kind]>;
}

/** All that is needed to draw a study, as plain JSON. */
export type Picture = { [Kind in PictureKind]: PictureOf<Kind> }[PictureKind];

/** Whether the normal drawing would be true of this patient. */
function hasNormalPicture(kind: PictureKind, { sex, pregnant, ageYears }: Subject): boolean {
  if (kind === 'ultrasound-scrotum') return sex === 'male';
  if (kind === 'ultrasound-pelvis') return sex === 'female' && !pregnant && ageYears >= 12;
  // The drawn bones are ossified, and the drawn abdomen holds no fetus.
  if (kind.endsWith('-xray') && kind !== 'chest-xray') return ageYears >= 4 && !pregnant;
  return true;
}

/** Completes a case's findings, or describes a normal study when there are none. */
export function describePicture(
  kind: PictureKind,
  subject: Subject,
  findings?: unknown,
): Picture | null {
  if (findings === undefined && !hasNormalPicture(kind, subject)) return null;
  const shown = FINDINGS[kind].parse(findings ?? {});
  // Normal studies share a texture, which leaves few enough images to draw them all ahead.
  const texture = Object.keys(shown).length ? subject.seed : 'normal';
  return {
    kind,
    seed: Math.floor(stableFraction(texture, kind) * 1_000_000),
    ageYears: subject.ageYears,
    heartRate: subject.vitals.heartRate,
    findings: shown,
  } as Picture;
}
