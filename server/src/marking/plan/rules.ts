import type { Management } from '../../cases/schema.ts';
import { isHeap } from './flaws.ts';
import { findHarms, withoutHarms } from './harms.ts';
import { withoutInstructions } from './instructions.ts';
import { itemsOfPlan } from './items.ts';
import { findActions, type Match } from './matches.ts';
import { readSentences, type Sentence } from './reading.ts';
import { rubricOf, type Rubric } from './rubric.ts';

/** What the lexicon and the grammar make of a plan, with no model. */
export interface RuleReading {
  rubric: Rubric;
  sentences: Sentence[];
  actions: Match[];
  harms: Match[];
  heap: boolean;
}

export function readByRules(management: Management, plan: string): RuleReading {
  const rubric = rubricOf(management);
  const sentences = readSentences(itemsOfPlan(withoutInstructions(plan), rubric.words));
  const found = findActions(rubric.actions, sentences);
  const harms = findHarms(rubric.harms, sentences, found);
  const actions = withoutHarms(found, harms);
  return { rubric, sentences, actions, harms, heap: isHeap(rubric, plan, sentences, actions) };
}
