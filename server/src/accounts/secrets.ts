import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** PKCE's S256. */
export function challengeFor(verifier: string): string {
  return createHash('sha256').update(verifier).digest('base64url');
}

/** For what people type. Normalised, because keyboards spell one character in different ways. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'));
}

/** Does the same work when nothing is stored, so that its time gives nothing away. */
export async function matchesSecret(
  stored: string | null | undefined,
  typed: string,
): Promise<boolean> {
  if (stored) return verify(stored, typed.normalize('NFKC'));
  await hashSecret(typed);
  return false;
}
