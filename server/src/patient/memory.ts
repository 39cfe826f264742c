import type { Disclosure } from './disclose.ts';
import type { MannerLine } from './stock-lines.ts';
import type { Ask, Understanding } from './understand/types.ts';

/** What a patient carries from one turn to the next. It is stored, so fields may only be added. */
export interface Memory {
  /** How many times each answer has been given, by key, in the order first told. */
  told: Record<string, number>;
  /** How many lines of each kind have been used, so that the next one differs. */
  stockUsed: Partial<Record<MannerLine, number>>;
  /** The topic of the last answer, or the symptom that it described. */
  subject?: string;
  /** What the patient has just asked back about. */
  pending?: Ask;
  /** The last exchange that a follow-up could refer to: not an "okay" or a "yes". */
  lastQuestion: string;
  lastAnswer: string;
  lastReply?: string;
}

export const FRESH_MEMORY: Memory = { told: {}, stockUsed: {}, lastQuestion: '', lastAnswer: '' };

interface Exchange {
  question: string;
  reply: string;
  understanding: Understanding;
  disclosure: Disclosure;
  stockUsed: Memory['stockUsed'];
}

export function remember(memory: Memory, exchange: Exchange): Memory {
  const { question, reply, stockUsed } = exchange;
  const { act, unsure } = exchange.understanding;
  const { facts, subject, isCutShort } = exchange.disclosure;
  if (act === 'say-again' && !facts.length) return { ...memory, stockUsed };

  const told = { ...memory.told };
  for (const { key } of facts) told[key] = (told[key] ?? 0) + 1;
  const isSmallTalk = !facts.length && !unsure;
  const isConfirmation = act === 'yes' && memory.pending;
  return {
    told,
    stockUsed,
    subject,
    pending: isCutShort ? undefined : unsure,
    lastQuestion: isSmallTalk || isConfirmation ? memory.lastQuestion : question,
    lastAnswer: isSmallTalk ? memory.lastAnswer : reply,
    lastReply: reply,
  };
}
