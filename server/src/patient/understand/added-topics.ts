import { LRUCache } from 'lru-cache';
import { stemmer } from 'stemmer';
import type { Encoder } from '../../models/encoder.ts';
import { similarity } from '../../models/vectors.ts';
import type { AddedTopic } from './types.ts';

const CACHED_TEXTS = 5000;
/** A word that the training lines use this much tells one topic from another too poorly. */
const COMMON_WORDS = 400;
const SHARED_WORD_BONUS = 0.12;

export interface AddedMatch {
  id: string;
  /** Cosine similarity to the nearest example, plus a little for a telling word in common. */
  closeness: number;
}

export interface AddedTopicMatcher {
  /** The added topic nearest to a question. */
  nearest(question: string, topics: AddedTopic[]): Promise<AddedMatch | undefined>;
  /** How near a question is to some other text, on the same scale. */
  closeness(question: string, text: string): Promise<number>;
}

/** Matches questions to a case's own topics by their examples, with no training. */
export function createAddedTopicMatcher(
  encoder: Encoder,
  normalise: (text: string) => string,
  vocabulary: readonly string[],
): AddedTopicMatcher {
  const common = new Set(vocabulary.slice(0, COMMON_WORDS).map(stemmer));
  const profiles = new LRUCache<string, { vector: Float32Array; stems: string[] }>({
    max: CACHED_TEXTS,
    ignoreFetchAbort: true,
    async fetchMethod(text) {
      const words = normalise(text).match(/[a-z\d']+/g) ?? [];
      const [vector] = await encoder.embed([`${words.join(' ')}?`]);
      const stems = words.filter((word) => word.length > 2).map(stemmer);
      return { vector: vector!, stems: stems.filter((stem) => !common.has(stem)) };
    },
  });

  async function closeness(question: string, text: string): Promise<number> {
    const [a, b] = [await profiles.forceFetch(question), await profiles.forceFetch(text)];
    const sharesWord = a.stems.some((stem) => b.stems.includes(stem));
    return similarity(a.vector, b.vector) + (sharesWord ? SHARED_WORD_BONUS : 0);
  }

  return {
    closeness,
    async nearest(question, topics) {
      let best: AddedMatch | undefined;
      for (const { id, examples } of topics) {
        for (const example of examples) {
          const match = { id, closeness: await closeness(question, example) };
          if (!best || match.closeness > best.closeness) best = match;
        }
      }
      return best;
    },
  };
}
