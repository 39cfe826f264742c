import type { Encoder } from '../../models/encoder.ts';
import { flawOf } from './flaws.ts';
import type { PlanJudge } from './judgement.ts';
import { lexicon } from './lexicon.ts';
import type { Match } from './matches.ts';
import { createParaphraseFinder } from './paraphrase.ts';
import { quoteOf } from './reading.ts';
import { readByRules } from './rules.ts';

/** The words of each criterion's first match. */
function quotes(plan: string, matches: Match[]): Record<string, string> {
  const firsts = matches.filter(({ id }, at) => matches.findIndex((m) => m.id === id) === at);
  return Object.fromEntries(
    firsts.map(({ id, sentence, terms }) => [id, quoteOf(plan, sentence, terms)]),
  );
}

export function createEmbeddedJudge(encoder: Encoder): PlanJudge {
  // Loaded now, so that no learner's plan waits for it.
  lexicon();
  const findParaphrases = createParaphraseFinder(encoder);
  return {
    async judge(management, plan) {
      const reading = readByRules(management, plan);
      const { actions, harms } = reading;
      const paraphrases = [...(await findParaphrases(plan, reading))];
      const credited = [...actions, ...paraphrases.map(([, phrase]) => phrase)].flatMap(
        ({ terms }) => terms,
      );
      return {
        actions: {
          ...quotes(plan, actions),
          ...Object.fromEntries(paraphrases.map(([id, { text }]) => [id, text])),
        },
        harms: quotes(plan, harms),
        ...flawOf(reading, credited),
      };
    },
  };
}
