import { Holiday, Shift } from './calendars';
import { validateInput } from './validate';

const closing = (closes) => validateInput(Shift, { weekday: 1, opens: '09:00', closes });

describe('business hours as people type them', () => {
  it.each([
    ['9', '09:00'],
    ['17', '17:00'],
    ['930', '09:30'],
    ['1730', '17:30'],
    ['9.30', '09:30'],
    ['9h30', '09:30'],
    ['17：30', '17:30'],
    ['5:30 PM', '17:30'],
    ['12am', '00:00'],
    ['24:00', '24:00'],
  ])('reads %s as %s', (typed, stored) => {
    expect(closing(typed).value.closes).toBe(stored);
  });

  it.each(['24:01', '9:75', '13pm', 'noon'])('refuses %s', (typed) => {
    expect(closing(typed).problems.closes.code).toBe('clockTime');
  });

  it('reads year-first dates and refuses impossible or ambiguous ones', () => {
    expect(validateInput(Holiday, { date: '2027/5/1' }).value.date).toBe('2027-05-01');
    for (const date of ['2027-02-30', '2027-13-01', '01/05/2027']) {
      expect(validateInput(Holiday, { date }).problems.date.code).toBe('calendarDate');
    }
  });
});
