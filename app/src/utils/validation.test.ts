import {
  decisionSchema,
  fieldErrors,
  questionSchema,
  signInSchema,
  signUpSchema,
} from './validation';

const decision = (extra) => ({
  diagnosisText: 'Asthma',
  differentials: [],
  plan: 'x'.repeat(20),
  ...extra,
});

test.each([
  ['', 'Write a plan of at least 20 characters.'],
  [`  ${'x'.repeat(19)}  `, 'Write a plan of at least 20 characters.'],
  ['x'.repeat(20), undefined],
  ['x'.repeat(2000), undefined],
  ['x'.repeat(2001), 'Keep this to 2000 characters.'],
])('checks the length of a plan (%#)', (plan, message) => {
  expect(fieldErrors(decisionSchema, decision({ plan })).plan).toBe(message);
});

test('reports every field at fault', () => {
  const errors = fieldErrors(
    decisionSchema,
    decision({ diagnosisText: ' ', plan: '', differentials: ['a', 'b', 'c', 'd'] }),
  );
  expect(Object.keys(errors).sort()).toEqual(['diagnosisText', 'differentials', 'plan']);
});

test.each([
  [' \n', false],
  ['x'.repeat(500), true],
  ['🙂'.repeat(500), true],
  ['x'.repeat(501), false],
])('counts a question as the server does (%#)', (text, valid) => {
  expect(questionSchema.isValidSync(text)).toBe(valid);
});

test('takes an address as people type it', () => {
  expect(
    fieldErrors(signUpSchema, { email: ' Zoë+exam@Example.org ', password: 'eight ch' }),
  ).toEqual({});
  expect(fieldErrors(signUpSchema, { email: 'zoe@', password: 'short' })).toEqual({
    email: 'Enter a valid email address.',
    password: 'Use a password of at least 8 characters.',
  });
});

test('signing in asks only that there is a password', () => {
  expect(fieldErrors(signInSchema, { email: 'a@b.org', password: 'x' })).toEqual({});
  expect(fieldErrors(signInSchema, { email: 'a@b.org', password: '' })).toEqual({
    password: 'Enter your password.',
  });
});
