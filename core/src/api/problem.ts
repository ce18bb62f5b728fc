import { z } from 'zod';

/** An error reply, after RFC 9457. `detail` is a sentence for the user; `code` is for programs. */
export const problem = z.looseObject({
  type: z.string(),
  title: z.string(),
  status: z.number(),
  detail: z.string(),
  code: z.string(),
  /** A message for each field at fault, by its dotted path. */
  errors: z.record(z.string(), z.string()).optional(),
  /** The record that stands in the way, such as the archived car with this plate. */
  recordId: z.string().optional(),
});
export type Problem = z.infer<typeof problem>;

const titles: Record<number, string> = {
  400: 'Bad Request',
  401: 'Unauthorized',
  403: 'Forbidden',
  404: 'Not Found',
  409: 'Conflict',
  413: 'Content Too Large',
  415: 'Unsupported Media Type',
  422: 'Unprocessable Content',
  429: 'Too Many Requests',
  500: 'Internal Server Error',
  503: 'Service Unavailable',
};

export function problemOf(status: number, code: string, detail: string, more?: Partial<Problem>): Problem {
  return { type: 'about:blank', title: titles[status] ?? 'Error', status, code, detail, ...more };
}

/** Carries a problem: out of a service on the server, and out of the API caller on a client. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(reason: Problem) {
    super(reason.detail);
    this.problem = reason;
  }
}

export function refusal(status: number, code: string, detail: string, more?: Partial<Problem>): Refusal {
  return new Refusal(problemOf(status, code, detail, more));
}

export function notFound(what: string): Refusal {
  return refusal(404, 'not_found', `This ${what} was not found.`);
}

export function signedOut(): Refusal {
  return refusal(401, 'signed_out', 'Sign in to go on.');
}

export function overloaded(): Refusal {
  return refusal(503, 'overloaded', 'The server is busy. Try again shortly.');
}

export function invalid(errors: Record<string, string>): Refusal {
  return refusal(400, 'invalid', Object.values(errors)[0] ?? 'Check what you entered.', { errors });
}

/** The first message for each field, by dotted path. */
export function fieldErrors(issues: readonly z.core.$ZodIssue[]): Record<string, string> {
  const errors = new Map<string, string>();
  for (const { path, message } of issues) {
    const field = path.join('.');
    if (!errors.has(field)) errors.set(field, message);
  }
  return Object.fromEntries(errors);
}
