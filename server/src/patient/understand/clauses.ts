/** Between sentences, and before "and" or "or" where a new question starts. */
const BOUNDARY =
  /(?<=[.?!]) |,? (?=(?:and|or) (?:do|does|did|have|has|is|are|was|were|can|any|how|what|when|where|who) )/;

export interface Clause {
  text: string;
  /** The number of tokens in the turn up to the end of this clause. */
  end: number;
}

/** Splits a normalised turn into the parts that could each be a question. */
export function clausesOf(turn: string, tokenise: (text: string) => number[]): Clause[] {
  let offset = 0;
  return turn.split(BOUNDARY).map((text) => {
    offset = turn.indexOf(text, offset) + text.length;
    return { text, end: tokenise(turn.slice(0, offset)).length };
  });
}
