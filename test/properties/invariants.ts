import assert from 'node:assert/strict';

import { BUCKETS, type LedgerEntry } from '@/core/ledger/ledger-entry';
import { type Refusal, requireFound } from '@/core/refusal';
import type { DatabaseSnapshot } from '@test/database-snapshot';

import { expectBackupRoundTrip } from './backup-round-trip';
import type { Device } from './device';
import { isEventName } from './events';
import type { StepName } from './steps';
import { recalculateStreak } from './streak-oracle';

/** One executed step, with the database on both sides of it. */
export interface Transition {
  name: StepName;
  refusal: Refusal | null;
  before: DatabaseSnapshot;
  after: DatabaseSnapshot;
}

export interface Observation extends Transition {
  device: Device;
  /** Every transition so far, including this one. */
  history: Transition[];
  isLastStep: boolean;
}

/** Runs after each step, and throws on a violation. */
type Invariant = (observation: Observation) => void | Promise<void>;

const TRANSFER_TYPES = ['toToday', 'toBank', 'toReserve', 'reserveRefund', 'carryOver'];

/** Sums the minutes of the `entries` that have every value of `filter`. */
function sumMinutes(entries: LedgerEntry[], filter: Partial<LedgerEntry>) {
  const keys = Object.keys(filter) as (keyof LedgerEntry)[];
  return entries
    .filter((entry) => keys.every((key) => entry[key] === filter[key]))
    .reduce((total, entry) => total + entry.minutes, 0);
}

function listNewEntries({ before, after }: Transition) {
  return after.ledgerEntries.slice(before.ledgerEntries.length);
}

function assertAtLeast(value: number, min: number) {
  assert.ok(value >= min, `Expected at least ${min}, received ${value}`);
}

function assertUnique(keys: string[]) {
  assert.deepEqual(keys, [...new Set(keys)]);
}

/** Each key is the name of a test. They use `assert` because `expect` is too slow for every step. */
export const INVARIANTS: Record<string, Invariant> = {
  'balances equal ledger sums': ({ after }) => {
    for (const { profileId, ...balance } of after.balances) {
      for (const bucket of BUCKETS) {
        assert.equal(
          balance[`${bucket}Min`],
          sumMinutes(after.ledgerEntries, { profileId, bucket }),
        );
      }
    }
  },

  'no bucket is negative': ({ after }) => {
    for (const { todayMin, bankMin, reservedMin } of after.balances) {
      assertAtLeast(Math.min(todayMin, bankMin, reservedMin), 0);
    }
  },

  'transfers sum to 0': (transition) => {
    const entries = listNewEntries(transition).filter(({ type }) => TRANSFER_TYPES.includes(type));
    for (const { profileId, refId, type } of entries) {
      assert.equal(sumMinutes(entries, { profileId, refId, type }), 0);
    }
  },

  'the ledger is append-only': ({ before, after }) => {
    assert.deepEqual(
      after.ledgerEntries.slice(0, before.ledgerEntries.length),
      before.ledgerEntries,
    );
  },

  'every entry has a whole number of minutes other than 0': (transition) => {
    const entries = listNewEntries(transition);
    assert.deepEqual(
      entries.filter(({ minutes }) => minutes === 0 || !Number.isInteger(minutes)),
      [],
    );
  },

  'reserved minutes cover the open requests': ({ after }) => {
    for (const { profileId, reservedMin } of after.balances) {
      const heldMin = after.rewardRequests
        .filter((request) => request.profileId === profileId && request.status === 'requested')
        .reduce((total, request) => total + request.costMin, 0);
      assertAtLeast(reservedMin, heldMin);
    }
  },

  'only a given reward spends its cost': ({ after }) => {
    for (const { id, status, costMin } of after.rewardRequests) {
      const netMin = sumMinutes(after.ledgerEntries, { refId: id });
      assert.equal(netMin, status === 'given' ? -costMin : 0);
    }
  },

  'a report earns exactly its award': ({ after }) => {
    for (const { id, awardedMin } of after.reports) {
      assert.equal(sumMinutes(after.ledgerEntries, { refId: id }), awardedMin ?? 0);
    }
  },

  'a timer never refunds more than its debit': ({ after }) => {
    for (const { id } of after.timerSessions) {
      const debitMin = -sumMinutes(after.ledgerEntries, { refId: id, type: 'timerUse' });
      const refundMin = sumMinutes(after.ledgerEntries, { refId: id, type: 'timerReturn' });
      assertAtLeast(debitMin, refundMin);
    }
  },

  'the remaining time of a timer never increases': ({ before, after }) => {
    for (const { id, remainingSec } of before.timerSessions) {
      const session = after.timerSessions.find((candidate) => candidate.id === id);
      assertAtLeast(remainingSec, requireFound(session).remainingSec);
    }
  },

  'a profile has at most one active timer': ({ after }) => {
    const profileIds = after.timerSessions
      .filter(({ state }) => state === 'running' || state === 'paused')
      .map(({ profileId }) => profileId);
    assertUnique(profileIds);
  },

  'the cached streak equals a recalculation': ({ after }) => {
    for (const { profileId, day } of after.balances) {
      const cachedStreak = after.streaks.find((streak) => streak.profileId === profileId);
      const { current, best, lastDay } = requireFound(cachedStreak);
      assert.deepEqual({ current, best, lastDay }, recalculateStreak(after, profileId, day));
    }
  },

  'no day has a second allowance without a date correction': ({ history }) => {
    let allowances: LedgerEntry[] = [];
    for (const transition of history) {
      allowances.push(...listNewEntries(transition).filter(({ type }) => type === 'allowance'));
      const [balance] = transition.after.balances;
      if (transition.name === 'resetToDeviceDay' && balance) {
        allowances = allowances.filter(({ day }) => day <= balance.day);
      }
    }
    const keys = allowances.map(({ profileId, day }) => `${profileId} ${day}`);
    assertUnique(keys);
  },

  'the photo of every report exists': ({ after, device }) => {
    const { files } = device.services.photos;
    assert.deepEqual(
      after.reports.filter(({ photoUri }) => photoUri && !files.has(photoUri)),
      [],
    );
  },

  'a member has at most one open request for a reward': ({ after }) => {
    const keys = after.rewardRequests
      .filter(({ status }) => status === 'requested')
      .map(({ profileId, rewardId }) => `${profileId} ${rewardId}`);
    assertUnique(keys);
  },

  'a refused command changes nothing': ({ name, refusal, before, after }) => {
    if (refusal && !isEventName(name)) {
      assert.deepEqual(after, before);
    }
  },

  'backup then restore gives the same data': async ({ device, isLastStep }) => {
    if (isLastStep) {
      await expectBackupRoundTrip(device);
    }
  },
};
