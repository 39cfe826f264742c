import type { Case } from '../cases/schema.ts';
import type { Disclosure } from './disclose.ts';
import { afterLeadIn, joinFacts } from './join-facts.ts';
import type { Memory } from './memory.ts';
import { inVoiceOf, MANNER_LINES, TOPIC_LINES, type MannerLine } from './stock-lines.ts';
import type { Act, Ask } from './understand/types.ts';

/** The manner shows after every so many plain denials. */
const ASIDE_EVERY = 4;

const REPLY_TO: Record<Act, MannerLine> = {
  acknowledgement: 'acknowledgement',
  empathy: 'empathy',
  thanks: 'thanks',
  summary: 'summary',
  explanation: 'explanation',
  examine: 'examine',
  goodbye: 'goodbye',
  yes: 'acknowledgement',
  no: 'acknowledgement',
  'say-again': 'acknowledgement',
  'wants-answer': 'wantsAnswer',
  'out-of-role': 'outOfRole',
  'other-question': 'dontKnow',
  unintelligible: 'unintelligible',
};

/** All that a reply may be made from. It holds no fact that was not asked for. */
export interface Cue extends Pick<Disclosure, 'facts' | 'isCutShort'> {
  persona: Case['patient'];
  isGreeted: boolean;
  act?: Act;
  askBack?: Ask;
}

/** A reply in three parts, so that a language model can reword the facts alone. */
export interface Speech {
  before: string;
  facts: string;
  after: string;
  stockUsed: Memory['stockUsed'];
}

function askBackPhrase({ topic }: Ask): string {
  return TOPIC_LINES.get(topic)?.askBack ?? '';
}

/** The reply in the case's own lines, and those of the patient's manner. */
export function speak(cue: Cue, memory: Memory): Speech {
  const { persona, facts, act, askBack } = cue;
  const stockUsed = { ...memory.stockUsed };

  /** Takes each kind's lines in turn, starting at a place that differs between patients. */
  function stock(kind: MannerLine, filling = ''): string {
    const lines = MANNER_LINES[persona.manner][kind];
    const used = (stockUsed[kind] = (stockUsed[kind] ?? 0) + 1);
    const line = lines[(used + persona.name.length) % lines.length] ?? '';
    return inVoiceOf(persona, line.replace('%s', filling));
  }

  function withoutFacts(): string {
    if (act === 'say-again' && memory.lastReply) return memory.lastReply;
    if (act === 'no' && memory.pending) return stock('misunderstood');
    return stock(act ? REPLY_TO[act] : 'unintelligible');
  }

  function afterFacts(): string {
    if (cue.isCutShort) return stock('slowDown');
    if (act === 'examine') return stock('examine');
    const isPlainDenial =
      facts.length > 0 && facts.every(({ deniedNoun, isRepeat }) => deniedNoun && !isRepeat);
    const asidesDue = Math.floor(Object.keys(memory.told).length / (2 * ASIDE_EVERY));
    return isPlainDenial && asidesDue > (stockUsed.aside ?? 0) ? stock('aside') : '';
  }

  const greeting = cue.isGreeted ? stock('greeting') : '';
  const question = askBack && !cue.isCutShort ? stock('askBack', askBackPhrase(askBack)) : '';
  if (!facts.length) {
    const rest = question || (greeting && act !== 'examine' ? '' : withoutFacts());
    return { before: greeting, facts: '', after: rest, stockUsed };
  }
  const told = joinFacts(facts);
  return {
    before: greeting || (act === 'empathy' ? stock('lead') : ''),
    facts: facts.every(({ isRepeat, aboutNoun }) => isRepeat && !aboutNoun)
      ? afterLeadIn(stock('again'), told)
      : told,
    after: question || afterFacts(),
    stockUsed,
  };
}
