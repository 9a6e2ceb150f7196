import fc from 'fast-check';
import { BusinessCalendar } from '../../routing/calendar/business-calendar';
import {
  breachesAt,
  comingAlerts,
  nextTimes,
  policyFor,
  resolutionClockAt,
  slaOf,
  targetsFor,
} from './sla-clocks';

const MINUTE = 60_000;
const everyDay = (opens, closes) =>
  [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, opens, closes }));
const berlin = (shifts) =>
  new BusinessCalendar({ timeZone: 'Europe/Berlin', shifts, holidays: [] });
const policyOf = (changes = {}) => ({
  departmentId: null,
  priority: null,
  firstResponseMinutes: null,
  resolutionMinutes: null,
  warningPercent: 80,
  ...changes,
});

function step(ticket, changes, policy, calendar, now) {
  const next = { ...ticket, ...breachesAt(ticket, now), ...changes };
  Object.assign(next, resolutionClockAt(next, calendar, now));
  return { ...next, ...targetsFor(next, policy, calendar) };
}

function opened(at, policy, calendar) {
  const blank = {
    status: 'open',
    createdAt: new Date(at),
    dueAt: null,
    firstRespondedAt: null,
    resolvedAt: null,
    slaSpentMinutes: 0,
    slaRunningSince: null,
    firstResponseWarnAt: null,
    firstResponseDueAt: null,
    resolutionWarnAt: null,
    resolutionDueAt: null,
    firstResponseBreached: false,
    resolutionBreached: false,
    sentAlerts: [],
  };
  return step(blank, {}, policy, calendar, new Date(at));
}

describe('SLA due times', () => {
  it.each([
    ['business hours', everyDay('09:00', '17:00'), '2027-01-11T15:00Z', 120, '2027-01-12T09:00Z'],
    [
      'a split shift',
      [...everyDay('09:00', '12:00'), ...everyDay('14:00', '18:00')],
      '2027-01-11T10:30Z',
      60,
      '2027-01-11T13:30Z',
    ],
    [
      'a shift until 24:00',
      everyDay('20:00', '24:00'),
      '2027-01-11T22:00Z',
      90,
      '2027-01-12T19:30Z',
    ],
    [
      'clocks going forward',
      everyDay('01:00', '04:00'),
      '2027-03-28T00:00Z',
      150,
      '2027-03-28T23:30Z',
    ],
    [
      'clocks going back',
      everyDay('01:00', '04:00'),
      '2027-10-30T23:00Z',
      210,
      '2027-10-31T02:30Z',
    ],
  ])('respects %s', (_, shifts, from, minutes, due) => {
    const policy = policyOf({ firstResponseMinutes: minutes, resolutionMinutes: minutes });
    const ticket = opened(from, policy, berlin(shifts));
    expect(ticket.firstResponseDueAt).toEqual(new Date(due));
    expect(ticket.resolutionDueAt).toEqual(new Date(due));
  });

  it('agrees with a minute-by-minute count through pauses and both clock changes', () => {
    const hourIn = new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/Berlin', hour: 'numeric' });
    const hours = new Map();
    const localHour = (at) => {
      const key = Math.floor(at / (60 * MINUTE));
      if (!hours.has(key)) hours.set(key, Number(hourIn.format(at)));
      return hours.get(key);
    };
    const clockTime = (hour) => `${String(hour).padStart(2, '0')}:00`;
    const moves = fc.array(
      fc.record({
        after: fc.integer({ min: 1, max: 900 }),
        status: fc.constantFrom('open', 'in_progress', 'pending', 'resolved'),
      }),
      { maxLength: 6 },
    );
    fc.assert(
      fc.property(
        fc.constantFrom('2027-03-26T00:00Z', '2027-10-29T00:00Z'),
        fc.nat(2880),
        fc.uniqueArray(fc.nat(24), { minLength: 4, maxLength: 4 }),
        fc.integer({ min: 1, max: 900 }),
        moves,
        (day, offset, bounds, target, history) => {
          const [a, b, c, d] = bounds.sort((x, y) => x - y);
          const calendar = berlin([
            ...everyDay(clockTime(a), clockTime(b)),
            ...everyDay(clockTime(c), clockTime(d)),
          ]);
          const isOpen = (at) =>
            (localHour(at) >= a && localHour(at) < b) || (localHour(at) >= c && localHour(at) < d);
          const policy = policyOf({ resolutionMinutes: target });
          let now = +new Date(day) + offset * MINUTE;
          let ticket = opened(now, policy, calendar);
          let counted = 0;
          let due;
          const tick = () => {
            const running = ticket.status === 'open' || ticket.status === 'in_progress';
            if (running && isOpen(now) && ++counted === target) due = now + MINUTE;
            now += MINUTE;
          };
          for (const { after, status } of [...history, { after: 1, status: 'open' }]) {
            for (let minute = 0; minute < after; minute++) tick();
            ticket = step(ticket, { status }, policy, calendar, new Date(now));
            expect(ticket.resolutionBreached).toBe(due !== undefined);
          }
          while (due === undefined) tick();
          expect(ticket.resolutionDueAt).toEqual(new Date(due));
        },
      ),
    );
  });
});

describe('SLA clocks', () => {
  const always = new BusinessCalendar(null);
  const policy = policyOf({ firstResponseMinutes: 60, resolutionMinutes: 600 });
  const at = (minutes) => new Date(minutes * MINUTE);

  it('keeps the first response running while the ticket is pending', () => {
    const ticket = step(opened(0, policy, always), { status: 'pending' }, policy, always, at(10));
    expect(slaOf(ticket)).toEqual({
      firstResponse: { state: 'running', dueAt: at(60).toISOString() },
      resolution: { state: 'paused', dueAt: null },
    });
    expect(nextTimes(ticket, 7)).toEqual({ deadlineAt: at(60), timerAt: at(48) });
  });

  it('still escalates an answer that came late before any alert went out', () => {
    const answered = { firstRespondedAt: at(61) };
    const ticket = step(opened(0, policy, always), answered, policy, always, at(61));
    expect(comingAlerts(ticket)[0]).toEqual({ alert: 'first_response_breach', at: at(60) });
  });

  it('picks the most specific policy', () => {
    const policies = [
      policyOf({ name: 'any' }),
      policyOf({ name: 'urgent', priority: 'urgent' }),
      policyOf({ name: 'sales', departmentId: 'sales' }),
      policyOf({ name: 'both', departmentId: 'sales', priority: 'high' }),
    ];
    const chosen = (departmentId, priority) => policyFor(policies, { departmentId, priority }).name;
    expect(chosen(null, 'low')).toBe('any');
    expect(chosen('care', 'urgent')).toBe('urgent');
    expect(chosen('sales', 'urgent')).toBe('sales');
    expect(chosen('sales', 'high')).toBe('both');
  });
});
