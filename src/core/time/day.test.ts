import {
  addDays,
  addMonths,
  countDaysBetween,
  getLocalDay,
  getMonthRange,
  getWeekday,
  listDays,
  listWeekdays,
} from './day';

it.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
  ['2027-03-27', 2, '2027-03-29'],
  ['2028-01-01', 366, '2029-01-01'],
])('%s plus %d days is %s', (startDay, dayCount, endDay) => {
  expect(addDays(startDay, dayCount)).toBe(endDay);
  expect(countDaysBetween(startDay, endDay)).toBe(dayCount);
});

it('ends on the last day of a shorter month when it adds months', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it('includes the leap day in the range of February', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ startDay: '2028-02-01', endDay: '2028-02-29' });
});

it('lists both ends of a range', () => {
  const days = listDays({ startDay: '2027-01-30', endDay: '2027-02-01' });

  expect(days).toEqual(['2027-01-30', '2027-01-31', '2027-02-01']);
});

it('lists no day of a reversed range', () => {
  expect(listDays({ startDay: '2027-01-05', endDay: '2027-01-01' })).toEqual([]);
});

it('numbers the weekdays from Sunday', () => {
  expect(['2027-01-03', '2027-01-04', '2027-01-09'].map(getWeekday)).toEqual([0, 1, 6]);
});

it('lists a week that starts on Monday', () => {
  expect(listWeekdays(1)).toEqual([1, 2, 3, 4, 5, 6, 0]);
});

it.each([
  ['Pacific/Pago_Pago', '2027-01-03'],
  ['Europe/London', '2027-01-04'],
  ['Pacific/Kiritimati', '2027-01-05'],
])('gives 4 January 10:30 UTC in %s the day %s', (timeZone, day) => {
  expect(getLocalDay(Date.parse('2027-01-04T10:30:00Z'), timeZone)).toBe(day);
});
