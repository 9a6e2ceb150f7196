import type { BusinessHours } from '@contact-center/contract/calendars';
import { spansByWeekday } from './weekly-shifts';
import { DAY, MINUTE, steadySpans, type Span } from './zone-offsets';

/** Looking ahead stops here, so that a calendar open a minute a week cannot stall the server. */
const HORIZON = 3660 * DAY;
/** Day 0 of the epoch was a Thursday. */
const EPOCH_WEEKDAY = 3;

/**
 * Arithmetic in business time. A moment is open when the zone's wall clock shows a time inside a
 * shift on a day that is no holiday, so an hour that the clocks repeat counts twice, and one that
 * they skip not at all. Without hours, every moment is open.
 */
export class BusinessCalendar {
  private readonly week: Span[][];
  private readonly holidays: Set<string>;

  constructor(readonly hours: BusinessHours | null) {
    this.week = spansByWeekday(hours?.shifts ?? []);
    this.holidays = new Set(
      hours?.holidays.map(({ date, yearly }) => (yearly ? date.slice(5) : date)),
    );
  }

  isOpen(at: Date): boolean {
    return !this.openSpans(+at, +at + 1).next().done;
  }

  /** The first open moment from `at` on: `at` itself while open. */
  nextOpening(at: Date): Date {
    const [first] = this.openSpans(+at, +at + HORIZON);
    return new Date(first?.start ?? +at + HORIZON);
  }

  /** The earliest moment by which this many business minutes, fractions allowed, have passed. */
  addMinutes(from: Date, minutes: number): Date {
    let left = Math.round(minutes * MINUTE);
    if (left <= 0) return from;
    for (const { start, end } of this.openSpans(+from, +from + HORIZON)) {
      if (end - start >= left) return new Date(start + left);
      left -= end - start;
    }
    return new Date(+from + HORIZON);
  }

  /** Business minutes, with fractions; negative when `to` is the earlier one. */
  minutesBetween(from: Date, to: Date): number {
    if (to < from) return 0 - this.minutesBetween(to, from);
    let total = 0;
    for (const { start, end } of this.openSpans(+from, +to)) total += end - start;
    return total / MINUTE;
  }

  private *openSpans(from: number, to: number): Generator<Span, void, void> {
    if (!this.hours) return yield { start: from, end: to };
    for (let day = Math.floor(from / DAY); day * DAY < to; day++) {
      for (const { start, end, offset } of steadySpans(this.hours.timeZone, day)) {
        const wallStart = Math.max(start, from) + offset;
        const wallEnd = Math.min(end, to) + offset;
        for (const open of this.wallClockSpans(wallStart, wallEnd)) {
          yield { start: open.start - offset, end: open.end - offset };
        }
      }
    }
  }

  private *wallClockSpans(from: number, to: number): Generator<Span, void, void> {
    for (let day = Math.floor(from / DAY); day * DAY < to; day++) {
      for (const shift of this.week.at((day + EPOCH_WEEKDAY) % 7) ?? []) {
        const start = Math.max(from, day * DAY + shift.start);
        const end = Math.min(to, day * DAY + shift.end);
        if (start < end && !this.isHoliday(day)) yield { start, end };
      }
    }
  }

  private isHoliday(day: number): boolean {
    if (this.holidays.size === 0) return false;
    const date = new Date(day * DAY).toISOString().slice(0, 10);
    return this.holidays.has(date) || this.holidays.has(date.slice(5));
  }
}
