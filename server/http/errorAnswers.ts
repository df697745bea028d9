import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ERROR_STATUS } from '../../domain/errors';
import type { ErrorBody } from '../../domain/wire/common';
import { isOutage } from '../db/errors';
import type { OnFault } from '../jobs/jobs';
import { notFound, Refusal, unavailable } from '../core/refusal';

function invalidField({ validation, validationContext }: FastifyError): Refusal {
  const [issue] = validation ?? [];
  if (!issue || validationContext === 'params') return notFound();
  const path = issue.instancePath.split('/').filter(Boolean);
  // The product's own rules word a whole sentence; Zod's messages do not name the field.
  const message =
    issue.keyword === 'custom' ? issue.message : `${path.join('.') || validationContext}: ${issue.message}`;
  return new Refusal('invalid', message ?? 'Invalid input.', { field: path[0] });
}

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidField(error);
  if (isOutage(error)) return unavailable('The database is busy or out of reach.');
  switch (error.statusCode) {
    case 404:
    case 414:
      return notFound();
    case 413: {
      const kB = request.routeOptions.bodyLimit / 1024;
      return new Refusal('too_large', `That is too large: the limit is ${kB < 1024 ? `${kB} kB` : `${kB / 1024} MB`}.`);
    }
    case 415:
      return new Refusal('invalid', 'Send the body as JSON, with Content-Type: application/json.');
  }
  if (error.code === 'FST_ERR_BAD_URL') return notFound();
  return error.statusCode && error.statusCode < 500 ? new Refusal('invalid', error.message) : undefined;
}

export type ErrorHandler = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void;

export function answerErrors(onFault: OnFault): ErrorHandler {
  return (error, request, reply) => {
    const refusal = refusalFor(error, request);
    if (!refusal) onFault(error, `${request.method} ${request.routeOptions.url}`);
    const { code, message, details } = refusal ?? new Refusal('internal', 'Something went wrong on our side.');
    if (code === 'rate_limited' || code === 'unavailable') reply.header('retry-after', details.retryAfterSeconds ?? 1);
    const body: ErrorBody = {
      error: code,
      message,
      field: details.field,
      reason: details.reason,
      resetsAt: details.resetsAt?.toISOString(),
    };
    void reply.code(ERROR_STATUS[code]).type('application/json').send(body);
  };
}
