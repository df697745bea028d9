import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ERROR_STATUS } from '../../domain/errors';
import type { ErrorBody } from '../../domain/wire/common';
import { isOutage } from '../db/errors';
import type { OnFault } from '../jobs/jobs';
import { notFound, Refusal, unavailable } from '../core/refusal';
import { MISSING_PAGE } from '../pages/missingPage';
import { sendPage } from '../pages/page';
import { refusalPage } from '../pages/refusalPage';

/** What people call the fields that they fill in. The others are the app's own business. */
const FIELD_NAMES: Record<string, string> = {
  question: 'The question',
  optionA: 'Option A',
  optionB: 'Option B',
  audience: 'The audience',
  category: 'The category',
  durationMinutes: 'The duration',
  displayName: 'Your name',
  handle: 'The handle',
  photoPath: 'The photo',
  reason: 'The reason',
};

/** The product's own rules word a whole sentence. Zod's words are for developers, who have `field` and OpenAPI. */
function invalidField({ validation, validationContext }: FastifyError): Refusal {
  const [issue] = validation ?? [];
  if (!issue || validationContext === 'params') return notFound();
  const field = issue.instancePath.split('/')[1];
  if (issue.keyword === 'custom' && issue.message) return new Refusal('invalid', issue.message, { field });
  if (!field) return new Refusal('invalid', 'Send the body as a JSON object.');
  const name = FIELD_NAMES[field];
  const message = name
    ? `${name} is missing or can't be used. Check it and try again.`
    : "That didn't go through. Try again, and update the app if it keeps happening.";
  return new Refusal('invalid', message, { field });
}

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidField(error);
  if (isOutage(error)) return unavailable('Quick Poll is busy or out of reach.');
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
    const isPassing = code === 'rate_limited' || code === 'unavailable';
    if (isPassing) reply.header('retry-after', details.retryAfterSeconds ?? 1);
    reply.code(ERROR_STATUS[code]);
    if (request.method === 'GET' && request.headers.accept?.startsWith('text/html')) {
      return void sendPage(reply, code === 'not_found' ? MISSING_PAGE : refusalPage(message, isPassing));
    }
    const body: ErrorBody = {
      error: code,
      message,
      field: details.field,
      reason: details.reason,
      resetsAt: details.resetsAt?.toISOString(),
    };
    void reply.type('application/json').send(body);
  };
}
