import { Flag, Nested, Numeric, Optional, Rule, Text } from './fields';
import { TimeZone } from './organization';

export const MAX_SHIFTS = 42;
export const MAX_HOLIDAYS = 200;

/** Reads `9`, `930`, `9.30`, `9h30` and `5:30 pm` as people type them; other text is left alone. */
export function normalizeClockTime(typed: string): string {
  const match = /^(\d{1,2}?)[:.h]?(\d\d)?\s*([ap])?\.?m?\.?$/.exec(
    typed.normalize('NFKC').toLowerCase(),
  );
  if (!match) return typed;
  const [, hours, minutes = '00', half] = match;
  if (half && Number(hours) > 12) return typed;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

const ClockTime = (pattern: RegExp) =>
  Text({
    max: 12,
    normalize: normalizeClockTime,
    format: { pattern, code: 'clockTime', message: 'Enter a time like 09:30' },
  });

/** A shift that closes at or before its opening time runs into the next day. */
export class Shift {
  /** 1 is Monday, 7 is Sunday. */
  @Numeric({ min: 1, max: 7 }) weekday!: number;
  @ClockTime(/^([01]\d|2[0-3]):[0-5]\d$/) opens!: string;
  @ClockTime(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/) closes!: string;
}

const normalizeDate = (typed: string) =>
  typed.replace(
    /^(\d{4})[-/.年](\d\d?)[-/.月](\d\d?)日?$/,
    (_, year: string, month: string, day: string) =>
      `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  );

const isDate = (date: string) =>
  /^\d{4}-\d\d-\d\d$/.test(date) && new Date(date).toJSON()?.slice(0, 10) === date;

/** Closed from midnight to midnight, local time. */
export class Holiday {
  @Rule('calendarDate', 'Enter a date like 2027-12-25', isDate)
  @Text({ max: 12, normalize: normalizeDate })
  date!: string;
  @Optional() @Text({ max: 80, allowEmpty: true }) name?: string;
  /** Repeats on this month and day of every year. */
  @Optional() @Flag() yearly?: boolean;
}

export class BusinessHours {
  @TimeZone() timeZone!: string;
  @Nested(Shift, { list: MAX_SHIFTS, minItems: 1 }) shifts!: Shift[];
  @Nested(Holiday, { list: MAX_HOLIDAYS }) holidays!: Holiday[];
}
