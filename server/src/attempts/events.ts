import type { HintTierId, Labelled, TestResult } from '@bedside/contract';

/** What is kept of each thing a learner does. It is stored, so fields may only be added. */
export interface EventPayloads {
  turn: {
    question: string;
    viaVoice: boolean;
    reply: string;
    replyId: string;
    findings: Labelled[];
    invitesExamination: boolean;
  };
  exam: { systemId: string; name: string; text: string };
  order: { results: TestResult[] };
  hint: { hintId: HintTierId; name: string; cost: number; text: string; target?: string };
}

export type EventKind = keyof EventPayloads;

export type Happened<Kind extends EventKind> = EventPayloads[Kind] & {
  /** The id of the request that caused it. */
  id: string;
  position: number;
  createdAt: string;
};

export type Timeline = { [Kind in EventKind]: Happened<Kind>[] };
