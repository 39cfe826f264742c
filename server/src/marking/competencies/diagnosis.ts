import type { Decision, DiagnosisVerdict, Marks } from '@bedside/contract';
import { hasEvidence, type Work } from '../../cases/evidence.ts';
import type { Case } from '../../cases/schema.ts';
import { judgeDiagnosis, readField, readPrimary } from '../diagnosis/match.ts';
import { DIAGNOSIS_SCORES } from '../scores.ts';
import { listLabels, paragraph } from '../sentences.ts';
import type { Marked } from './marked.ts';

type Reasoning = Marks['reasoning'];

function weighEvidence(record: Case, work: Work): Reasoning {
  const weigh = (evidence: Record<string, string>) =>
    Object.entries(evidence).map(([ref, text]) => ({ text, had: hasEvidence(record, work, ref) }));
  return [record.diagnosis, ...record.rivals].map((row) => ({
    diagnosis: row.title,
    for: weigh(row.for),
    against: weigh(row.against),
  }));
}

function explainVerdict(record: Case, decision: Decision, verdict: DiagnosisVerdict): string {
  const answer = `The diagnosis was: ${record.diagnosis.title}.`;
  const chosen = `“${decision.diagnosisText}”`;
  if (verdict === 'correct') return `You were right with ${chosen}. ${answer}`;
  const readings = [
    readPrimary(record, decision),
    ...decision.differentials.map((field) => readField(record, field)),
  ];
  return paragraph(
    `You chose ${chosen}. ${answer}`,
    verdict === 'differential'
      ? 'You had it among your differentials, which earns half marks.'
      : readings.includes('list')
        ? 'Several guesses in one field earn nothing, so give each a field of its own.'
        : 'It was not among your differentials.',
  );
}

function explainEvidence(evidence: Reasoning[number]['for']): string {
  const texts = (had: boolean) => evidence.filter((each) => each.had === had).map((e) => e.text);
  return paragraph(
    texts(true).length > 0 && `Pointing to it, you had: ${listLabels(texts(true))}.`,
    texts(false).length > 0 && `You had not yet found: ${listLabels(texts(false))}.`,
  );
}

export function markDiagnosis(
  record: Case,
  work: Work,
  decision: Decision,
): Marked & Pick<Marks, 'diagnosis' | 'verdict' | 'reasoning'> {
  const verdict = judgeDiagnosis(record, decision);
  const reasoning = weighEvidence(record, work);
  const { title, code } = record.diagnosis;
  return {
    score: DIAGNOSIS_SCORES[verdict],
    rationale: paragraph(
      explainVerdict(record, decision, verdict),
      explainEvidence(reasoning[0]!.for),
    ),
    diagnosis: { title, code },
    verdict,
    reasoning,
  };
}
