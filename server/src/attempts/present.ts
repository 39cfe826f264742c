import type { Attempt, Message } from '@bedside/contract';
import type { AttemptRow } from '../db/schema/attempts.ts';
import { hintOffers } from '../hints/rules.ts';
import { briefingOf } from '../library/briefing.ts';
import type { Services } from '../services.ts';
import type { Happened } from './events.ts';
import { timelineOf } from './queries.ts';
import { withToldAnswers } from './work.ts';

export function messagesOf(turn: Happened<'turn'>): Message[] {
  const { id, position, createdAt, viaVoice, findings, invitesExamination } = turn;
  const shared = { position, createdAt, viaVoice: false, findings: [], invitesExamination: false };
  return [
    { ...shared, id, role: 'learner', text: turn.question, viaVoice },
    {
      ...shared,
      id: turn.replyId,
      role: 'patient',
      text: turn.reply,
      findings,
      invitesExamination,
    },
  ];
}

/** The attempt with all that it has earned. The reply's schema drops every other field. */
export async function presentAttempt(
  { db, readCase }: Services,
  attempt: AttemptRow,
): Promise<Attempt> {
  const [record, timeline] = await Promise.all([readCase(attempt), timelineOf(db, attempt)]);
  return {
    ...attempt,
    startedAt: attempt.startedAt.toISOString(),
    committedAt: attempt.committedAt?.toISOString() ?? null,
    case: briefingOf(record, attempt.caseVersion),
    messages: timeline.turn.flatMap(messagesOf),
    exams: timeline.exam,
    orders: timeline.order,
    hints: timeline.hint,
    hintOffers:
      attempt.status === 'in_progress' ? hintOffers(record, withToldAnswers(attempt)) : [],
  };
}
