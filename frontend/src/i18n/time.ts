import moment, { type MomentInput } from 'moment';
import { useEffect, useState } from 'react';

/** The time for today, else the date and time. */
export function formatTime(time: MomentInput): string {
  const at = moment(time);
  return at.format(at.isSame(moment(), 'day') ? 'LT' : 'l LT');
}

export const formatDate = (time: MomentInput) => moment(time).format('ll');

const UNITS = { en: ['d', 'h', 'm', 's'], 'zh-cn': ['天', '小时', '分钟', '秒'] };

/** The two largest units, such as `2h 5m`; seconds only under a minute. */
export function formatDuration(milliseconds: number): string {
  const span = moment.duration(Math.max(0, milliseconds));
  const [d, h, m, s] = moment.locale() === 'zh-cn' ? UNITS['zh-cn'] : UNITS.en;
  const rest = (count: number, unit?: string) => (count > 0 ? ` ${count}${unit}` : '');
  if (span.asDays() >= 1) return `${Math.floor(span.asDays())}${d}${rest(span.hours(), h)}`;
  if (span.hours() > 0) return `${span.hours()}${h}${rest(span.minutes(), m)}`;
  return span.minutes() > 0 ? `${span.minutes()}${m}` : `${span.seconds()}${s}`;
}

/** As a stopwatch shows it, such as `3:07`. */
export function formatClock(seconds: number): string {
  return moment.utc(Math.max(0, seconds) * 1000).format(seconds < 3600 ? 'm:ss' : 'H:mm:ss');
}

/** The present, refreshed at this interval. */
export function useNow(everyMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
