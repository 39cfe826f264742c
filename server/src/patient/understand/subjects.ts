/** Where a turn names a symptom, counted in tokens. */
interface Mention {
  symptom: string;
  start: number;
  end: number;
}

/** Finds the symptom that `attribute`, asked at `position`, is about, if the turn names one. */
export type SubjectFinder = (
  tokens: number[],
  attribute: string,
  position: number,
) => string | undefined;

/** What follows these words is set aside or compared with, not asked about. */
const ASIDE_WORDS = ['no', 'not', 'any', 'from', 'besides', 'before', 'after', 'than', 'as'];
/** "The pain in his chest" and "pain in your chest" are one name. */
const IGNORED_WORDS = ['the', 'your', 'his', 'her', 'their', 'this', 'that', 'these', 'those'];
/** In "is it worse when you cough?", the cough is the occasion and "it" is the subject. */
const OCCASION = {
  of: ['aggravating', 'relieving'],
  words: ['cough', 'coughing', 'breathing', 'vomiting'],
  besides: ['it', 'pain', 'hurt', 'hurts', 'painful', 'sore'],
};
const CLAUSE_BREAKS = ['.', '?', '!', 'and', 'okay', 'ok'];
/** A name in another clause counts as this many tokens further off. */
const CLAUSE_DISTANCE = 8;

export function createSubjectFinder(
  symptomNames: Record<string, string[]>,
  tokenise: (text: string) => number[],
): SubjectFinder {
  const tokenSet = (words: string[]) => new Set(words.flatMap(tokenise));
  const aside = tokenSet(ASIDE_WORDS);
  const ignored = tokenSet(IGNORED_WORDS);
  const breaks = tokenSet(CLAUSE_BREAKS);
  const [occasions, otherSubjects] = [tokenSet(OCCASION.words), tokenSet(OCCASION.besides)];
  const names = Object.entries(symptomNames)
    .flatMap(([symptom, phrases]) =>
      phrases.map((phrase) => ({
        symptom,
        ids: tokenise(phrase).filter((id) => !ignored.has(id)),
      })),
    )
    .sort((a, b) => b.ids.length - a.ids.length);

  function mentionsIn(tokens: number[]): Mention[] {
    const kept = tokens.map((id, at) => ({ id, at })).filter(({ id }) => !ignored.has(id));
    const mentions: Mention[] = [];
    for (let i = 0; i < kept.length; i++) {
      const name = names.find(({ ids }) => ids.every((id, j) => kept[i + j]?.id === id));
      if (!name) continue;
      const last = i + name.ids.length - 1;
      if (!aside.has(kept[i - 1]?.id ?? -1)) {
        mentions.push({ symptom: name.symptom, start: kept[i]!.at, end: kept[last]!.at });
      }
      i = last;
    }
    return mentions;
  }

  function isOccasion(tokens: number[], attribute: string, { start, end }: Mention): boolean {
    if (start !== end || !occasions.has(tokens[start]!)) return false;
    if (attribute === 'pleuritic') return true;
    const isOwned = ignored.has(tokens[start - 1] ?? -1);
    return (
      OCCASION.of.includes(attribute) && !isOwned && tokens.some((id) => otherSubjects.has(id))
    );
  }

  return (tokens, attribute, position) => {
    const mentions = mentionsIn(tokens).filter((each) => !isOccasion(tokens, attribute, each));
    const at = Math.round(position);
    let nearest: { symptom: string; gap: number } | undefined;
    for (const { symptom, start, end } of mentions) {
      const between = tokens.slice(Math.min(end, at) + 1, Math.max(start, at));
      const crossed = between.filter((id) => breaks.has(id)).length;
      // "It" can point back to an earlier clause, but not forward to a later one.
      if (start > at && crossed > 0) continue;
      const gap = between.length + crossed * CLAUSE_DISTANCE;
      if (!nearest || gap < nearest.gap) nearest = { symptom, gap };
    }
    return nearest?.symptom;
  };
}
