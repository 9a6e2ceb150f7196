import type { Failure } from './outbox-types';

/** `status` is 0 when no answer came. */
export function causeOf(status: number): Failure['cause'] {
  if (status === 401) return 'signed_out';
  const mayPass = status === 0 || status === 408 || status === 429 || status >= 500;
  return mayPass ? 'transient' : 'refused';
}
