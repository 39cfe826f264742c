import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { UserRow } from '../db/schema/accounts.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Needs no session. Every other route under /api does. */
    open?: boolean;
    /** Counts against the language-model limit, on a server that has such a model. */
    callsModel?: boolean;
    /** Skips the session and the limits: a refused health check would take the server out of use. */
    unlimited?: boolean;
  }
  interface FastifyRequest {
    user: UserRow;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const OPEN = { open: true };
export const CALLS_MODEL = { callsModel: true };
export const DONE = { ok: true } as const;

export const IdParams = z.object({ id: z.string() });
