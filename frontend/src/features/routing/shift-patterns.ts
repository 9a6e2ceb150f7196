import type { Shift } from '@contact-center/contract/calendars';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The same hours on several days, which is how people think of a week. */
export interface ShiftPattern extends Omit<Shift, 'weekday'> {
  weekdays: number[];
}

export const OFFICE_HOURS: ShiftPattern = {
  weekdays: [1, 2, 3, 4, 5],
  opens: '09:00',
  closes: '17:00',
};

export function toPatterns(shifts: Shift[]): ShiftPattern[] {
  const patterns: ShiftPattern[] = [];
  for (const { weekday, opens, closes } of shifts) {
    const same = patterns.find((pattern) => pattern.opens === opens && pattern.closes === closes);
    if (same) same.weekdays.push(weekday);
    else patterns.push({ weekdays: [weekday], opens, closes });
  }
  return patterns;
}

export const toShifts = (patterns: ShiftPattern[]): Shift[] =>
  patterns.flatMap(({ weekdays, ...hours }) => weekdays.map((weekday) => ({ weekday, ...hours })));
