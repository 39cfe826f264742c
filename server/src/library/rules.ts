import type { User } from '@bedside/contract';

/** The first weekly case on a new server: an easy one that shows every part of the app. */
const OPENING_CASE = 'graham-okafor';

/** How many weeks back a specialty still counts as recent. */
const SPECIALTY_MEMORY = 6;

export function isLocked(
  listed: { id: string; withdrawn: boolean },
  tier: User['tier'],
  weeklyCaseId: string | undefined,
): boolean {
  return listed.withdrawn || (tier === 'free' && listed.id !== weeklyCaseId);
}

interface Candidate {
  id: string;
  specialty: string;
}

/**
 * The case to follow `earlier`, the ids of past weeks in order. Every case has its turn before
 * any has another. Specialties take turns too, the one with most cases waiting going first.
 */
export function nextWeeklyCase(candidates: Candidate[], earlier: string[]): string | undefined {
  if (!earlier.length && candidates.some(({ id }) => id === OPENING_CASE)) return OPENING_CASE;
  const unused = candidates.filter(({ id }) => !earlier.includes(id));
  if (!unused.length) {
    return candidates.toSorted((a, b) => earlier.lastIndexOf(a.id) - earlier.lastIndexOf(b.id))[0]
      ?.id;
  }
  const recent = earlier
    .slice(-SPECIALTY_MEMORY)
    .map((past) => candidates.find(({ id }) => id === past)?.specialty);
  const recency = ({ specialty }: Candidate): number => recent.lastIndexOf(specialty);
  const waiting = ({ specialty }: Candidate): number =>
    unused.filter((other) => other.specialty === specialty).length;
  return unused.toSorted((a, b) => recency(a) - recency(b) || waiting(b) - waiting(a))[0]?.id;
}
