import { LRUCache } from 'lru-cache';
import { IANAZone } from 'luxon';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** A stretch of time, `end` excluded, in epoch milliseconds. */
export interface Span {
  start: number;
  end: number;
}

/** A span in which the wall clock runs `offset` milliseconds ahead of UTC. */
export interface SteadySpan extends Span {
  offset: number;
}

// Asking a zone for its offset costs far more than all the arithmetic around it.
const knownDays = new LRUCache<string, SteadySpan[]>({ max: 20_000 });

/** One UTC day in a zone: a single span, or two if the clocks change in it. */
export function steadySpans(timeZone: string, day: number): SteadySpan[] {
  const key = `${timeZone} ${day}`;
  let spans = knownDays.get(key);
  if (!spans) knownDays.set(key, (spans = splitAtClockChange(IANAZone.create(timeZone), day)));
  return spans;
}

function splitAtClockChange(zone: IANAZone, day: number): SteadySpan[] {
  const offsetAt = (time: number) => zone.offset(time) * MINUTE;
  const start = day * DAY;
  const end = start + DAY;
  const before = offsetAt(start);
  const after = offsetAt(end - MINUTE);
  if (before === after) return [{ start, end, offset: before }];

  let unchanged = start;
  let changed = end - MINUTE;
  while (changed - unchanged > MINUTE) {
    const middle = unchanged + Math.floor((changed - unchanged) / MINUTE / 2) * MINUTE;
    if (offsetAt(middle) === before) unchanged = middle;
    else changed = middle;
  }
  return [
    { start, end: changed, offset: before },
    { start: changed, end, offset: after },
  ];
}
