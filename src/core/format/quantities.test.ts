import { formatBytes, formatCount, formatCountdown, formatSigned } from './quantities';

it('uses the singular only for 1', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'day'))).toEqual([
    '0 days',
    '1 day',
    '2 days',
  ]);
});

it('uses an irregular plural', () => {
  expect(formatCount(2, 'entry', 'entries')).toBe('2 entries');
});

it('signs a number with a plus or a minus sign', () => {
  expect([12, -15].map(formatSigned)).toEqual(['+12', '\u221215']);
});

it.each([
  [0, '0:00'],
  [65, '1:05'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [36_305, '10:05:05'],
])('formats %d s as %s', (totalSec, text) => {
  expect(formatCountdown(totalSec)).toBe(text);
});

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_000, '999 KB'],
  [1_000_000, '1 MB'],
  [12_340_000, '12.3 MB'],
  [2_500_000_000, '2.5 GB'],
])('formats %d bytes as %s', (byteCount, text) => {
  expect(formatBytes(byteCount)).toBe(text);
});
