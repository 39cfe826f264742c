import type { Encoder } from '../../models/encoder.ts';
import { TOPICS } from '../topics.ts';
import { createAddedTopicMatcher } from './added-topics.ts';
import { createClassifier, type Rating } from './classifier.ts';
import { clausesOf } from './clauses.ts';
import { decide, type Decision } from './decide.ts';
import { createNormaliser } from './normalise.ts';
import { createSubjectFinder } from './subjects.ts';
import type { Act, AddedTopic, Ask, Understander } from './types.ts';
import { readTrained } from './weights.ts';

const SHORTLIST_LENGTH = 12;
const SHORTEST_CLAUSE_WORDS = 3;
const REMARKS: string[] = ['summary', 'explanation', 'empathy'] satisfies Act[];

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
  async function withAdded(
    text: string,
    ratings: Rating[],
    topics: AddedTopic[],
  ): Promise<Decision> {
    const heard = decide(ratings, text);
    if (topics.length === 0 || !heard.mayAsk) return heard;
    const remarks = ratings.filter(({ label, score }) => REMARKS.includes(label) && score > 0);
    const isContested = heard.asked.length > 0;
    const clauses = clausesOf(text, encoder.tokenise);
    const asked: Decision['asked'] = [];
    let start = 0;
    for (const { text: clause, end } of clauses) {
      const isWithin = ({ position }: { position: number }) => position >= start && position < end;
      const within = heard.asked.filter(isWithin);
      const isRemark =
        clauses.length > 1 &&
        !clause.endsWith('?') &&
        (clause.split(' ').length < SHORTEST_CLAUSE_WORDS || remarks.some(isWithin));
      const match = isRemark
        ? undefined
        : await matchAdded(
            { clause, heard: within.map(({ label }) => label), isContested },
            topics,
          );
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
      const { asked, unsure, act } = await withAdded(text, ratings, addedTopics);

      const toAsk = ({ label, position }: Pick<Rating, 'label' | 'position'>): Ask => {
        const hasSubject = TOPICS.get(label)?.kind === 'attribute' || label === 'tell-more';
        const symptom = hasSubject && findSubject(tokens, label, position);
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
