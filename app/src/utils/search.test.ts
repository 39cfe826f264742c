import { search } from './search';

const TESTS = [
  ['Lipase'],
  ['Full blood count', 'FBC', 'haemoglobin'],
  ['Chest X-ray'],
  ['Urea and electrolytes', 'U&E'],
  ['CT head'],
  ['Lactate'],
  ['CT'],
];

test.each([
  ['fbc', ['Full blood count']],
  ['  BLOOD full ', ['Full blood count']],
  ['hemoglobin', ['Full blood count']],
  ['xray', ['Chest X-ray']],
  ['x ray', ['Chest X-ray']],
  ['u+e', ['Urea and electrolytes']],
  ['ct', ['CT', 'CT head']],
  ['(.*', TESTS.map(([name]) => name)],
  ['zebra', []],
])('finds "%s"', (query, names) => {
  expect(search(TESTS, query, (texts) => texts).map(([name]) => name)).toEqual(names);
});

test('finds a word as it is being typed, through either spelling', () => {
  for (const typed of ['ha', 'hae', 'haem', 'he', 'hem']) {
    expect(search(['Haemoglobin'], typed, (name) => [name])).toEqual(['Haemoglobin']);
  }
});
