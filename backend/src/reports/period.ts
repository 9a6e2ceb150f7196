import {
  DEFAULT_REPORT_DAYS,
  MAX_REPORT_DAYS,
  type ReportPeriod,
  type ReportQuery,
} from '@contact-center/contract/reports';
import { DateTime } from 'luxon';
import { invalidField } from '../platform/errors';

export interface Period extends ReportPeriod {
  start: Date;
  /** The first moment after it. */
  end: Date;
  days: string[];
}

const dayOf = (moment: DateTime) => moment.toFormat('yyyy-MM-dd');

export function periodOf(query: ReportQuery, timeZone: string, now: Date): Period {
  const calendarDay = (day: string) => DateTime.fromISO(day, { zone: 'utc' });
  const midnight = (day: DateTime) => DateTime.fromISO(dayOf(day), { zone: timeZone }).toJSDate();

  const last = calendarDay(query.to ?? dayOf(DateTime.fromJSDate(now, { zone: timeZone })));
  const first = query.from
    ? calendarDay(query.from)
    : last.minus({ days: (query.days ?? DEFAULT_REPORT_DAYS) - 1 });
  const length = last.diff(first, 'days').days + 1;
  if (length < 1) throw invalidField('from', 'period_reversed', 'The period ends before it starts');
  if (length > MAX_REPORT_DAYS) {
    throw invalidField('from', 'period_too_long', `Choose at most ${MAX_REPORT_DAYS} days`);
  }
  return {
    from: dayOf(first),
    to: dayOf(last),
    timeZone,
    start: midnight(first),
    end: midnight(last.plus({ days: 1 })),
    days: Array.from({ length }, (_, days) => dayOf(first.plus({ days }))),
  };
}
