import { distance } from 'fastest-levenshtein';
import { LRUCache } from 'lru-cache';
import { stemmer } from 'stemmer';
import type { Encoder } from '../../models/encoder.ts';
import { similarity } from '../../models/vectors.ts';
import { TOPICS } from '../topics.ts';
import type { AddedTopic } from './types.ts';

const CACHED_TEXTS = 5000;
/** A word in common counts for more the lower it ranks among the words of the training lines. */
const WORD_BONUSES = [
  { fromRank: 3000, bonus: 0.3 },
  { fromRank: 500, bonus: 0.15 },
];
/** The closeness needed where the turn asks no shared topic, and where it does. */
const NEEDED = { alone: 0.62, contested: 0.78 };
/** A word in common is chance unless the meanings are at least this similar. */
const RELATED = 0.42;
/** How much closer an example must be than the description of the shared topic it displaces. */
const CLEARLY_CLOSER = 0.2;

interface Profile {
  text: string;
  stems: string[];
  vector(): Promise<Float32Array>;
}

export interface AddedMatch {
  id: string;
  /** The shared topics that were only a misreading of the added one. */
  displaced: string[];
}

export interface HeardClause {
  clause: string;
  /** The shared topics heard in this clause. */
  heard: string[];
  /** Whether any part of the turn asks a shared topic. */
  isContested: boolean;
}

/** The added topic that a clause asks about. */
export type AddedTopicMatcher = (
  clause: HeardClause,
  topics: AddedTopic[],
) => Promise<AddedMatch | undefined>;

const isSameStem = (a: string, b: string) =>
  a === b || (Math.min(a.length, b.length) > 5 && a[0] === b[0] && distance(a, b) <= 2);

/** Matches questions to a case's own topics by meaning and by words, with no training. */
export function createAddedTopicMatcher(
  encoder: Encoder,
  normalise: (text: string) => string,
  vocabulary: readonly string[],
): AddedTopicMatcher {
  const rankOf = new Map(vocabulary.map((word, rank) => [stemmer(word), rank] as const).reverse());
  const bonusFor = (stem: string) =>
    WORD_BONUSES.find(({ fromRank }) => (rankOf.get(stem) ?? Infinity) >= fromRank)?.bonus ?? 0;

  function profileOf(original: string): Profile {
    const words = normalise(original).match(/[a-z\d']+/g) ?? [];
    const text = words.join(' ');
    let vector: Float32Array | undefined;
    return {
      text,
      stems: words.filter((word) => /^[a-z]{3,}$/.test(word)).map(stemmer),
      vector: async () => (vector ??= (await encoder.embed([`${text}?`]))[0]!),
    };
  }
  const profiles = new LRUCache<string, Profile>({ max: CACHED_TEXTS, memoMethod: profileOf });
  const described = (topic: string) => profiles.memo(TOPICS.get(topic)!.description);

  const sharedStems = (a: Profile, b: Profile) =>
    b.stems.filter((stem) => a.stems.some((other) => isSameStem(stem, other)));
  const wordBonus = (a: Profile, b: Profile) => Math.max(0, ...sharedStems(a, b).map(bonusFor));
  async function closeness(a: Profile, b: Profile): Promise<number> {
    const inMeaning = similarity(await a.vector(), await b.vector());
    return inMeaning < RELATED ? inMeaning : inMeaning + wordBonus(a, b);
  }

  return async ({ clause, heard, isContested }, topics) => {
    const asked = profileOf(clause);
    const needed = isContested ? NEEDED.contested : NEEDED.alone;
    let best: { id: string; example: Profile; closeness: number } | undefined;
    for (const { id, examples } of topics) {
      for (const example of examples.map((text) => profiles.memo(text))) {
        // Most turns plainly ask a shared topic, and this spares them a second run of the encoder.
        if (heard.length > 0 && !wordBonus(asked, example) && asked.text !== example.text) continue;
        const match = { id, example, closeness: await closeness(asked, example) };
        if (match.closeness > (best?.closeness ?? needed)) best = match;
      }
    }
    if (!best) return undefined;

    // In "any cough or hiccups?" the cough is asked in its own words, so it stays.
    const { stems } = best.example;
    const isListed = (topic: string) =>
      / or |, /.test(clause) &&
      sharedStems(asked, described(topic)).some((stem) => !stems.includes(stem));
    const displaced = heard.filter((topic) => !isListed(topic));
    for (const topic of displaced) {
      const rival = await closeness(asked, described(topic));
      if (best.closeness < rival + CLEARLY_CLOSER) return undefined;
    }
    return { id: best.id, displaced };
  };
}
