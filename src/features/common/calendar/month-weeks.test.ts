import { listMonthWeeks } from './month-weeks';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

describe('listMonthWeeks', () => {
  it.each([
    [MONDAY, 4],
    [SUNDAY, 5],
    [SATURDAY, 6],
  ] as const)('with firstWeekday %i, puts a Friday at index %i', (firstWeekday, expectedIndex) => {
    const [firstWeek] = listMonthWeeks('2027-01-20', firstWeekday);

    expect(firstWeek?.indexOf('2027-01-01')).toBe(expectedIndex);
  });

  it('pads the last week to seven cells', () => {
    const weeks = listMonthWeeks('2028-02-01', MONDAY);

    expect(weeks.at(-1)).toEqual(['2028-02-28', '2028-02-29', null, null, null, null, null]);
  });

  it.each([
    ['2027-02-01', 4],
    ['2027-05-01', 6],
  ])('lists the month of %s in %i weeks', (day, expectedWeekCount) => {
    expect(listMonthWeeks(day, MONDAY)).toHaveLength(expectedWeekCount);
  });
});
