import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Everything but the message, which may quote a query's parameters or the text being parsed. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { message, stack = '', cause, code } = error as NodeJS.ErrnoException;
  return {
    type: error.constructor.name,
    code,
    query: error instanceof DrizzleQueryError ? error.query : undefined,
    frames: stack.replace(message, '').match(/(?<=^ {4}at ).+/gm),
    cause: cause === undefined ? undefined : describeError(cause),
  };
}

/** JSON lines that hold nothing a learner wrote: no body, query string or parameter. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    err: describeError,
    req: (request: { method: string; routeOptions?: { url?: string } }) => ({
      method: request.method,
      route: request.routeOptions?.url,
    }),
    res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
  };
  return pino({ level, serializers }, destination);
}
