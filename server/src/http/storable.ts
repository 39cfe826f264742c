import type { FastifyRequest } from 'fastify';
import { Refusal } from '../errors.ts';

const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Refuses NUL and lone surrogates, which PostgreSQL cannot store. Runs on validated input. */
export async function refuseUnstorableText({ params, query, body }: FastifyRequest): Promise<void> {
  const pending: unknown[] = [params, query, body];
  for (const value of pending) {
    if (typeof value === 'string' && UNSTORABLE.test(value)) {
      throw new Refusal(
        400,
        'invalid_request',
        'The text holds a character that cannot be stored.',
      );
    }
    if (value && typeof value === 'object')
      for (const part of Object.values(value)) pending.push(part);
  }
}
