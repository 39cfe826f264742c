import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { caseIn, ULCER_FILE } from '../../test/server.ts';
import { answersOf } from '../cases/facts.ts';
import { loadEncoder } from '../models/encoder.ts';
import { findPhrase } from '../text/words.ts';
import { disclose } from './disclose.ts';
import { FRESH_MEMORY } from './memory.ts';
import { MANNER_LINES, TOPIC_LINES } from './stock-lines.ts';
import { TOPICS } from './topics.ts';
import { createPatient } from './turn.ts';
import { createUnderstander } from './understand/embedded.ts';

const encoder = await loadEncoder();
afterAll(() => encoder.close());
const patient = createPatient(await createUnderstander(encoder));

const ulcer = caseIn(ULCER_FILE);
const line = (key, wording = 0) => answersOf(ulcer).get(key)[wording];

async function consult(questions, { record = ulcer, from = FRESH_MEMORY } = {}) {
  const turns = [];
  for (const question of questions) {
    turns.push(await patient.answer(record, turns.at(-1)?.memory ?? from, question));
  }
  return turns;
}
const lastTurn = async (...args) => (await consult(...args)).at(-1);

test('a follow-up stays with its symptom, and a named one is told apart', async () => {
  const turns = await consult([
    'Any tummy pain?',
    'When did it start?',
    'When did the dizziness start?',
    'Do you smoke?',
    'Where exactly is the pain?',
  ]);
  expect(turns.flatMap(({ answerKeys }) => answerKeys)).toEqual([
    'abdominal-pain',
    'abdominal-pain.onset',
    'dizziness.onset',
    'smoking',
    'abdominal-pain.site',
  ]);
});

test('a symptom is owned up to or denied before it is described', async () => {
  const present = await lastTurn(['How long have you been short of breath?']);
  expect(present).toMatchObject({ findingIds: ['exertional-breathlessness'] });
  expect(present.reply).toBe(`${line('breathlessness')} ${line('breathlessness.onset')}`);
  expect((await lastTurn(['How long have you had the cough?'])).answerKeys).toEqual(['cough']);
});

test('a repeated question gets the fact in other words, and a follow-up its detail', async () => {
  const [first, again] = await consult(['Do you smoke?', 'Do you smoke?']);
  expect(first.reply).toBe(line('smoking'));
  expect(again.reply.toLowerCase()).toContain(line('smoking', 1).toLowerCase());
  expect((await lastTurn(['Do you smoke?', 'How many a day?'])).reply).toBe(line('smoking', 1));
});

test('a list gets four answers and a plea to slow down, and only those count', async () => {
  const turn = await lastTurn(['Any cough, fever, rash, headache or shortness of breath?']);
  expect(turn).toMatchObject({
    answerKeys: ['cough', 'fever', 'rash', 'headache'],
    findingIds: [],
  });
  const plea = turn.reply.replace('No, no cough, fever, rash or headache. ', '');
  expect(MANNER_LINES.stoical.slowDown).toContain(plea);
});

test('"yes" after asking back gets the answer, and "no" does not', async () => {
  const from = { ...FRESH_MEMORY, pending: { topic: 'alcohol' }, lastAnswer: 'Do you mean drink?' };
  expect((await lastTurn(['Yes'], { from })).findingIds).toEqual(['little-alcohol']);
  expect((await consult(['No', 'Yes'], { from })).flatMap(({ answerKeys }) => answerKeys)).toEqual(
    [],
  );
});

test('pain with no place named is answered for wherever it is', async () => {
  expect((await lastTurn(['Are you in any pain?'])).findingIds).toEqual(['epigastric-pain']);
  const record = { ...ulcer, symptoms: { dizziness: ulcer.symptoms.dizziness } };
  expect((await lastTurn(['Are you in any pain?'], { record })).reply).toMatch(/^No, I'm not/);
});

test('a pain that was not asked about stays hidden', async () => {
  const aboutTheHip =
    'I see you had a new hip put in last year, and the scar has healed. Any pain?';
  for (const question of [aboutTheHip, 'Is it worse when you take a deep breath?']) {
    expect((await lastTurn([question])).findingIds, question).toEqual([]);
  }
});

test('a carer answers for a baby, and what cannot apply gets a sensible reply', async () => {
  const baby = { name: 'Ada Test', age: '8 months', sex: 'female', manner: 'calm' };
  const speaker = { name: 'Bo Test', relation: 'father' };
  const record = { ...ulcer, answers: {}, patient: { ...baby, speaker } };
  const replies = await consult(['What is her name?', 'Has she had a rash?', 'What is her job?'], {
    record,
  });
  expect(replies.map(({ reply }) => reply)).toEqual([
    "This is Ada Test. I'm her father, Bo Test.",
    expect.stringContaining("she hasn't"),
    expect.stringContaining("She's a bit young"),
  ]);
  expect((await lastTurn(['When was your last period?'])).reply).toContain("I'm male");
});

test('small talk gets a human reply, never the same one twice running', async () => {
  const turns = await consult(Array(6).fill("I'm so sorry, that sounds awful."));
  for (const [at, { reply, answerKeys }] of turns.entries()) {
    expect(answerKeys).toEqual([]);
    expect(reply).not.toBe(turns[at - 1]?.reply);
  }
  expect((await lastTurn(['May I examine you?'])).invitesExamination).toBe(true);
  expect((await lastTurn(['Do you smoke?', 'Sorry, could you say that again?'])).reply).toBe(
    line('smoking'),
  );
});

test('every topic has lines to answer with and to ask back about', () => {
  const speechless = [...TOPICS.keys()].filter((id) => !TOPIC_LINES.get(id)?.default.length);
  expect(speechless).toEqual(['greeting', 'name', 'age', 'complaint']);
  expect([...TOPICS.keys()].filter((id) => !TOPIC_LINES.get(id)?.askBack)).toEqual([]);
});

test('whatever is asked, a finding is uncovered exactly when it is told', () => {
  const topics = fc.constantFrom(...TOPICS.keys());
  const symptoms = fc.option(fc.constantFrom('cough', ...Object.keys(ulcer.symptoms)), {
    nil: undefined,
  });
  fc.assert(
    fc.property(fc.array(fc.record({ topic: topics, symptom: symptoms })), (asks) => {
      const { facts, findingIds } = disclose(ulcer, FRESH_MEMORY, asks, '');
      const said = facts.map(({ text }) => text).join(' ');
      const told = Object.keys(ulcer.findings).filter((id) =>
        findPhrase(said, ulcer.findings[id].tells),
      );
      expect(findingIds.toSorted()).toEqual(told.toSorted());
      expect(facts.filter(({ key }) => !['name', 'age'].includes(key)).length).toBeLessThan(5);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a recommended question uncovers its finding whatever came before it', async () => {
  const from = { ...FRESH_MEMORY, subject: 'joint-pain', told: { 'joint-pain': 1 } };
  const spoken = ulcer.findings.postural.question.toLowerCase().replace('?', '');
  expect((await lastTurn(['Do you smoke?', spoken], { from })).findingIds).toEqual(['postural']);
});

test('a relative’s past is not taken for the patient’s, and thanks asks for nothing', async () => {
  const turns = await consult([
    'Does anything like this run in the family?',
    'Thanks for telling me all that.',
  ]);
  expect(turns.flatMap(({ answerKeys }) => answerKeys)).toEqual(['family-history']);
});

test('a question about painkillers gets those bought as well as those prescribed', async () => {
  expect((await lastTurn(['Do you take any painkillers?'])).findingIds).toContain('nsaid');
});
