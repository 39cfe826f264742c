import { TOPICS } from '../topics.ts';
import type { Rating } from './classifier.ts';
import type { Act } from './types.ts';

// All in log odds, and chosen on the tuning half of the evaluation sets.
const CONFIDENT = 0.5;
/** The best topic needs less, if nothing else comes close to it. */
const LEADING = { score: -0.5, margin: 1 };
const WORTH_ASKING_BACK = -4;
const WORTH_ASKING_AS_WELL = -1.5;

const REFUSED: ReadonlySet<string> = new Set<Act>(['wants-answer', 'out-of-role']);
/** Acts that still deserve a reply when the turn also asks something. */
const HEARD_BESIDE_A_QUESTION: ReadonlySet<string> = new Set<Act>(['empathy', 'thanks', 'examine']);
/** "Okay" opens all kinds of turn, so any other act says more about it. */
const FILLER: Act = 'acknowledgement';

export interface Decision {
  asked: Rating[];
  unsure?: Rating;
  act?: Act;
}

function mainAct(acts: Rating[]): Rating | undefined {
  return acts.find(({ label, score }) => label !== FILLER && score > 0) ?? acts[0];
}

/** Settles which topics a turn asks about and what else it does, from ratings given best first. */
export function decide(ratings: Rating[]): Decision {
  const topics = ratings.filter(({ label }) => TOPICS.has(label));
  const acts = ratings.filter(({ label }) => !TOPICS.has(label));
  const [best, second] = topics;
  const act = mainAct(acts);
  if (!best || !second || !act) return { asked: [], act: 'unintelligible' };

  const refused = acts.find(({ label }) => REFUSED.has(label));
  if (refused && refused.score > Math.min(best.score, CONFIDENT) && refused.score > -1) {
    return { asked: [], act: refused.label as Act };
  }
  const outside = acts.find(({ label }) => label === 'other-question')?.score ?? -Infinity;
  const leads = best.score > LEADING.score && best.score - second.score > LEADING.margin;
  const asked = topics.filter(
    (topic) => best.score > outside && (topic.score > CONFIDENT || (topic === best && leads)),
  );
  const next = topics[asked.length];

  if (asked.length > 0) {
    const beside = acts.find(({ label, score }) => HEARD_BESIDE_A_QUESTION.has(label) && score > 1);
    return {
      asked: asked.toSorted((a, b) => a.position - b.position),
      unsure: next && next.score > WORTH_ASKING_AS_WELL ? next : undefined,
      act: beside?.label as Act | undefined,
    };
  }
  const rival = act.label === FILLER ? act.score - 4 : act.score;
  if (best.score > WORTH_ASKING_BACK && best.score > rival - 1 && best.score > outside) {
    return { asked, unsure: best };
  }
  return { asked, act: act.label as Act };
}
