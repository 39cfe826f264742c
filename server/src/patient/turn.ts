import { LIMITS } from '@bedside/contract';
import type { Case } from '../cases/schema.ts';
import type { ChatModel } from '../models/chat.ts';
import { asHeard, inContext } from './context.ts';
import { disclose } from './disclose.ts';
import { faultIn } from './guard.ts';
import { settleDoubt, voiceLine } from './language-model.ts';
import { remember, type Memory } from './memory.ts';
import { speak } from './speak.ts';
import type { AddedTopic, Understander, Understanding, Utterance } from './understand/types.ts';

export interface Turn {
  reply: string;
  understanding: Understanding;
  /** The keys of the answers that the reply gives. */
  answerKeys: string[];
  /** Every key finding that the reply tells, whether or not it was known. */
  findingIds: string[];
  invitesExamination: boolean;
  memory: Memory;
}

/** With a language model, both calls throw `ChatUnavailable` when it fails or stalls. */
export interface Patient {
  understand(utterance: Utterance): Promise<Understanding>;
  answer(record: Case, memory: Memory, question: string, deadline?: number): Promise<Turn>;
}

/** When to give up on a language model: short of the app's own limit, so that the app hears why. */
export const turnDeadline = (): number => Date.now() + LIMITS.requestTimeoutMs - 5_000;

const signalAt = (deadline: number): AbortSignal =>
  AbortSignal.timeout(Math.max(0, deadline - Date.now()));

export function createPatient(understander: Understander, chat?: ChatModel): Patient {
  async function understand(
    utterance: Utterance,
    addedTopics: AddedTopic[] = [],
    deadline = turnDeadline(),
  ): Promise<Understanding> {
    const understanding = await understander.understand(utterance, addedTopics);
    return chat ? settleDoubt(chat, utterance, understanding, signalAt(deadline)) : understanding;
  }

  async function voice(
    record: Case,
    question: string,
    line: string,
    deadline: number,
  ): Promise<string> {
    if (!chat || !line) return line;
    const voiced = await voiceLine(chat, record.patient, question, line, signalAt(deadline));
    return voiced && !faultIn(voiced, line, record.diagnosis) ? voiced : line;
  }

  return {
    understand,
    async answer(record, memory, typed, deadline = turnDeadline()) {
      const { question, context } = asHeard(record, memory, typed);
      const { lastQuestion, lastAnswer } = context;
      const addedTopics = Object.entries(record.topics).map(([id, { examples }]) => ({
        id,
        examples,
      }));
      const heard = await understand({ question, lastQuestion, lastAnswer }, addedTopics, deadline);
      const understanding = inContext(record, context, question, heard);
      const { asks, act, unsure } = understanding;

      const disclosure = disclose(record, context, asks, question);
      const { facts, findingIds, isCutShort } = disclosure;
      const isGreeted = asks.some(({ topic }) => topic === 'greeting');
      const cue = { persona: record.patient, facts, isCutShort, isGreeted, act, askBack: unsure };
      const speech = speak(cue, memory);
      const told = await voice(record, question, speech.facts, deadline);
      const reply = [speech.before, told, speech.after].filter(Boolean).join(' ');

      return {
        reply,
        understanding,
        answerKeys: facts.map(({ key }) => key),
        findingIds,
        invitesExamination: act === 'examine',
        memory: remember(memory, {
          question,
          reply,
          understanding,
          disclosure,
          stockUsed: speech.stockUsed,
        }),
      };
    },
  };
}
