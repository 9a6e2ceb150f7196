import type { DateOrder } from '@contact-center/contract/imports';
import { DateTime, FixedOffsetZone, IANAZone, Info, type Zone } from 'luxon';

const LONGEST_SPELLING = 60;
const CLOCK =
  /(?:^|[\sT,]+)(?:at )?(上午|下午)? ?(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?([ap]m)? ?((?:UTC|GMT)?[+-]\d\d?(?::?\d\d)?|Z|UTC|GMT)?$/i;
const YEAR_FIRST = /^(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)日?$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;
const DAY_THEN_NAME =
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[ .-]+(?<name>[a-z]+)[ .,-]+(?<year>\d{4}|\d\d)$/i;
const NAME_THEN_DAY =
  /^(?<name>[a-z]+)[ .-]+(?<day>\d\d?)(?:st|nd|rd|th)?[ ,-]+(?<year>\d{4}|\d\d)$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const MONTHS = Info.months('long', { locale: 'en' }).map((month) => month.toLowerCase());
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

/** Asking for an offset is slow, and a file asks about the same days again and again. */
export class RememberingZone extends IANAZone {
  private readonly atMidnight = new Map<number, number>();

  override offset(time: number): number {
    const day = Math.floor(time / DAY_MS);
    const offset = this.offsetOn(day);
    return offset === this.offsetOn(day + 1) ? offset : super.offset(time);
  }

  private offsetOn(day: number): number {
    const offset = this.atMidnight.get(day) ?? super.offset(day * DAY_MS);
    this.atMidnight.set(day, offset);
    return offset;
  }
}

function split(spelling: string) {
  const text = spelling.slice(0, LONGEST_SPELLING).normalize('NFKC').trim().replace(WEEKDAY, '');
  const clock = CLOCK.exec(text);
  return { date: text.slice(0, clock?.index), clock };
}

const fullYear = (year: number) => (year >= 100 ? year : year + (year < 70 ? 2000 : 1900));

/** What a spelling such as 13/02/2027 proves about its file; `either` for 01/02/2027. */
export function dateOrderOf(spelling: string): DateOrder | 'either' | undefined {
  const [, first, separator, second] = YEAR_LAST.exec(split(spelling).date) ?? [];
  if (!first || Number(first) === Number(second)) return undefined;
  if (Number(second) > 12) return Number(first) > 12 ? undefined : 'monthFirst';
  return Number(first) > 12 || separator === '.' ? 'dayFirst' : 'either';
}

function readDay(date: string, order: DateOrder | undefined) {
  const yearFirst = YEAR_FIRST.exec(date);
  if (yearFirst) {
    const [year, month, day] = yearFirst.slice(1).filter(Boolean).map(Number);
    return { year, month, day };
  }
  const [, first, , second, lastYear] = YEAR_LAST.exec(date) ?? [];
  if (first) {
    const proven = dateOrderOf(date);
    const chosen = order ?? (proven === 'either' ? undefined : (proven ?? 'dayFirst'));
    if (!chosen) return undefined;
    const [day, month] = chosen === 'dayFirst' ? [first, second] : [second, first];
    return { year: fullYear(Number(lastYear)), month: Number(month), day: Number(day) };
  }
  const {
    day,
    name = '',
    year,
  } = (DAY_THEN_NAME.exec(date) ?? NAME_THEN_DAY.exec(date))?.groups ?? {};
  if (name.length < 3) return undefined;
  const month = MONTHS.findIndex((full) => full.startsWith(name.toLowerCase())) + 1;
  return { year: fullYear(Number(year)), month, day: Number(day) };
}

function readClock(clock: RegExpExecArray | null) {
  const [, chineseHalf, hours = 0, minute = 0, second = 0, fraction = 0, half] = clock ?? [];
  const afternoon = chineseHalf === '下午' || half?.toLowerCase() === 'pm';
  const hour = (chineseHalf ?? half) ? (Number(hours) % 12) + (afternoon ? 12 : 0) : Number(hours);
  const millisecond = Number(String(fraction).padEnd(3, '0').slice(0, 3));
  return { hour, minute: Number(minute), second: Number(second), millisecond };
}

function readOffset(offset: string): Zone {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d?):?(\d\d)?$/.exec(offset) ?? [];
  return FixedOffsetZone.instance((sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)));
}

/** A spreadsheet's day count, or seconds or milliseconds since 1970. */
function readCount(text: string, zone: string | Zone): DateTime | undefined {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    const seconds = Math.round((Number(text.replace(',', '.')) * DAY_MS) / 1000);
    const wallClock = DateTime.fromMillis(SPREADSHEET_EPOCH + seconds * 1000, { zone: 'utc' });
    return wallClock.setZone(zone, { keepLocalTime: true });
  }
  if (/^\d{10}(\.\d+)?$/.test(text)) return DateTime.fromSeconds(Number(text), { zone });
  return /^\d{13}$/.test(text) ? DateTime.fromMillis(Number(text), { zone }) : undefined;
}

/** Reads a date, with or without a time. A time with no offset is on `zone`'s clock. */
export function readDate(
  spelling: string,
  zone: string | Zone,
  order?: DateOrder,
): DateTime | undefined {
  const { date, clock } = split(spelling);
  const day = readDay(date, order);
  if (!day) return clock ? undefined : readCount(date, zone);
  const moment = DateTime.fromObject(
    { ...day, ...readClock(clock) },
    { zone: clock?.[7] ? readOffset(clock[7]) : zone },
  );
  return moment.isValid && moment.year >= 1900 ? moment : undefined;
}
