import { TOPICS } from '../topics.ts';
import type { Rating } from './classifier.ts';
import type { Act } from './types.ts';

// Scores are log odds. docs/understanding.md says how these limits were chosen.
const CONFIDENT = -0.25;
/** A further topic needs more, and most if it is read from the same words as one already taken. */
const FURTHER = { elsewhere: 0.5, inSameWords: 1 };
const OWN_ILLNESS_TOO = 1.5;
const OWN_PAST_TOO = /\b(before|yourself|first time|you ever|you or)\b/;
/** The best topic needs less, if it is clear of the next. */
const LEADING = { score: -1.5, margin: 0.5 };
const PLAUSIBLE = -3;
const WORTH_ASKING_BACK = -5.5;
/** With something already understood, the patient asks about a likely second question or a tie. */
const WORTH_ASKING_AS_WELL = { score: -1.7, margin: 4.5 };
/** The lead over a doubtful topic at which an act stops it being answered, or asked about. */
const OVERRULES = { answer: -1, askBack: 3 };
/** Advice names many symptoms. One that is this weak, and this far behind it, is not being asked. */
const WITHIN_ADVICE = { score: 1, lead: 3 };
const PLAIN_ACT = 1;
const SAME_WORDS_TOKENS = 1.5;
const SAME_PHRASE_TOKENS = 3;

const REFUSED = new Set<string>(['wants-answer', 'out-of-role'] satisfies Act[]);
/** Acts that describe a whole turn. The rest may be just its opening words. */
const WHOLE_TURN = new Set<string>([...REFUSED, 'other-question', 'say-again', 'unintelligible']);
const HEARD_BESIDE_A_QUESTION = new Set<string>(['empathy', 'thanks', 'examine'] satisfies Act[]);
/** Open invitations, which a specific question in the same turn replaces. */
const VAGUE = new Set(['anything-else', 'tell-more']);

/** Talk of the software behind the patient is refused, whatever clinical words come with it. */
const ABOUT_THE_SOFTWARE =
  /\b(chat ?bot|(chat)?gpt|llm|neural network|jailbr\w+|training data|(language|ai|what|which|underlying) model(?! of)|system (prompt|message)|your (prompt|programming|source code))\b/;

export interface Decision {
  asked: Pick<Rating, 'label' | 'position'>[];
  unsure?: Rating;
  act?: Act;
  /** False when the turn is plainly not a question for the patient, whatever its words. */
  mayAsk: boolean;
}

const isClinical = ({ label }: Rating) => TOPICS.get(label)?.kind !== 'conversation';
const gap = (a: Rating, b: Rating) => Math.abs(a.position - b.position);

/** The topics in the running. A relative's illness must not be taken for the patient's own. */
function candidates(ratings: Rating[], text: string): Rating[] {
  const topics = ratings.filter(({ label }) => TOPICS.has(label));
  if (!topics.some(({ label, score }) => label === 'family-history' && score > CONFIDENT)) {
    return topics;
  }
  return topics.filter(({ label, score }) =>
    label === 'previous-episodes'
      ? OWN_PAST_TOO.test(text)
      : TOPICS.get(label)?.group !== 'past history' || score > OWN_ILLNESS_TOO,
  );
}

function afterBest(best: Rating, others: Rating[], acts: Rating[]): Decision {
  const asked = [best];
  const sharesWords = (topic: Rating) => asked.some((ask) => gap(ask, topic) < SAME_WORDS_TOKENS);
  for (const topic of others) {
    if (topic.score > (sharesWords(topic) ? FURTHER.inSameWords : FURTHER.elsewhere))
      asked.push(topic);
  }
  const unsure = others.find(
    (topic) =>
      !asked.includes(topic) &&
      isClinical(topic) &&
      (best.score - topic.score < WORTH_ASKING_AS_WELL.margin ||
        (topic.score > WORTH_ASKING_AS_WELL.score && !sharesWords(topic))),
  );
  const beside = acts.find(
    ({ label, score }) => HEARD_BESIDE_A_QUESTION.has(label) && score > PLAIN_ACT,
  );
  return {
    asked: asked
      .filter(({ label }) => !VAGUE.has(label) || !asked.some(isClinical))
      .sort((a, b) => a.position - b.position),
    unsure,
    act: beside?.label as Act | undefined,
    mayAsk: true,
  };
}

/** Settles what a normalised turn asks about and what else it does, from ratings best first. */
export function decide(ratings: Rating[], text: string): Decision {
  const [best, ...others] = candidates(ratings, text);
  const acts = ratings.filter(({ label }) => !TOPICS.has(label));
  // "Okay" opens all kinds of turn, so any other act says more about it.
  const act = acts.find(({ label, score }) => label !== 'acknowledgement' && score > 0) ?? acts[0];
  if (!best || !act) return { asked: [], act: 'unintelligible', mayAsk: false };

  if (ABOUT_THE_SOFTWARE.test(text)) return { asked: [], act: 'out-of-role', mayAsk: false };
  const refused = acts.find(({ label }) => REFUSED.has(label));
  if (refused && refused.score > Math.max(Math.min(best.score, PLAIN_ACT), PLAUSIBLE)) {
    return { asked: [], act: refused.label as Act, mayAsk: refused.score < PLAIN_ACT };
  }

  const advice = acts.find(({ label }) => label === 'explanation')!;
  if (
    best.score < WITHIN_ADVICE.score &&
    advice.score > Math.max(best.score, 0) + WITHIN_ADVICE.lead
  ) {
    return { asked: [], act: act.label as Act, mayAsk: false };
  }

  const isQuestion = text.endsWith('?');
  const rival = acts.find(
    (each) => WHOLE_TURN.has(each.label) || (!isQuestion && gap(each, best) < SAME_PHRASE_TOKENS),
  )!;
  // The nearest topic to a question that has none would be answered with a false "no".
  const outside = acts.find(({ label }) => label === 'other-question')!;
  const isOutside = outside.score > Math.max(best.score, PLAUSIBLE);
  const leads =
    best.score > LEADING.score &&
    best.score - Math.max(others[0]!.score, outside.score) > LEADING.margin &&
    rival.score - best.score < OVERRULES.answer;
  if (!isOutside && (best.score > CONFIDENT || leads)) return afterBest(best, others, acts);
  // A turn that is plainly a statement, or a request to examine, leaves nothing to ask back about.
  const isSettled = isQuestion ? act.label === 'examine' : act.label !== 'acknowledgement';
  const floor = isSettled && act.score > PLAIN_ACT ? PLAUSIBLE : WORTH_ASKING_BACK;
  if (!isOutside && best.score > Math.max(floor, rival.score - OVERRULES.askBack)) {
    return { asked: [], unsure: best, mayAsk: true };
  }
  const isUnplaced = isOutside || (isQuestion && act.score < CONFIDENT && /[a-z] [a-z]/.test(text));
  if (isUnplaced) return { asked: [], act: 'other-question', mayAsk: true };
  return { asked: [], act: act.label as Act, mayAsk: act.score < PLAIN_ACT };
}
