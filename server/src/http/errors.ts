import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isOutage } from '../db/database.ts';
import { Refusal } from '../errors.ts';

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const { instancePath = '', message = '' } = error.validation[0] ?? {};
    // The contract's own messages are whole sentences; the library's need the field's name.
    const field = instancePath.slice(1) || error.validationContext;
    return new Refusal(
      400,
      'invalid_request',
      message.endsWith('.') ? message : `${field}: ${message}`,
    );
  }
  const { statusCode = 500, message } = error as FastifyError;
  return statusCode < 500 ? new Refusal(statusCode, 'invalid_request', message) : undefined;
}

function asFault(error: FastifyError): Refusal {
  if (!isOutage(error)) {
    return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
  }
  const message = 'The server cannot reach its database. Try again in a moment.';
  return new Refusal(503, 'database_unavailable', message, { 'retry-after': '2' });
}

/** Every failure leaves as `{code, message}`. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error({ err: error, req: request }, 'request failed');
  const { status, code, message, headers } = refusal ?? asFault(error);
  void reply.status(status).headers(headers).send({ code, message });
}
