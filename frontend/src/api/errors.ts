import type { ErrorBody } from '@contact-center/contract/api';
import Toast from 'react-native-toast-message';
import { refusalText } from '@/i18n';
import { commonT } from '@/i18n/common';

export class ApiError extends Error {
  /** `status` is 0 if no answer came. `body` may hold more, such as a record's current state. */
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(refusalText(body));
  }
}

export function errorText(error: unknown): string {
  return error instanceof ApiError ? error.message : commonT('unexpected');
}

export function showError(error: unknown): void {
  Toast.show({ type: 'error', text1: typeof error === 'string' ? error : errorText(error) });
}

export function showDone(text: string): void {
  Toast.show({ type: 'success', text1: text, visibilityTime: 2500 });
}
