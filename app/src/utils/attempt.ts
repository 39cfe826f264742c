import type {
  Attempt,
  AttemptStatus,
  Briefing,
  Exam,
  HintReply,
  Labelled,
  Message,
  Order,
  TakenHint,
  TurnReply,
} from '@bedside/contract';

export type Moment = { key: string } & (
  | { kind: 'message'; message: Message }
  | { kind: 'exam'; exam: Exam }
  | { kind: 'order'; order: Order; round: number }
  | { kind: 'hint'; hint: TakenHint }
);

export const isAwaitingScore = (status: AttemptStatus): boolean =>
  status === 'committed' || status === 'scoring_failed';

/** A settled attempt never changes again. */
export const isSettled = (status: AttemptStatus): boolean =>
  status === 'scored' || status === 'abandoned';

export const hintPointsLeft = (attempt: Attempt): number =>
  attempt.case.hintPool - attempt.hintPointsUsed;

export const questionCount = (attempt: Attempt): number =>
  attempt.messages.filter(({ role }) => role === 'learner').length;

export const uncoveredFindings = (attempt: Attempt): Labelled[] =>
  attempt.messages.flatMap(({ findings }) => findings);

/** Who does the talking: the patient, or whoever answers for them. */
export const speakerName = ({ patient }: Briefing): string => patient.speaker?.name ?? patient.name;

const FRUITLESS_QUESTIONS = 4;

/** Several questions in a row have uncovered nothing, and a hint could help. */
export function isStuck(attempt: Attempt): boolean {
  const { messages } = attempt;
  const lastFinding = messages.map(({ findings }) => findings.length > 0).lastIndexOf(true);
  const since = messages.slice(lastFinding + 1).filter(({ role }) => role === 'learner');
  return (
    since.length >= FRUITLESS_QUESTIONS &&
    hintPointsLeft(attempt) > 0 &&
    attempt.uncoveredFindingIds.length < attempt.case.findingCount
  );
}

/** Everything that happened, in order. A reply shares its question's position, and follows it. */
export function timeline({
  messages,
  exams,
  orders,
  hints,
}: Pick<Attempt, 'messages' | 'exams' | 'orders' | 'hints'>): Moment[] {
  const placed: [number, Moment][] = [
    ...messages.map((message): [number, Moment] => [
      message.position + (message.role === 'patient' ? 0.5 : 0),
      { kind: 'message', key: message.id, message },
    ]),
    ...exams.map((exam): [number, Moment] => [
      exam.position,
      { kind: 'exam', key: `exam-${exam.systemId}`, exam },
    ]),
    ...orders.map((order, index): [number, Moment] => [
      order.position,
      { kind: 'order', key: order.id, order, round: index + 1 },
    ]),
    ...hints.map((hint): [number, Moment] => [
      hint.position,
      { kind: 'hint', key: `hint-${hint.position}`, hint },
    ]),
  ];
  return placed.sort(([a], [b]) => a - b).map(([, moment]) => moment);
}

/** A repeated request gets its first reply again, so adding a reply twice must change nothing. */
function addNew<Item>(
  items: Item[],
  added: Item[],
  identify: (item: Item) => unknown = (item) => item,
): Item[] {
  const known = new Set(items.map(identify));
  return [...items, ...added.filter((item) => !known.has(identify(item)))];
}

export function withTurn(attempt: Attempt, turn: TurnReply): Attempt {
  return {
    ...attempt,
    messages: addNew(attempt.messages, turn.messages, ({ id }) => id),
    uncoveredFindingIds: addNew(attempt.uncoveredFindingIds, turn.uncoveredFindingIds),
  };
}

export function withExam(attempt: Attempt, exam: Exam): Attempt {
  return {
    ...attempt,
    exams: addNew(attempt.exams, [exam], ({ systemId }) => systemId),
    examSystems: addNew(attempt.examSystems, [exam.systemId]),
  };
}

export function withOrder(attempt: Attempt, order: Order): Attempt {
  return {
    ...attempt,
    orders: addNew(attempt.orders, [order], ({ id }) => id),
    orderedTestIds: addNew(
      attempt.orderedTestIds,
      order.results.map(({ testId }) => testId),
    ),
  };
}

export function withHint(
  attempt: Attempt,
  { hintPointsUsed, hintOffers, ...hint }: HintReply,
): Attempt {
  return {
    ...attempt,
    hintPointsUsed,
    hintOffers,
    hints: addNew(attempt.hints, [hint], ({ position }) => position),
  };
}
