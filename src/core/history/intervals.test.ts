import { selectIntervalUnit, splitRange } from './intervals';

describe('selectIntervalUnit', () => {
  it.each([
    ['2027-01-31', 'day'],
    ['2027-02-01', 'week'],
    ['2027-12-31', 'month'],
    ['2036-12-31', 'year'],
  ])('groups 2027-01-01 to %s by %s', (endDay, expectedUnit) => {
    expect(selectIntervalUnit({ startDay: '2027-01-01', endDay })).toBe(expectedUnit);
  });
});

describe('splitRange', () => {
  it.each([
    [0, ['2027-01-01', '2027-01-03', '2027-01-10']],
    [1, ['2027-01-01', '2027-01-04', '2027-01-11']],
  ] as const)('starts weeks on weekday %d', (firstWeekday, expectedStartDays) => {
    const weeks = splitRange(
      { startDay: '2027-01-01', endDay: '2027-01-12' },
      'week',
      firstWeekday,
    );

    expect(weeks.map((week) => week.startDay)).toEqual(expectedStartDays);
  });

  it('keeps the first and last months inside the range', () => {
    expect(splitRange({ startDay: '2028-01-31', endDay: '2028-03-02' }, 'month', 1)).toEqual([
      { startDay: '2028-01-31', endDay: '2028-01-31' },
      { startDay: '2028-02-01', endDay: '2028-02-29' },
      { startDay: '2028-03-01', endDay: '2028-03-02' },
    ]);
  });

  it('splits years on 1 January', () => {
    expect(splitRange({ startDay: '2026-06-01', endDay: '2027-01-04' }, 'year', 1)).toEqual([
      { startDay: '2026-06-01', endDay: '2026-12-31' },
      { startDay: '2027-01-01', endDay: '2027-01-04' },
    ]);
  });
});
