import { expect, it } from 'vitest';
import { studyIdOf } from './artists.ts';
import { describePicture } from './picture.ts';

const idOf = (kind, { ageYears = 40, heartRate = 70, seed = 'one', findings } = {}) =>
  studyIdOf(
    describePicture(kind, { sex: 'male', ageYears, seed, vitals: { heartRate } }, findings),
  );

it('gives patients one image only where their studies look alike', () => {
  const film = idOf('chest-xray');
  expect(idOf('chest-xray', { ageYears: 45, heartRate: 110, seed: 'two' })).toBe(film);
  expect(idOf('chest-xray', { ageYears: 2 })).not.toBe(film);
  expect(idOf('chest-xray', { findings: { freeAir: true } })).not.toBe(film);
  expect(idOf('ecg', { heartRate: 110 })).not.toBe(idOf('ecg'));
  expect(idOf('mri-head')).not.toBe(idOf('ct-head'));
});
