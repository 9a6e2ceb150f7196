import fc from 'fast-check';
import { DateTime } from 'luxon';
import { BusinessCalendar } from './business-calendar';

const MINUTE = 60_000;
const at = (iso) => new Date(iso);
const daily = (opens, closes, days = [1, 2, 3, 4, 5, 6, 7]) =>
  days.map((weekday) => ({ weekday, opens, closes }));
const berlin = (shifts, holidays = []) =>
  new BusinessCalendar({ timeZone: 'Europe/Berlin', shifts, holidays });

describe('BusinessCalendar', () => {
  const weekdays = [1, 2, 3, 4, 5];
  const office = berlin(
    [...daily('09:00', '12:00', weekdays), ...daily('13:00', '17:00', weekdays)],
    [{ date: '2020-01-11', yearly: true }, { date: '2027-01-12' }],
  );

  it('skips the break of a split shift', () => {
    expect(office.isOpen(at('2027-01-06T12:00+01:00'))).toBe(false);
    expect(office.addMinutes(at('2027-01-06T11:30+01:00'), 60)).toEqual(
      at('2027-01-06T13:30+01:00'),
    );
  });

  it('is due at closing time, not at the next opening', () => {
    expect(office.addMinutes(at('2027-01-06T16:00+01:00'), 60)).toEqual(
      at('2027-01-06T17:00+01:00'),
    );
  });

  it('skips the weekend, a yearly holiday and a single one', () => {
    expect(office.nextOpening(at('2027-01-08T17:00+01:00'))).toEqual(at('2027-01-13T09:00+01:00'));
  });

  it('counts the last minute of a shift that ends at 24:00', () => {
    const evening = berlin(daily('18:00', '24:00'));
    expect(evening.isOpen(at('2027-01-06T23:59:59+01:00'))).toBe(true);
    expect(evening.isOpen(at('2027-01-07T00:00+01:00'))).toBe(false);
  });

  it('counts 23 hours when the clocks go forward and 25 when they go back', () => {
    const sundays = berlin(daily('00:00', '24:00', [7]));
    expect(sundays.minutesBetween(at('2027-03-26'), at('2027-03-30'))).toBe(23 * 60);
    expect(sundays.minutesBetween(at('2027-10-29'), at('2027-11-02'))).toBe(25 * 60);
  });

  it('is always open without hours', () => {
    const always = new BusinessCalendar(null);
    expect(always.isOpen(at('2027-01-03T03:00Z'))).toBe(true);
    expect(always.addMinutes(at('2027-01-03T03:00Z'), 1.5)).toEqual(at('2027-01-03T03:01:30Z'));
    expect(always.minutesBetween(at('2027-01-04'), at('2027-01-03'))).toBe(-1440);
  });

  it('stops looking ahead after ten years', () => {
    const due = berlin(daily('09:00', '09:01', [1])).addMinutes(at('2027-01-06'), 1e6);
    expect(due.getUTCFullYear()).toBe(2037);
  });

  describe('against a minute-by-minute count', () => {
    const WINDOW = 3 * 24 * 60;
    // Each window holds a clock change: whole hours, half an hour, and at midnight.
    const windows = [
      ['Europe/Berlin', '2027-03-26T20:00Z'],
      ['Europe/Berlin', '2027-10-29T20:00Z'],
      ['Australia/Lord_Howe', '2027-04-02T07:00Z'],
      ['America/Santiago', '2027-04-02T20:00Z'],
      ['America/Santiago', '2027-09-03T20:00Z'],
    ].map(([timeZone, iso]) => {
      const start = +at(iso);
      const minutes = Array.from({ length: WINDOW }, (_, index) => {
        const local = DateTime.fromMillis(start + index * MINUTE, { zone: timeZone });
        const time = local.toISOTime().slice(0, 5);
        return { weekday: local.weekday, date: local.toISODate(), time };
      });
      return { timeZone, start, minutes };
    });

    const clock = (max) =>
      fc.nat(max).map((quarter) => {
        const parts = [Math.floor(quarter / 4), (quarter % 4) * 15];
        return parts.map((part) => String(part).padStart(2, '0')).join(':');
      });
    const shifts = fc.array(
      fc.record({ weekday: fc.constantFrom(5, 6, 7, 1), opens: clock(95), closes: clock(96) }),
      { minLength: 1, maxLength: 6 },
    );
    const covers = ({ weekday, opens, closes }, local) =>
      closes > opens
        ? local.weekday === weekday && local.time >= opens && local.time < closes
        : (local.weekday === weekday && local.time >= opens) ||
          (local.weekday === (weekday % 7) + 1 && local.time < closes);

    it('agrees on every operation', () => {
      const minute = fc.nat(WINDOW - 1);
      const scene = fc.record({
        place: fc.nat(windows.length - 1),
        shifts,
        holidayAt: fc.option(minute, { freq: 2 }),
        from: minute,
        to: minute,
      });
      fc.assert(
        fc.property(scene, ({ place, shifts, holidayAt, ...range }) => {
          const { timeZone, start, minutes } = windows[place];
          const holidays = holidayAt === null ? [] : [{ date: minutes[holidayAt].date }];
          const calendar = new BusinessCalendar({ timeZone, shifts, holidays });
          const open = minutes.map(
            (local) => local.date !== holidays[0]?.date && shifts.some((one) => covers(one, local)),
          );
          const moment = (index) => new Date(start + index * MINUTE);
          const [from, to] = [range.from, range.to].sort((a, b) => a - b);
          const counted = open.slice(from, to).filter(Boolean).length;

          expect(calendar.isOpen(moment(from))).toBe(open[from]);
          expect(calendar.minutesBetween(moment(from), moment(to))).toBe(counted);
          if (counted === 0) return;
          expect(calendar.nextOpening(moment(from))).toEqual(moment(open.indexOf(true, from)));
          expect(calendar.addMinutes(moment(from), counted)).toEqual(
            moment(open.lastIndexOf(true, to - 1) + 1),
          );
        }),
        { numRuns: 400 },
      );
    });
  });
});
