import type { Encoder } from '../../models/encoder.ts';
import { TOPICS } from '../topics.ts';
import { createAddedTopicMatcher } from './added-topics.ts';
import { loadClassifier, type Rating } from './classifier.ts';
import { decide } from './decide.ts';
import { createSubjectFinder } from './subjects.ts';
import type { Ask, Understander, Understanding } from './types.ts';

const SHORTLIST_LENGTH = 12;

/** Understands a learner with the tuned encoder, inside this process. */
export async function createUnderstander(encoder: Encoder): Promise<Understander> {
  const classifier = await loadClassifier(encoder);
  const tokenise = (text: string) => encoder.tokenise(classifier.normalise(text));
  const findSubject = createSubjectFinder(classifier.symptomNames, tokenise);
  const added = createAddedTopicMatcher(encoder, classifier.normalise, classifier.vocabulary);

  return {
    async understand(utterance, addedTopics = []) {
      const { text, tokens, ratings } = await classifier.read(utterance);
      const { asked, unsure, act } = decide(ratings);
      const toAsk = ({ label, position }: Rating): Ask => {
        const symptom = TOPICS.get(label)?.kind === 'attribute' && findSubject(tokens, position);
        return symptom ? { topic: label, symptom } : { topic: label };
      };
      const shared: Understanding = {
        asks: asked.map(toAsk),
        shortlist: ratings
          .map(({ label }) => label)
          .filter((label) => TOPICS.has(label))
          .slice(0, SHORTLIST_LENGTH),
        ...(unsure && { unsure: toAsk(unsure) }),
        ...(act && { act }),
      };
      const match = await added.nearest(text, addedTopics);
      return match && match.closeness > 0.8
        ? { asks: [{ topic: match.id }], shortlist: [match.id, ...shared.shortlist] }
        : shared;
    },
  };
}
