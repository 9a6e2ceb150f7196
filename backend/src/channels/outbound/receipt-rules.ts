import type { ReceiptRow } from './outbound.tables';

type State = ReceiptRow['state'];

/** A receipt replaces only a lower one: sent can still fail, and what has arrived stays arrived. */
export const RECEIPT_ORDER: State[] = ['sent', 'failed', 'delivered', 'read'];

export interface PartReport {
  isSent: boolean;
  state: State | null;
  error: string | null;
}

/** A message is as far as its slowest part, and has failed if any has. Null while some wait. */
export function stateOfMessage(parts: PartReport[]): { state: State; error: string | null } | null {
  const failure = parts.find(({ state }) => state === 'failed');
  if (failure) return { state: 'failed', error: failure.error };
  if (parts.some(({ isSent }) => !isSent)) return null;
  const state = RECEIPT_ORDER.find((step) => parts.some((part) => (part.state ?? 'sent') === step));
  return state ? { state, error: null } : null;
}
