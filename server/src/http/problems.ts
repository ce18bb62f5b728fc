import { fieldErrors, invalid, notFound, type Problem, problemOf, Refusal } from '@cab/core/api/problem';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { parserAllowingBlanks } from './blanks.ts';

// Lost connection, deadlock, no resources, shutdown or time-out; then the system's own network errors.
const PASSING_FAULT_CODE =
  /^(08...|25P03|40...|53...|57...|E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH))$/;
// pg gives these no code.
const PASSING_FAULT_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|is not queryable/;
const RACE_CODES = ['23503', '23505'];

/** Validates a part of a request, refusing it with a message for each field. */
export const validateWithZod: FastifySchemaCompiler<z.ZodType> = ({ schema, method, httpPart = 'body' }) => {
  // In a change, null clears a text. To read it as left out would drop the change without a word.
  const parse =
    httpPart === 'body'
      ? parserAllowingBlanks(schema, null, method === 'PATCH' ? '' : undefined)
      : parserAllowingBlanks(schema, '');
  return (sent: unknown) => {
    const { data, error } = parse(sent);
    if (!error) return { value: data };
    if (httpPart === 'params' && error.issues[0]?.path[0] === 'id') return { error: notFound('record') };
    const issues = error.issues
      .slice(0, 50)
      .map((issue) => (issue.path.length > 0 ? issue : { ...issue, path: [httpPart] }));
    return { error: invalid(fieldErrors(issues)) };
  };
};

function problemFor(error: FastifyError, request: FastifyRequest): Problem {
  if (error instanceof Refusal) return error.problem;
  if (error.statusCode === 413) {
    return problemOf(
      413,
      'too_large',
      `This is larger than the limit of ${request.routeOptions.bodyLimit / 1024} kB.`,
    );
  }
  if (error.statusCode && error.statusCode < 500)
    return problemOf(error.statusCode, 'malformed', error.message);
  if (RACE_CODES.includes(error.code)) {
    return problemOf(
      409,
      'changed_meanwhile',
      'Someone else changed this at the same moment. Check it and try again.',
    );
  }
  if (PASSING_FAULT_CODE.test(error.code) || PASSING_FAULT_MESSAGE.test(error.message)) {
    return problemOf(
      503,
      'database_unavailable',
      "The database can't be reached just now. Try again shortly.",
    );
  }
  return problemOf(500, 'server_fault', 'Something went wrong on the server.');
}

/** Answers any error as an RFC 9457 problem. */
export function sendProblem(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const problem = problemFor(error as FastifyError, request);
  if (problem.status >= 500 && !(error instanceof Refusal)) {
    request.log[problem.status === 503 ? 'warn' : 'error'](
      { err: error, route: request.routeOptions.url },
      problem.code,
    );
  }
  if (problem.status === 429 || problem.status === 503) reply.header('retry-after', problem.retryAfter ?? 2);
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  reply
    .code(problem.status)
    .removeHeader('content-disposition')
    .header('cache-control', 'no-store')
    .type('application/problem+json')
    .send(JSON.stringify(problem));
}
