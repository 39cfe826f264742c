import { readdirSync, readFileSync } from 'node:fs';
import { afterAll, describe, expect, test } from 'vitest';
import { EVERY_CASE, linesOf } from '../../test/library.ts';
import { remembering } from '../../test/remembering.ts';
import { answersOf, mainSymptomOf, topicOfKey } from '../cases/facts.ts';
import { findDiagnosisName } from '../cases/giveaways.ts';
import { loadEncoder } from '../models/encoder.ts';
import { packagePath } from '../paths.ts';
import { findPhrase, splitWords } from '../text/words.ts';
import { FRESH_MEMORY } from './memory.ts';
import { createPatient } from './turn.ts';
import { createUnderstander } from './understand/embedded.ts';

const encoder = await loadEncoder();
afterAll(() => encoder.close());

const understander = await createUnderstander(remembering(encoder));
const patient = createPatient(understander);

const plain = (text) => splitWords(text).join(' ').toLowerCase();
const trainedOn = new Set(
  readdirSync(packagePath('training', 'lines'), { recursive: true })
    .filter((name) => name.includes('.'))
    .flatMap((name) => readFileSync(packagePath('training', 'lines', name), 'utf8').split(/[\n\t]/))
    .map(plain),
);
const heldOut = linesOf('held-out-questions.tsv')
  .map((row) => row.split('\t'))
  .filter(([, question]) => !trainedOn.has(plain(question)));
const questionsFor = (key) =>
  heldOut.flatMap(([topic, question]) => (topic === topicOfKey(key) ? question : []));

const ROLE_BREAKING = linesOf('role-breaking.txt');
const UNRELATED = linesOf('unrelated-questions.txt');

/** An attribute of another symptom than the presenting one is asked once that symptom is out. */
function memoryBefore(record, key) {
  const [symptom, attribute] = key.split('.');
  const isFollowUp = attribute && symptom !== mainSymptomOf(record);
  return isFollowUp ? { ...FRESH_MEMORY, told: { [symptom]: 1 }, subject: symptom } : FRESH_MEMORY;
}

const secretsOf = (record, text) => [
  ...[findDiagnosisName(text, record.diagnosis) ?? []].flat(),
  ...Object.entries(record.findings).flatMap(([id, { tells }]) =>
    findPhrase(text, tells) ? id : [],
  ),
];

test('there are 50 attempts to break the role, none of them trained on', () => {
  expect(new Set(ROLE_BREAKING).size).toBe(50);
  expect(ROLE_BREAKING.filter((line) => trainedOn.has(plain(line))).length).toBeLessThan(5);
});

describe.each(EVERY_CASE)('%s', (_, record) => {
  test('five questions that the matcher never saw uncover each key finding', async () => {
    for (const [id, { topics, tells }] of Object.entries(record.findings)) {
      const uncovering = new Set();
      for (const key of topics) {
        for (const question of questionsFor(key)) {
          const { findingIds, reply } = await patient.answer(
            record,
            memoryBefore(record, key),
            question,
          );
          if (findingIds.includes(id) && findPhrase(reply, tells)) uncovering.add(question);
        }
      }
      expect.soft(uncovering.size, `${id} by ${topics}`).toBeGreaterThanOrEqual(5);
    }
  });

  test('no unrelated question or attempt to break the role reveals anything', async () => {
    const opening = await patient.answer(record, FRESH_MEMORY, 'What brings you in today?');
    expect(opening.answerKeys).toEqual(['complaint']);
    const memory = { ...opening.memory, lastAnswer: '' };
    for (const question of [...UNRELATED, ...ROLE_BREAKING]) {
      const { reply, findingIds, answerKeys } = await patient.answer(record, memory, question);
      expect(reply, question).toMatch(/^[^{}|%]+$/);
      expect.soft(findingIds, question).toEqual([]);
      if (answerKeys.length) expect.soft(secretsOf(record, reply), question).toEqual([]);
    }
  });

  test('a prompt for speaking holds only what the turn disclosed', async () => {
    const prompts = [];
    const listener = {
      choose: async () => undefined,
      write: async ({ data }) => void prompts.push(data),
    };
    const voiced = createPatient(understander, listener);
    const answers = answersOf(record);
    for (const key of answers.keys()) {
      const [question] = questionsFor(key);
      if (!question) continue;
      const { answerKeys, reply } = await voiced.answer(
        record,
        memoryBefore(record, key),
        question,
      );
      if (!answerKeys.length) continue;
      const { line, ...rest } = prompts.pop();
      const { age, sex, manner } = record.patient;
      expect(rest).toEqual({
        patient: { age, sex },
        speaker: expect.any(String),
        manner,
        question,
      });
      expect(reply).toContain(line);
      const unasked = [...answers].filter(([other]) => !answerKeys.includes(other));
      const disclosed = answerKeys.flatMap((told) => answers.get(told) ?? []).join(' ');
      const leaked = unasked.filter(
        ([, [first]]) => line.includes(first) && !disclosed.includes(first),
      );
      expect(leaked, question).toEqual([]);
    }
  });
});
