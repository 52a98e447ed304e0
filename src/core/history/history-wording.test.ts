import { createDateFormatter } from '@/core/format/date-formatter';
import { createTestServices } from '@test/test-services';

import type { HistoryRow } from './history-queries';
import {
  describeHistoryRow,
  describeRowBuckets,
  formatRowMinutes,
  formatRowTime,
} from './history-wording';

const TRANSFER = { type: 'toToday', counterBucket: 'bank', bucket: 'today' } as const;
const UNDO = { reversedEntryId: 'original', minutes: -20 };

function buildRow(overrides: Partial<HistoryRow>): HistoryRow {
  return {
    sequence: 1,
    profileId: 'profile',
    type: 'earn',
    minutes: 20,
    bucket: 'bank',
    counterBucket: null,
    reversedEntryId: null,
    title: null,
    icon: null,
    reason: null,
    day: '2027-01-04',
    at: Date.parse('2027-01-04T15:00:00Z'),
    ...overrides,
  };
}

describe('describeHistoryRow', () => {
  it.each<[Partial<HistoryRow>, string, string]>([
    [{ type: 'earn', title: 'Read' }, 'Read', 'to the bank'],
    [{ type: 'toToday' }, 'Moved to today', 'from the bank'],
    [{ type: 'toBank' }, 'Moved to the bank', 'from today'],
    [{ type: 'toReserve' }, 'Reserved for rewards', 'from the bank'],
    [{ type: 'toReserve', title: 'Cinema' }, 'Reserved for Cinema', 'from the bank'],
    [{ type: 'reserveSpend', title: 'Cinema' }, 'Cinema', 'reward given'],
    [{ type: 'reserveRefund', title: 'Cinema' }, 'Back in the bank', 'was reserved for Cinema'],
    [{ type: 'timerUse' }, 'Started a timer', 'from today'],
    [{ type: 'timerReturn' }, 'Stopped a timer early', 'back to today'],
    [{ type: 'allowance', title: 'Weekdays' }, 'Daily allowance', 'Weekdays'],
    [{ type: 'carryOver' }, 'Carried over', 'from the day before'],
    [{ type: 'expire' }, 'Expired', 'left at midnight'],
    [{ type: 'adjust', reason: 'Birthday' }, 'Added to the bank', 'Birthday'],
    [{ type: 'adjust', minutes: -5, bucket: 'today', reason: 'Late' }, 'Taken from today', 'Late'],
  ])('words %j as "%s"', (overrides, title, detail) => {
    expect(describeHistoryRow(buildRow(overrides))).toEqual({ title, detail });
  });

  it('addresses the member directly', () => {
    expect(describeHistoryRow(buildRow({ type: 'toBank' }), 'member').title).toBe(
      'Moved to your bank',
    );
  });

  it('words an undo without the direction of the original', () => {
    expect(describeHistoryRow(buildRow({ ...UNDO, title: 'Read' }))).toEqual({
      title: 'Undone: Read',
      detail: null,
    });
  });

  it('names an undone addition as an addition', () => {
    expect(describeHistoryRow(buildRow({ ...UNDO, type: 'adjust' })).title).toBe(
      'Undone: Added to the bank',
    );
  });
});

describe('describeRowBuckets', () => {
  it.each<[Partial<HistoryRow>, string]>([
    [{ bucket: 'bank' }, 'Bank'],
    [TRANSFER, 'Bank to Today'],
    [{ type: 'carryOver', bucket: 'today', counterBucket: 'today' }, 'Today'],
  ])('words %j as "%s"', (overrides, expectedText) => {
    expect(describeRowBuckets(buildRow(overrides))).toBe(expectedText);
  });
});

describe('formatRowMinutes', () => {
  it.each<[Partial<HistoryRow>, string]>([
    [{ minutes: 5 }, '+5'],
    [{ minutes: -5 }, '−5'],
    [{ ...TRANSFER, minutes: 25 }, '25'],
    [{ ...TRANSFER, ...UNDO }, '−20'],
  ])('formats %j as "%s"', (overrides, expectedText) => {
    expect(formatRowMinutes(buildRow(overrides))).toBe(expectedText);
  });
});

describe('formatRowTime', () => {
  const dateFormatter = createDateFormatter(
    createTestServices().deviceInfo.getLocale(),
    'UTC',
    '2027-01-06',
  );

  it('gives no time for a rollover', () => {
    expect(formatRowTime(buildRow({ type: 'expire' }), dateFormatter, 'UTC')).toBeNull();
  });

  it('adds the date to an undo that was made on a later day', () => {
    const row = buildRow({ ...UNDO, at: Date.parse('2027-01-06T18:30:00Z') });

    expect(formatRowTime(row, dateFormatter, 'UTC')).toBe('6 Jan, 18:30');
  });
});
