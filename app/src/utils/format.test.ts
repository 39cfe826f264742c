import { clockTime, familiarName, initials, referenceRange, signed, timeLeft } from './format';

test.each([
  ['Maya Collins', 'MC', 'Maya'],
  ['Mrs Ade Okafor', 'AO', 'Mrs Ade Okafor'],
  ['Élise van der Berg', 'ÉB', 'Élise'],
  ['Sam', 'S', 'Sam'],
])('shortens %s', (name, letters, familiar) => {
  expect([initials(name), familiarName(name)]).toEqual([letters, familiar]);
});

test.each([
  ['2027-01-04T00:00:00Z', '7 days left'],
  ['2027-01-10T19:00:00Z', '5 hours left'],
  ['2027-01-10T23:59:00Z', 'Last hour'],
  ['2027-01-11T00:00:00Z', 'Week ended'],
])('counts down the week at %s', (now, words) => {
  expect(timeLeft('2027-01-11T00:00:00Z', new Date(now))).toBe(words);
});

test.each([
  [130, 180, '130–180'],
  [0, 5, '0–5'],
  [null, 14, '≤ 14'],
  [60, null, '≥ 60'],
  [-2, 2, '−2 to 2'],
  [null, null, null],
])('writes the range %s to %s', (refLow, refHigh, words) => {
  expect(referenceRange({ refLow, refHigh })).toBe(words);
});

test('writes a change with its sign', () => {
  expect([signed(3), signed(0), signed(-65, clockTime)]).toEqual(['+3', '0', '−1:05']);
});
