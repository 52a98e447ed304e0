import { listExceptionRanges } from './exception-ranges';

function listRanges(ruleSetIdsByDay: Record<string, string | null>) {
  const entries = Object.entries(ruleSetIdsByDay).map(
    ([date, ruleSetId]) => [date, { date, ruleSetId, noAllowance: ruleSetId === null }] as const,
  );
  return listExceptionRanges({ exceptionsByDay: new Map(entries) });
}

describe('listExceptionRanges', () => {
  it('merges consecutive equal days across the end of a month', () => {
    const ranges = listRanges({ '2027-01-30': null, '2027-01-31': null, '2027-02-01': null });

    expect(ranges).toEqual([{ startDay: '2027-01-30', endDay: '2027-02-01', ruleSetId: null }]);
  });

  it('starts a new range when ruleSetId changes', () => {
    const ranges = listRanges({ '2027-01-05': 'weekend', '2027-01-06': null });

    expect(ranges.map(({ ruleSetId }) => ruleSetId)).toEqual(['weekend', null]);
  });

  it('starts a new range after a day without an exception', () => {
    const ranges = listRanges({ '2027-01-05': null, '2027-01-07': null });

    expect(ranges.map(({ startDay }) => startDay)).toEqual(['2027-01-05', '2027-01-07']);
  });
});
