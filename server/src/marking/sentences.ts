/** "1 mark", "2 marks" */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Words that keep their capital inside a sentence. */
const PROPER_NOUN =
  /^(\p{L}+['’]s|Dix|Doppler|Epley|Epworth|Glasgow|Helicobacter|Holter|Kleihauer|Legionella|Lyme|Monospot|Reed)\b/u;

/** A label as it reads inside a sentence. "ECG" and "H. pylori" keep their capitals. */
export function inSentence(label: string): string {
  const plain = /^\p{Lu}(\p{Ll}+(?![\p{L}\d])| \p{Ll})/u.test(label) && !PROPER_NOUN.test(label);
  return plain ? label[0]!.toLowerCase() + label.slice(1) : label;
}

/** Labels may hold commas and "and", so several are set apart by semicolons. */
export function listLabels(labels: readonly string[]): string {
  return labels.map(inSentence).join('; ');
}

export function paragraph(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}
