import { ChatError } from '../client';
import type { Chat } from './context';

export const MEGABYTE = 1024 * 1024;

/** A failure in the visitor's language; the server's own messages are in English. */
export function explain(error: unknown, { t, state }: Chat): string {
  const limits = state.config?.limits;
  if (!(error instanceof ChatError)) return t('failed');
  if (error.status === 429) return t('tooFast');
  if (error.status === 413) return t('tooLarge', (limits?.fileBytes ?? 0) / MEGABYTE);
  if (error.status === 403 || error.status === 404) return t('unavailable');
  if (error.fields.email) return t('badEmail');
  if (error.fields.code) return t('wrongCode');
  return t('failed');
}
