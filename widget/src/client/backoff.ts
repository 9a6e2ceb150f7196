const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 15_000;

/** Spread at random, so that a restarted server is not met by every visitor at once. */
export function backoffDelay(failures: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** failures, LONGEST_DELAY_MS) * (0.5 + Math.random() / 2);
}
