import { listedByWord, listedIds } from './diagnosis/names.ts';
import { searchable } from './diagnosis/suggestions.ts';
import { lexicon } from './diagnosis/vocabulary.ts';

/** Builds the indexes of diagnoses in the background, so that no call has to. */
export async function warmUp(): Promise<void> {
  // Each comes after those that it reads, which it would otherwise build in one go.
  for (const index of [lexicon, listedIds, listedByWord, searchable]) await index.warm();
}
