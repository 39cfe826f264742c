/** Lower case, without accents or punctuation. */
function plainWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** A text as it stands, and with "ae" and "oe" spelt the American way. */
const spellings = (text: string): string[] => [text, text.replace(/[ao]e/gi, 'e')];

/** How well a text answers a search: 3 is the whole text, 2 starts its words, 1 is inside it. */
function closeness(wanted: string[], text: string): number {
  const words = plainWords(text);
  const joined = words.join('');
  if (joined === wanted.join('')) return 3;
  if (wanted.every((part) => words.some((word) => word.startsWith(part)))) return 2;
  const run = wanted.join('');
  return joined.startsWith(run) || (run.length > 3 && joined.includes(run)) ? 1 : 0;
}

/** The items that match, closest first and otherwise in their own order. */
export function search<Item>(
  items: Item[],
  query: string,
  textsOf: (item: Item) => string[],
): Item[] {
  const wanted = plainWords(query);
  if (wanted.length === 0) return items;
  return items
    .map((item) => ({
      item,
      rank: Math.max(
        ...textsOf(item)
          .flatMap(spellings)
          .map((text) => closeness(wanted, text)),
      ),
    }))
    .filter(({ rank }) => rank > 0)
    .sort((a, b) => b.rank - a.rank)
    .map(({ item }) => item);
}
