import { getPeriodRange, isPeriodAvailable, PERIOD_PRESETS } from './history-period';

const TODAY = '2027-01-31';

describe('getPeriodRange', () => {
  it.each([
    ['7days', '2027-01-25'],
    ['15days', '2027-01-17'],
    ['30days', '2027-01-02'],
    ['12months', '2026-02-01'],
  ] as const)('starts %s on %s and ends it today', (preset, startDay) => {
    expect(getPeriodRange(preset, TODAY)).toEqual({ startDay, endDay: TODAY });
  });
});

describe('isPeriodAvailable', () => {
  it.each([
    ['free', ['7days', '15days']],
    ['premium', PERIOD_PRESETS],
  ] as const)('gives the %s plan %j', (plan, expectedPresets) => {
    expect(PERIOD_PRESETS.filter((preset) => isPeriodAvailable(preset, plan, TODAY))).toEqual(
      expectedPresets,
    );
  });

  it('is false on Free for a range that starts before the 15 days', () => {
    expect(isPeriodAvailable({ startDay: '2027-01-16', endDay: TODAY }, 'free', TODAY)).toBe(false);
  });
});
