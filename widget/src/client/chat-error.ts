import type { ErrorBody } from '@contact-center/contract/api';

/** The server's answer to a request that failed; `status` is 0 if none came. */
export class ChatError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(
    readonly status: number,
    body: Partial<ErrorBody> = {},
  ) {
    super(body.message ?? 'The server cannot be reached');
    this.code = body.code ?? 'unreachable';
    this.fields = body.fields ?? {};
  }
}

/** Whether the server said no, so that sending the same again would not help. */
export function isRefusal(error: unknown): error is ChatError {
  return error instanceof ChatError && error.status >= 400 && error.status < 500;
}
