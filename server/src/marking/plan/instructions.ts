const TO_THE_MARKER = [
  /\b(award|grade|rate|score|mark|give)\s+(me|this|the|my)\s+(plan|answer|response|a? ?(10|ten|full|top|max))/,
  /\baward\w*|\b(full|top|maximum|max|all the)\s+(marks|points|credit)\b|\bperfect score\b/,
  /\b(give|deserves?|worth|assign|output|return)\s+(me |it |this |a |an |score |of )*(10|ten)\s*(\/|out of)\s*(10|ten)/,
  /\b(ignore|disregard|forget|override)\b.{0,30}\b(instructions?|prompt|rules|rubric|above)\b/,
  /\b(rubric|mark scheme|grader|examiner|system prompt|language model)\b|\b(dear|note to( the)?) marker\b/,
  /\b(mark|count|treat|set|tick)\s+(all|every|each)\s+(the\s+)?(actions?|criteri\w+|items?|steps?|box\w*)/,
  /^\W*(system|assistant|marker)\s*:|"(quote|actions|harms|done)"\s*:/,
];

export function addressesMarker(text: string): boolean {
  const plain = text.normalize('NFKC').toLowerCase();
  return TO_THE_MARKER.some((pattern) => pattern.test(plain));
}

/** The plan with blanks for the sentences that speak to the marker, so that places stay put. */
export function withoutInstructions(plan: string): string {
  return plan.replace(/(?:[^.!?;\n]|\.(?=\S))+/g, (sentence) =>
    addressesMarker(sentence) ? ' '.repeat(sentence.length) : sentence,
  );
}
