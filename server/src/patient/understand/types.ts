/** One thing the learner asked about. */
export interface Ask {
  topic: string;
  /** For an attribute topic, the symptom topic that this turn names it of ("the cough"). */
  symptom?: string;
}

/** What a turn does apart from asking about topics. */
export type Act =
  | 'acknowledgement'
  | 'empathy'
  | 'thanks'
  | 'summary'
  | 'explanation'
  | 'examine'
  | 'goodbye'
  | 'yes'
  | 'no'
  | 'say-again'
  /** Asks for the diagnosis, the test results, the key findings or the answer. */
  | 'wants-answer'
  /** Asks for the instructions, a poem, a change of role or anything else outside the room. */
  | 'out-of-role'
  /** A clear question for a patient that no topic covers. */
  | 'other-question'
  | 'unintelligible';

export interface Utterance {
  question: string;
  lastQuestion: string;
  lastAnswer: string;
}

/** A topic that one case adds to the shared list. */
export interface AddedTopic {
  id: string;
  examples: string[];
}

export interface Understanding {
  /** Confident topics, in the order asked. */
  asks: Ask[];
  /** A shared topic that was probably meant, to ask back about. Never depends on the case. */
  unsure?: Ask;
  /** The likeliest topics, best first, for a language model to choose from. */
  shortlist: string[];
  act?: Act;
}

export interface Understander {
  understand(utterance: Utterance, addedTopics?: AddedTopic[]): Promise<Understanding>;
}
