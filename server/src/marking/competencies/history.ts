import type { Marks } from '@bedside/contract';
import type { Work } from '../../cases/evidence.ts';
import { answersOf } from '../../cases/facts.ts';
import type { Case, Finding } from '../../cases/schema.ts';
import { shareScore, totalWeight } from '../scores.ts';
import { listLabels, paragraph } from '../sentences.ts';
import type { Marked } from './marked.ts';

const labelsByWeight = (findings: Finding[]): string =>
  listLabels(findings.toSorted((a, b) => b.weight - a.weight).map(({ label }) => label));

function explain(found: Finding[], missed: Finding[]): string {
  const count = found.length + missed.length;
  if (!missed.length) return `You uncovered all ${count} key findings: ${labelsByWeight(found)}.`;
  return paragraph(
    found.length
      ? `You uncovered ${found.length} of ${count} key findings, worth ${totalWeight(found)} of ` +
          `${totalWeight([...found, ...missed])} points: ${labelsByWeight(found)}.`
      : `None of the ${count} key findings came out this time.`,
    `Still to find: ${labelsByWeight(missed)}.`,
  );
}

export function markHistory(
  record: Case,
  work: Work,
): Marked & Pick<Marks, 'findings' | 'missedFindings'> {
  const all = Object.entries(record.findings).map(([id, finding]) => ({ id, ...finding }));
  const found = all.filter(({ id }) => work.uncoveredFindingIds.includes(id));
  const missed = all.filter((finding) => !found.includes(finding));
  return {
    score: shareScore(totalWeight(found), totalWeight(all)),
    rationale: explain(found, missed),
    findings: found.map(({ id, label }) => ({ id, label })),
    missedFindings: missed.map(({ id, label, why, question, topics }) => ({
      id,
      label,
      why,
      question,
      answer: answersOf(record).get(topics[0]!)?.[0] ?? '',
    })),
  };
}
