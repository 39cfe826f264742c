import { answersOf } from './facts.ts';
import type { Passage, Path } from './problem.ts';
import type { Case } from './schema.ts';

export function pathOfAnswer(record: Case, key: string): Path {
  const [topic = '', attribute = 'answer'] = key.split('.');
  return Object.hasOwn(record.symptoms, topic) ? ['symptoms', topic, attribute] : ['answers', key];
}

export function answerPassages(record: Case): (Passage & { key: string })[] {
  return [...answersOf(record)].map(([key, wordings]) => ({
    key,
    path: pathOfAnswer(record, key),
    text: wordings.join(' '),
  }));
}

/** What a learner reads before asking anything. */
export function openPassages(record: Case): Passage[] {
  return (['id', 'title', 'setting', 'briefing'] as const).map((field) => ({
    path: [field],
    text: record[field],
  }));
}

/** Every piece of text that a hint can be made of. */
export function hintPassages({ findings, examination, tests, hints }: Case): Passage[] {
  const fieldsOf = <Entry>(
    section: string,
    entries: Record<string, Entry>,
    fields: (keyof Entry & string)[],
  ): Passage[] =>
    Object.entries(entries).flatMap(([id, entry]) =>
      fields.flatMap((field) =>
        entry[field] ? { path: [section, id, field], text: String(entry[field]) } : [],
      ),
    );
  const { thinking, ...done } = hints;
  return [
    ...fieldsOf('findings', findings, ['nudge', 'direction', 'question']),
    ...fieldsOf('examination', examination, ['nudge']),
    ...fieldsOf('tests', tests, ['nudge']),
    ...thinking.map(({ text }, at) => ({ path: ['hints', 'thinking', at, 'text'], text })),
    ...Object.entries(done).map(([field, text]) => ({ path: ['hints', field], text })),
  ];
}
