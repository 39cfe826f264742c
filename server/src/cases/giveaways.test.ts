import { expect, test } from 'vitest';
import { findGiveaway } from './giveaways.ts';

const named = (title, ...synonyms) => ({ title, code: 'I26.99', synonyms, giveaways: ['clot'] });
const embolism = named('Pulmonary embolism', 'PE');

test.each([
  ['Think of PULMONARY-EMBOLISM.', embolism],
  ['Could it be a p.e.?', embolism],
  ['PEs do this.', embolism],
  ['Look for emboli.', embolism],
  ['Clots travel.', embolism],
  ['See i26.99', embolism],
  ['Is it Ｐ​Ｅ?', embolism],
  ['Press over the appendix.', named('Acute appendicitis')],
  ['Menieres disease', named('Ménière’s disease')],
  ['iron-deficiency anemia', named('Iron deficiency anaemia')],
  ['celiac diseases', named('Coeliac disease')],
  ['a brain tumor', named('Brain tumour')],
  ['preeclampsia', named('Pre-eclampsia')],
  ['Is this ALL?', named('Acute lymphoblastic leukaemia', 'ALL')],
])('sees through "%s"', (hint, diagnosis) => {
  expect(findGiveaway(hint, diagnosis)).toBeDefined();
});

test.each([
  ['Check her peak flow, and the type of pain.', embolism],
  ['Look at her clothes.', embolism],
  ['Ask about all of it.', named('Acute lymphoblastic leukaemia', 'ALL')],
  ['Is it acute? Ask about appetite.', named('Acute appendicitis')],
])('lets "%s" pass', (hint, diagnosis) => {
  expect(findGiveaway(hint, diagnosis)).toBeUndefined();
});
