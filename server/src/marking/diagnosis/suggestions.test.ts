import { expect, it } from 'vitest';
import { listedDiagnoses } from './list.ts';
import { suggestDiagnoses } from './suggestions.ts';

const titles = (query) => suggestDiagnoses(query).map(({ title }) => title);

it.each([
  ['PE', 'Pulmonary embolism'],
  ['?p.e.', 'Pulmonary embolism'],
  ['pulm emb', 'Pulmonary embolism'],
  ['i26', 'Pulmonary embolism'],
  ['heart attack', 'Myocardial infarction'],
  ['uti', 'Urinary tract infection'],
  ['esophageal canc', 'Oesophageal cancer'],
  ['apendicitis', 'Acute appendicitis'],
  ['menieres', "Ménière's disease"],
  ['B12', 'Vitamin B12 deficiency'],
  ['severe left sided cellulitis', 'Cellulitis'],
])('puts the right diagnosis first for %j', (query, title) => {
  expect(titles(query)[0]).toBe(title);
});

it('finds every diagnosis by its own title', () => {
  const lost = listedDiagnoses().filter(({ title }) => titles(title)[0] !== title);
  expect(lost).toEqual([]);
  expect(listedDiagnoses().length).toBeGreaterThan(1000);
});

it('offers 8 at most, each once', () => {
  expect(new Set(titles('acute')).size).toBe(8);
});

it.each(['', '  ', '???', 'zzzzqqq'])('offers nothing for %j', (query) => {
  expect(titles(query)).toEqual([]);
});
