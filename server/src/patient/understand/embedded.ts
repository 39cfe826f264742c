import type { Encoder } from '../../models/encoder.ts';
import { similarity } from '../../models/vectors.ts';
import { TOPICS } from '../topics.ts';
import type { Understander } from './types.ts';

/** Understands a turn as the topic whose description is nearest in meaning. */
export async function createUnderstander(encoder: Encoder): Promise<Understander> {
  const topics = [...TOPICS.values()];
  const vectors = await encoder.embed(topics.map((topic) => topic.description));
  return {
    async understand({ question }) {
      const [vector] = await encoder.embed([question]);
      const ranked = topics
        .map(({ id }, index) => ({ id, score: similarity(vector!, vectors[index]!) }))
        .sort((a, b) => b.score - a.score);
      const shortlist = ranked.slice(0, 12).map(({ id }) => id);
      const best = ranked[0]!;
      return best.score > 0.3
        ? { asks: [{ topic: best.id }], shortlist }
        : { asks: [], shortlist, act: 'other-question' };
    },
  };
}
