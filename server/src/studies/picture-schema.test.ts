import { expect, it } from 'vitest';
import { pictureSchemaFor } from './picture-schema.ts';

const problems = (testId, picture) =>
  pictureSchemaFor(testId).safeParse(picture).error?.issues ?? [];

it('accepts findings, normal and none', () => {
  for (const picture of [{ stElevation: ['II', 'aVF'] }, {}, 'normal', 'none']) {
    expect(problems('ecg', picture)).toEqual([]);
  }
});

it('points at the finding that is wrong', () => {
  expect(problems('chest-xray', { effusion: { side: 'port', size: 'large' } })).toMatchObject([
    { path: ['effusion', 'side'] },
  ]);
  expect(problems('chest-xray', { embolus: 'left' })[0].message).toContain('embolus');
  expect(problems('chest-xray', 'abnormal')).toHaveLength(1);
});

it('has no schema for a test that is never drawn', () => {
  expect(pictureSchemaFor('fbc')).toBeUndefined();
});
