import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createNormaliser } from './normalise.ts';

const normalise = createNormaliser(
  ['have', 'you', 'pain', 'chest', 'diarrhoea', 'tired', 'hypertension'],
  (word) => ['tried', 'paint'].includes(word),
);

it.each([
  ['Um, have you, have you had, uh, pain?', 'have you had, pain?'],
  ['any SOB or CP', 'any shortness of breath or chest pain'],
  ['N&V??', 'nausea or vomiting?'],
  ['worse w/food', 'worse with food'],
  ['chest pian', 'chest pain'],
  ['any diarhoea', 'any diarrhoea'],
  ['  You’re\n\tＴＩＲＥＤ 😴 ', "you're tired"],
  ['um', 'um'],
])('reads %j as %j', (typed, clean) => {
  expect(normalise(typed)).toBe(clean);
});

it('leaves real words and unknown names alone', () => {
  expect(normalise('tried paint or zopiclone')).toBe('tried paint or zopiclone');
});

it('does not turn a word into its opposite', () => {
  expect(normalise('hypertenson or hypotension')).toBe('hypertension or hypotension');
});

it('is unmoved by capitals and spacing', () => {
  const word = fc.constantFrom('um', 'sob', 'pian', 'you', 'any', 'pain?', 'w/', 'ok,', 'n/v');
  fc.assert(
    fc.property(fc.array(word), fc.constantFrom('  ', '\n', '\u00a0'), (words, gap) => {
      expect(normalise(gap + words.join(gap).toUpperCase())).toBe(normalise(words.join(' ')));
    }),
    { seed: 1 },
  );
});
