import { getDayStart } from './day-start';

it.each([
  ['2027-01-04', 'UTC', '00:00Z'],
  ['2027-01-04', 'Asia/Kathmandu', '00:00+05:45'],
  ['2027-01-04', 'Pacific/Kiritimati', '00:00+14:00'],
  ['2027-01-04', 'Pacific/Pago_Pago', '00:00-11:00'],
  ['2027-03-29', 'Europe/London', '00:00+01:00'],
  // In Cuba, daylight saving skips 00:00 in March and repeats it in November.
  ['2024-03-10', 'America/Havana', '01:00-04:00'],
  ['2024-11-03', 'America/Havana', '00:00-04:00'],
])('starts %s in %s at %s', (day, timeZone, time) => {
  expect(getDayStart(day, timeZone)).toBe(Date.parse(`${day}T${time}`));
});
