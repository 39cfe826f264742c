import type { Encoder } from '../../models/encoder.ts';
import { TOPICS } from '../topics.ts';
import { createAddedTopicMatcher } from './added-topics.ts';
import { createClassifier, type Rating } from './classifier.ts';
import { clausesOf } from './clauses.ts';
import { decide, type Decision } from './decide.ts';
import { createNormaliser } from './normalise.ts';
import { createSubjectFinder } from './subjects.ts';
import type { AddedTopic, Ask, Understander } from './types.ts';
import { readTrained } from './weights.ts';

const SHORTLIST_LENGTH = 12;
const SHORTEST_CLAUSE_WORDS = 3;

/** Understands a learner with the tuned encoder, inside this process. */
export async function createUnderstander(encoder: Encoder): Promise<Understander> {
  const trained = await readTrained();
  const { vocabulary, symptomNames } = trained.ngrams;
  const classify = await createClassifier(encoder, trained);
  const normalise = createNormaliser(vocabulary, (word) => encoder.tokenise(word).length === 1);
  const findSubject = createSubjectFinder(symptomNames, (name) =>
    encoder.tokenise(normalise(name)),
  );
  const matchAdded = createAddedTopicMatcher(encoder, normalise, vocabulary);

  /** Lets a case's own topic take the place of whatever was heard in the same clause. */
  async function withAdded(text: string, heard: Decision, topics: AddedTopic[]): Promise<Decision> {
    if (topics.length === 0 || !heard.mayAsk) return heard;
    const clauses = clausesOf(text, encoder.tokenise);
    const asked: Decision['asked'] = [];
    let start = 0;
    for (const { text: clause, end } of clauses) {
      const within = heard.asked.filter(({ position }) => position >= start && position < end);
      const rivals = within.map(({ label }) => label);
      const isFiller =
        clauses.length > 1 &&
        !clause.endsWith('?') &&
        clause.split(' ').length < SHORTEST_CLAUSE_WORDS;
      const match = isFiller ? undefined : await matchAdded(clause, rivals, topics);
      asked.push(...within.filter(({ label }) => !match?.displaced.includes(label)));
      if (match && !asked.some(({ label }) => label === match.id)) {
        asked.push({ label: match.id, position: start });
      }
      start = end;
    }
    return asked.every(({ label }) => TOPICS.has(label)) ? heard : { asked, mayAsk: true };
  }

  return {
    async understand({ question, lastQuestion, lastAnswer }, addedTopics = []) {
      const text = normalise(question);
      const { tokens, ratings } = await classify({
        question: text,
        lastQuestion: normalise(lastQuestion),
        lastAnswer,
      });
      const { asked, unsure, act } = await withAdded(text, decide(ratings, text), addedTopics);

      const toAsk = ({ label, position }: Pick<Rating, 'label' | 'position'>): Ask => {
        const hasSubject = TOPICS.get(label)?.kind === 'attribute' || label === 'tell-more';
        const symptom = hasSubject && findSubject(tokens, position);
        return symptom ? { topic: label, symptom } : { topic: label };
      };
      const likeliest = ratings.map(({ label }) => label).filter((label) => TOPICS.has(label));
      return {
        asks: asked.map(toAsk),
        shortlist: likeliest.slice(0, SHORTLIST_LENGTH),
        ...(unsure && { unsure: toAsk(unsure) }),
        ...(act && { act }),
      };
    },
  };
}
