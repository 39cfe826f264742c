import type { Encoder } from '../src/models/encoder.ts';

function once<Input, Output>(compute: (input: Input) => Output): (input: Input) => Output {
  const known = new Map<string, Output>();
  return (input) => {
    const key = JSON.stringify(input);
    if (!known.has(key)) known.set(key, compute(input));
    return known.get(key)!;
  };
}

/** The real encoder, run once for each input instead of once for each case that it is put to. */
export function remembering(encoder: Encoder): Encoder {
  return {
    ...encoder,
    embed: once(encoder.embed),
    tune: async (adapter) => once(await encoder.tune(adapter)),
  };
}
