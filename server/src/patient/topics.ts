import { readFileSync } from 'node:fs';
import { packagePath } from '../paths.ts';

export type TopicKind = 'conversation' | 'attribute' | 'symptom' | 'background';

export interface Topic {
  id: string;
  group: string;
  kind: TopicKind;
  description: string;
}

const BACKGROUND_GROUPS = new Set(['past history', 'medicines', 'family and social']);

/** Topics filed under a body system that are facts about a life, not things one suffers from. */
const BACKGROUND_TOPICS = new Set([
  'sexual-history',
  'sti-history',
  'contraception',
  'last-period',
  'pregnancy',
  'obstetric-history',
  'fluid-intake',
  'exercise-tolerance',
  'new-products',
  'stress',
  'birth-history',
  'development',
]);

function kindOf(id: string, group: string): TopicKind {
  if (group === 'conversation') return 'conversation';
  if (group.startsWith('attribute')) return 'attribute';
  return BACKGROUND_GROUPS.has(group) || BACKGROUND_TOPICS.has(id) ? 'background' : 'symptom';
}

/** The history topics that every case shares, by id. */
export const TOPICS: ReadonlyMap<string, Topic> = new Map(
  readFileSync(packagePath('content', 'topics.tsv'), 'utf8')
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((row) => {
      const [id = '', group = '', description = ''] = row.split('\t');
      return [id, { id, group, kind: kindOf(id, group), description }];
    }),
);
