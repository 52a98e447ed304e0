import { createHash } from 'node:crypto';

import type { ReportStatus } from '@/core/reports/report';
import type { RewardRequestStatus } from '@/core/rewards/reward';
import { addDays, type Day, getLaterDay, getLocalDay } from '@/core/time/day';
import type { TimerState } from '@/core/timer/timer-session';
import type { DatabaseSnapshot } from '@test/database-snapshot';
import type { TestServices } from '@test/test-services';

const UNKNOWN_ID = 'unknown';
const UNSUITABLE_ID_PERCENT = 10;

/** Picks the arguments of one step. The same `seed` and `snapshot` give the same values. */
export class RandomInput {
  readonly snapshot: DatabaseSnapshot;
  readonly services: TestServices;
  private readonly seed: number;
  private pickCount = 0;

  constructor(seed: number, snapshot: DatabaseSnapshot, services: TestServices) {
    this.seed = seed;
    this.snapshot = snapshot;
    this.services = services;
  }

  createId(prefix: string) {
    return `${prefix}-${this.services.crypto.createUuid()}`;
  }

  /** Both ends are inclusive. */
  pickInteger(min: number, max: number) {
    this.pickCount += 1;
    const digest = createHash('sha256').update(`${this.seed}:${this.pickCount}`).digest();
    return min + (digest.readUInt32BE() % (max - min + 1));
  }

  pickBoolean(truePercent = 50) {
    return this.pickInteger(1, 100) <= truePercent;
  }

  /** `items` must not be empty. */
  pickOne<const Item>(items: readonly Item[]) {
    return items[this.pickInteger(0, items.length - 1)] as Item;
  }

  pickSubset<Item>(items: readonly Item[], inclusionPercent = 50) {
    return items.filter(() => this.pickBoolean(inclusionPercent));
  }

  /** The offsets are in days from the family's current day. */
  pickDay(minOffset: number, maxOffset: number): Day {
    const { time, timeZone } = this.services.clock;
    const deviceDay = getLocalDay(time, timeZone);
    const today = getLaterDay(deviceDay, this.snapshot.balances[0]?.day ?? deviceDay);
    return addDays(today, this.pickInteger(minOffset, maxOffset));
  }

  pickDayRange(minStartOffset: number, maxStartOffset: number) {
    const startDay = this.pickDay(minStartOffset, maxStartOffset);
    return { startDay, endDay: addDays(startDay, this.pickInteger(0, 8)) };
  }

  /** Usually picks a row that `isSuitable`, and otherwise any row, as a stale screen would. */
  pickId<Row extends { id: string }>(rows: Row[], isSuitable: (row: Row) => boolean = () => true) {
    const suitableRows = rows.filter(isSuitable);
    const usesAnyRow = this.pickBoolean(UNSUITABLE_ID_PERCENT) || suitableRows.length === 0;
    return usesAnyRow
      ? this.pickOne([UNKNOWN_ID, ...rows.map(({ id }) => id)])
      : this.pickOne(suitableRows).id;
  }

  /** An ID from `rows` makes the command an edit or a repetition. */
  pickNewOrStoredId(prefix: string, rows: { id: string }[], storedPercent: number) {
    return this.pickBoolean(storedPercent) && rows.length > 0
      ? this.pickOne(rows).id
      : this.createId(prefix);
  }

  pickProfileId() {
    return this.pickId(this.snapshot.profiles, ({ archived }) => !archived);
  }

  pickProfileIds(inclusionPercent: number) {
    return this.pickSubset(this.snapshot.profiles, inclusionPercent).map(({ id }) => id);
  }

  pickTimerProfileId(...states: TimerState[]) {
    const sessions = this.snapshot.timerSessions.filter(({ state }) => states.includes(state));
    return this.pickId(this.snapshot.profiles, ({ id }) =>
      sessions.some(({ profileId }) => profileId === id),
    );
  }

  pickTaskId() {
    return this.pickId(this.snapshot.tasks, ({ deletedAt }) => deletedAt === null);
  }

  pickReportId(...statuses: ReportStatus[]) {
    return this.pickId(this.snapshot.reports, ({ status }) => statuses.includes(status));
  }

  pickRewardId() {
    return this.pickId(this.snapshot.rewards, ({ deletedAt }) => deletedAt === null);
  }

  pickRequestId(...statuses: RewardRequestStatus[]) {
    return this.pickId(this.snapshot.rewardRequests, ({ status }) => statuses.includes(status));
  }
}
