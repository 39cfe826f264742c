import { mainSymptomOf, topicOfKey } from '../cases/facts.ts';
import type { Case } from '../cases/schema.ts';
import { splitWords } from '../text/words.ts';
import type { Memory } from './memory.ts';
import { asksAboutPainAnywhere, isPainful, NO_PAIN } from './pain.ts';
import type { Ask, Understanding } from './understand/types.ts';

/** Topics that give nothing away, and so are better answered than asked back about. */
const HARMLESS = ['complaint', 'tell-more', 'anything-else'];

const MAX_PAINS = 2;

const plain = (text: string): string => splitWords(text).join(' ').toLowerCase();

/**
 * The question to hear, and the memory to hear it with. One that a hint or the debrief recommends
 * was checked from a cold start, so it is heard that way whatever came before it.
 */
export function asHeard(
  record: Case,
  memory: Memory,
  typed: string,
): { question: string; context: Memory } {
  const words = plain(typed);
  const recommended = Object.values(record.findings).find(
    ({ question }) => plain(question) === words,
  );
  if (!recommended) return { question: typed, context: memory };
  const coldStart = { subject: undefined, pending: undefined, lastQuestion: '', lastAnswer: '' };
  return { question: recommended.question, context: { ...memory, ...coldStart } };
}

/** Drops an asking back that would sound foolish. Only what has been said aloud bears on this. */
function withoutNeedlessDoubt(record: Case, memory: Memory, heard: Understanding): Understanding {
  const { asks, unsure } = heard;
  if (!unsure) return heard;
  const complaint = memory.told.complaint ? [mainSymptomOf(record)] : [];
  if (!asks.length) {
    const isHarmless = [...HARMLESS, ...complaint].includes(unsure.topic);
    return isHarmless ? { ...heard, asks: [unsure], unsure: undefined } : heard;
  }
  const named = asks.map(({ symptom }) => symptom);
  const covered = [...named, ...complaint, ...Object.keys(memory.told).map(topicOfKey)];
  return covered.includes(unsure.topic) ? { ...heard, unsure: undefined } : heard;
}

/** What was asked, once the conversation is taken into account. */
export function inContext(
  record: Case,
  memory: Memory,
  question: string,
  heard: Understanding,
): Understanding {
  const { asks, act, shortlist } = heard;
  if (act === 'yes' && memory.pending) return { asks: [memory.pending, ...asks], act, shortlist };

  const isRefused = act === 'wants-answer' || act === 'out-of-role';
  if (asks.length <= 1 && !isRefused && asksAboutPainAnywhere(question)) {
    const painful = Object.keys(record.symptoms).filter((symptom) => isPainful(record, symptom));
    const topics = painful.length ? painful.slice(0, MAX_PAINS) : [NO_PAIN];
    return { asks: topics.map((topic): Ask => ({ topic })), shortlist };
  }
  return withoutNeedlessDoubt(record, memory, heard);
}
