import type { Shift } from '@contact-center/contract/calendars';
import { DAY, MINUTE, type Span } from './zone-offsets';

function sinceMidnight(clockTime: string): number {
  return (Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3))) * MINUTE;
}

/** Each weekday's open spans since midnight, Monday first: in order, and never overlapping. */
export function spansByWeekday(shifts: Shift[]): Span[][] {
  const week = Array.from({ length: 7 }, (): Span[] => []);
  for (const { weekday, opens, closes } of shifts) {
    const start = sinceMidnight(opens);
    const end = sinceMidnight(closes);
    week[weekday - 1]?.push({ start, end: end > start ? end : DAY });
    if (end <= start) week[weekday % 7]?.push({ start: 0, end });
  }
  return week.map(joinOverlaps);
}

function joinOverlaps(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const span of spans.toSorted((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    if (last && span.start <= last.end) last.end = Math.max(last.end, span.end);
    else joined.push(span);
  }
  return joined;
}
