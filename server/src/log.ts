import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

/** A failed query's message quotes its parameters, and the database's may quote a value. */
function describeError(error: Error & { code?: string }): object {
  if (!(error instanceof DrizzleQueryError)) {
    return { type: error.name, code: error.code, stack: error.stack };
  }
  const { code } = (error.cause ?? {}) as { code?: string };
  return { type: 'QueryError', code, query: error.query };
}

/** JSON lines that hold nothing a learner wrote: no body, query string or parameter. */
export function createLogger(level: string): Logger {
  return pino({
    level,
    serializers: {
      err: describeError,
      req: (request: { method: string; routeOptions?: { url?: string } }) => ({
        method: request.method,
        route: request.routeOptions?.url,
      }),
      res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
    },
  });
}
