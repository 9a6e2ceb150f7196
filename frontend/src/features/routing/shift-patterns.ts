import { Shift } from '@contact-center/contract/calendars';
import { validateInput } from '@contact-center/contract/validate';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The same hours on several days, which is how people think of a week. */
export interface ShiftPattern extends Times {
  weekdays: number[];
}

export const OFFICE_HOURS: ShiftPattern = {
  weekdays: [1, 2, 3, 4, 5],
  opens: '09:00',
  closes: '17:00',
};

type Times = Omit<Shift, 'weekday'>;

export const checkTimes = ({ opens, closes }: Times) =>
  validateInput(Shift, { weekday: 1, opens, closes });

/** Worth saying, since "9 to 5" typed without "pm" is such a shift. */
export function runsOvernight(times: Times): boolean {
  const { value } = checkTimes(times);
  return value !== undefined && value.closes <= value.opens;
}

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
