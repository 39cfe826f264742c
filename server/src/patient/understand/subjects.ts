/** Where a turn names a symptom, counted in tokens. */
interface Mention {
  symptom: string;
  start: number;
  end: number;
}

/** Finds the symptom that the question at `position` is about, if the turn names one. */
export type SubjectFinder = (tokens: number[], position: number) => string | undefined;

/** What follows these words is set aside or compared with, not asked about. */
const ASIDE_WORDS = ['no', 'not', 'any', 'from', 'besides', 'before', 'after', 'than', 'as'];
/** "The pain in his chest" and "pain in your chest" are one name. */
const IGNORED_WORDS = ['the', 'your', 'his', 'her', 'their', 'this', 'that', 'these', 'those'];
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

  return (tokens, position) => {
    const at = Math.round(position);
    let nearest: { symptom: string; gap: number } | undefined;
    for (const { symptom, start, end } of mentionsIn(tokens)) {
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
