import type { Understander, Understanding } from '../src/patient/understand/types.ts';

/** The real matcher, asked once for each utterance instead of once for each case. */
export function remembering(matcher: Understander): Understander {
  const understood = new Map<string, Promise<Understanding>>();
  return {
    understand(...args) {
      const key = JSON.stringify(args);
      const understanding = understood.get(key) ?? matcher.understand(...args);
      understood.set(key, understanding);
      return understanding;
    },
  };
}
