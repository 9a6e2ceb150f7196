import type { ErrorBody } from '@contact-center/contract/api';

/** A request that is turned down for a reason the caller can read. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

const refusing =
  (status: number) => (code: string, message: string, params?: ErrorBody['params']) =>
    new Refusal(status, { code, message, params });

export const unauthorized = refusing(401);
export const forbidden = refusing(403);
export const conflict = refusing(409);
export const tooLarge = refusing(413);
export const invalid = refusing(422);
export const tooMany = refusing(429);

export const invalidField = (field: string, code: string, message: string) =>
  new Refusal(422, { code, message, fields: { [field]: message } });

export const notFound = (what: string) => refusing(404)('not_found', `${what} not found`);

/** The record, or a 404 that names what was looked for. */
export function found<Row>(row: Row | undefined | null, what: string): Row {
  if (row == null) throw notFound(what);
  return row;
}

/** Something the operator must fix; the command line prints it as one line. */
export class OperatorError extends Error {}

/** The innermost cause. A failed query's own message holds its parameters, so it is never logged. */
export function rootCause(error: unknown): Error & { code?: string; constraint?: string } {
  if (typeof error !== 'object' || error === null) return new Error(String(error));
  const { cause } = error as Error;
  return cause ? rootCause(cause) : (error as Error);
}

export function describeError(error: unknown): string {
  const cause = rootCause(error);
  return cause.stack ?? cause.message;
}
