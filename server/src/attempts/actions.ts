import { randomUUID } from 'node:crypto';
import { LIMITS, type Exam, type Order, type TurnReply } from '@bedside/contract';
import { examinationFinding, runTest } from '../cases/results.ts';
import { EXAMINATIONS } from '../catalogue/examinations.ts';
import { TESTS } from '../catalogue/tests.ts';
import { notFound, Refusal } from '../errors.ts';
import { ChatUnavailable } from '../models/chat.ts';
import { turnDeadline } from '../patient/turn.ts';
import type { Services } from '../services.ts';
import { registerStudies } from '../studies/queries.ts';
import { messagesOf } from './present.ts';
import { attemptClosed } from './queries.ts';
import { recordEvent } from './record.ts';

const MAX_ORDER_ROUNDS = 50;

export interface Owned {
  userId: string;
  attemptId: string;
}

const union = (earlier: string[], added: string[]): string[] => [
  ...new Set([...earlier, ...added]),
];

export async function askPatient(
  services: Services,
  owned: Owned,
  { id, text: question, viaVoice }: { id: string; text: string; viaVoice: boolean },
): Promise<TurnReply> {
  const deadline = turnDeadline();
  const { event } = await recordEvent(services, {
    ...owned,
    kind: 'turn',
    requestId: id,
    isSameRequest: (stored) => stored.question === question,
    async decide(attempt, record) {
      if (attempt.turnCount >= LIMITS.turnsPerAttempt) {
        const message = `You have used all ${LIMITS.turnsPerAttempt} questions. You can still examine, order tests and decide.`;
        throw new Refusal(409, 'turn_limit', message);
      }
      const turn = await services.patient.answer(record, attempt.memory, question, deadline);
      const newIds = turn.findingIds.filter(
        (found) => !attempt.uncoveredFindingIds.includes(found),
      );
      const findings = newIds.map((found) => ({ id: found, label: record.findings[found]!.label }));
      const { reply, invitesExamination, memory } = turn;
      return {
        payload: { question, viaVoice, reply, replyId: randomUUID(), findings, invitesExamination },
        changes: {
          memory,
          turnCount: attempt.turnCount + 1,
          uncoveredFindingIds: [...attempt.uncoveredFindingIds, ...newIds],
        },
      };
    },
  }).catch((error: unknown) => {
    if (!(error instanceof ChatUnavailable)) throw error;
    services.log.warn(error.message);
    throw new Refusal(503, 'patient_unavailable', 'The patient did not reply. Try again.');
  });
  return {
    reply: event.reply,
    uncoveredFindingIds: event.findings.map((finding) => finding.id),
    messages: messagesOf(event),
  };
}

export async function examine(services: Services, owned: Owned, systemId: string): Promise<Exam> {
  const name = EXAMINATIONS.get(systemId)?.name;
  if (!name) throw notFound('examination');
  const { event, attempt } = await recordEvent(services, {
    ...owned,
    kind: 'exam',
    requestId: systemId,
    isSameRequest: () => true,
    decide: ({ examSystems }, record) => ({
      payload: { systemId, name, text: examinationFinding(record, systemId) },
      changes: { examSystems: [...examSystems, systemId] },
    }),
  });
  // With no id to mark it as a retry, a repeat after the end is a new write.
  if (attempt.status !== 'in_progress') throw attemptClosed(attempt);
  return event;
}

export async function orderTests(
  services: Services,
  owned: Owned,
  order: { id: string; testIds: string[] },
): Promise<Order> {
  const testIds = union([], order.testIds);
  if (!testIds.every((id) => TESTS.has(id))) throw notFound('test');
  const { event } = await recordEvent(services, {
    ...owned,
    kind: 'order',
    requestId: order.id,
    isSameRequest: ({ results }) =>
      results.length === testIds.length && results.every(({ testId }) => testIds.includes(testId)),
    async decide({ orderCount, orderedTestIds }, record) {
      if (orderCount >= MAX_ORDER_ROUNDS) {
        throw new Refusal(
          409,
          'order_limit',
          `You have used all ${MAX_ORDER_ROUNDS} rounds of tests.`,
        );
      }
      const run = testIds.map((id) => runTest(record, id));
      const studies = run.flatMap(({ study }) => study ?? []);
      await registerStudies(services.db, studies);
      studies.forEach(({ id }) => services.images.drawAhead(id));
      return {
        payload: { results: run.map(({ result }) => result) },
        changes: { orderCount: orderCount + 1, orderedTestIds: union(orderedTestIds, testIds) },
      };
    },
  });
  return event;
}
