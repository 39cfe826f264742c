import { readdirSync, statSync } from 'node:fs';
import { expect, it } from 'vitest';
import { packagePath } from '../../paths.ts';
import { TOPICS } from '../topics.ts';
import { readTrained } from './weights.ts';

const { adapter, ngrams } = await readTrained();
const ACTS = `acknowledgement empathy thanks summary explanation yes no examine goodbye say-again
  wants-answer out-of-role other-question unintelligible`.split(/\s+/);

it('was trained on exactly the listed topics: if not, retrain (docs/understanding.md)', () => {
  expect(adapter.labels.toSorted()).toEqual([...TOPICS.keys(), ...ACTS].sort());
  expect(ngrams.labels).toEqual(adapter.labels);
  expect(adapter.floats.get('head.bias')).toHaveLength(adapter.labels.length);
  expect(ngrams.floats.get('bias')).toHaveLength(adapter.labels.length);
});

it('has names for symptoms only', () => {
  const kinds = Object.keys(ngrams.symptomNames).map((topic) => TOPICS.get(topic)?.kind);
  expect(new Set(kinds)).toEqual(new Set(['symptom']));
});

it('takes under 5 MB of the repository', () => {
  const folder = packagePath('server', 'weights');
  const sizes = readdirSync(folder).map((file) => statSync(`${folder}/${file}`).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(5_000_000);
});
