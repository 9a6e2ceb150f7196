import type { ErrorBody } from '@contact-center/contract/api';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { refusalText } from '@/i18n';
import { commonT } from '@/i18n/common';

export class ApiError extends Error {
  /** `status` is 0 if no answer came. `body` may hold more, such as a record's current state. */
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(status === 0 ? body.message : refusalText(body));
  }
}

export function errorText(error: unknown): string {
  return error instanceof ApiError ? error.message : commonT('unexpected');
}

let latest: { toast: ToastShowParams; until: number } | undefined;

function show(type: 'error' | 'success', text1: string, visibilityTime: number): void {
  latest = { toast: { type, text1 }, until: Date.now() + visibilityTime };
  showLatestToast();
}

/** A sheet draws toasts itself and takes them along when it closes; this shows what is left. */
export function showLatestToast(): void {
  const visibilityTime = (latest?.until ?? 0) - Date.now();
  if (latest && visibilityTime > 0) Toast.show({ ...latest.toast, visibilityTime });
}

export function showError(error: unknown): void {
  show('error', typeof error === 'string' ? error : errorText(error), 5000);
}

export function showDone(text: string): void {
  show('success', text, 3000);
}
